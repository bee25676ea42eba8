import isPlainObject from 'lodash/isPlainObject';

// The keys and values that the core keeps in AsyncStorage; docs/sync.md describes them.

export const FORMAT_VERSION_KEY = 'core/formatVersion';
export const LAST_SYNCED_AT_KEY = 'core/lastSyncedAt';

const SHARD_KEY_PREFIX = 'records/';

function isArrayWith(propertyName) {
  return value =>
    Array.isArray(value) &&
    value.every(item => typeof item?.[propertyName] === 'string');
}

/** The persisted parts of the state. `name` is the part's property in `stateRestored`. */
export const STATE_DOCUMENTS = [
  {
    name: 'user',
    select: state => state.session.user,
    isValid: value => value === null || typeof value.id === 'string',
  },
  { name: 'settings', select: state => state.settings, isValid: isPlainObject },
  {
    name: 'patients',
    select: state => state.patients,
    isValid: value => isPlainObject(value?.byId),
  },
  {
    name: 'queue',
    select: state => state.queue,
    isValid: isArrayWith('mutationId'),
  },
  {
    name: 'notices',
    select: state => state.notices,
    isValid: isArrayWith('id'),
  },
  {
    name: 'lostWrites',
    select: state => state.lostWrites,
    isValid: isPlainObject,
  },
  {
    name: 'cleanupEvents',
    select: state => state.cleanupEvents,
    isValid: isArrayWith('eventName'),
  },
].map(definition => ({ ...definition, key: `core/${definition.name}` }));

/** Tells whether a stored value is a shard: an array of records. */
export const isValidShard = isArrayWith('id');

/** Returns the storage key of a shard. */
export function formatShardKey({ cacheId, entityType, shardName }) {
  return `${SHARD_KEY_PREFIX}${cacheId}/${entityType}/${shardName}`;
}

/** Returns `{key, cacheId, entityType, shardName}` for each shard key among `keys`. */
export function parseShardKeys(keys) {
  return keys
    .filter(key => key.startsWith(SHARD_KEY_PREFIX))
    .map(key => {
      const [, cacheId, entityType, shardName] = key.split('/');
      return { key, cacheId, entityType, shardName };
    });
}
