import groupBy from 'lodash/groupBy';
import isEqual from 'lodash/isEqual';
import sortBy from 'lodash/sortBy';
import { formatMarker } from '../../domain/calendarMarkers';

const KEY_PREFIX = 'calendar/links/';

function groupByStorageKey(links) {
  return groupBy(
    sortBy(links, [formatMarker, 'deviceEventId']),
    link => KEY_PREFIX + link.start.slice(0, 7),
  );
}

/** Stores the calendar links in one value per month, and writes only the months that changed. */
export function createLinkStorage(keyValueStorage) {
  let storedLinks = null;

  async function loadLinks() {
    if (!storedLinks) {
      const allKeys = await keyValueStorage.getAllKeys();
      const keys = allKeys.filter(key => key.startsWith(KEY_PREFIX));
      const values = keys.length > 0 ? await keyValueStorage.getMany(keys) : {};
      storedLinks = Object.values(values).flatMap(value => JSON.parse(value));
    }
    return storedLinks;
  }

  async function saveLinks(links) {
    const storedShards = groupByStorageKey(await loadLinks());
    const shards = groupByStorageKey(links);
    const changedKeys = Object.keys(shards).filter(
      key => !isEqual(shards[key], storedShards[key]),
    );
    const emptyKeys = Object.keys(storedShards).filter(key => !shards[key]);
    // If a write below fails, the next load reads what did reach the disk.
    storedLinks = null;
    if (changedKeys.length > 0) {
      await keyValueStorage.setMany(
        Object.fromEntries(
          changedKeys.map(key => [key, JSON.stringify(shards[key])]),
        ),
      );
    }
    if (emptyKeys.length > 0) {
      await keyValueStorage.removeMany(emptyKeys);
    }
    storedLinks = links;
  }

  return { loadLinks, saveLinks };
}
