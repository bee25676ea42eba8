import groupBy from 'lodash/groupBy';
import isEqual from 'lodash/isEqual';
import mapValues from 'lodash/mapValues';
import pickBy from 'lodash/pickBy';
import sortBy from 'lodash/sortBy';
import { getItemKey } from '../../domain/calendar/calendarMarkers';
import { parseStoredJson } from '../storage/parseStoredJson';

const KEY_PREFIX = 'calendar/links/';

const sortLinks = links => sortBy(links, [getItemKey, 'deviceEventId']);

// The first comparison is a fast path for past months, whose links are the same objects in each run.
function hasSameLinks(links, otherLinks) {
  return (
    isEqual(links, otherLinks) ||
    isEqual(sortLinks(links), sortLinks(otherLinks))
  );
}

/** Stores the calendar links in one value per month, and writes only the months that changed. */
export function createLinkStorage(keyValueStorage) {
  let cachedShards = null;

  async function loadShards() {
    if (!cachedShards) {
      const allKeys = await keyValueStorage.getAllKeys();
      const keys = allKeys.filter(key => key.startsWith(KEY_PREFIX));
      const values = keys.length > 0 ? await keyValueStorage.getMany(keys) : {};
      // The events of a corrupt month are adopted again by their markers.
      cachedShards = mapValues(values, value => parseStoredJson(value, []));
    }
    return cachedShards;
  }

  async function loadLinks() {
    return Object.values(await loadShards()).flat();
  }

  async function saveLinks(links) {
    const storedShards = await loadShards();
    const shards = groupBy(links, link => KEY_PREFIX + link.start.slice(0, 7));
    const changedShards = pickBy(
      shards,
      (shard, key) => !hasSameLinks(shard, storedShards[key]),
    );
    const emptyKeys = Object.keys(storedShards).filter(key => !shards[key]);
    // If a write below fails, the next load reads the stored values again.
    cachedShards = null;
    if (Object.keys(changedShards).length > 0) {
      await keyValueStorage.setMany(
        mapValues(changedShards, shard => JSON.stringify(shard)),
      );
    }
    if (emptyKeys.length > 0) {
      await keyValueStorage.removeMany(emptyKeys);
    }
    cachedShards = shards;
  }

  return { loadLinks, saveLinks };
}
