// Android's SQLite driver accepts a larger value, but cannot read it back.
const MAXIMUM_READABLE_LENGTH = 2000000;

/**
 * An in-memory AsyncStorage 3 instance, whose batches are atomic.
 * @param {{initialEntries?: Record<string, string>}} [options]
 */
export function createFakeKeyValueStorage({ initialEntries = {} } = {}) {
  const entries = new Map(Object.entries(initialEntries));
  const writes = [];
  let shouldFail = () => false;

  function checkFailure(operation, keys) {
    if (shouldFail({ operation, keys })) {
      throw new Error(`Simulated ${operation} failure of the storage.`);
    }
  }

  function readValue(key) {
    const value = entries.get(key) ?? null;
    if (value?.length > MAXIMUM_READABLE_LENGTH) {
      throw new Error(`The value of "${key}" is too large to read.`);
    }
    return value;
  }

  async function getMany(keys) {
    checkFailure('read', keys);
    return Object.fromEntries(keys.map(key => [key, readValue(key)]));
  }

  async function setMany(values) {
    const keys = Object.keys(values);
    checkFailure('write', keys);
    if (keys.some(key => typeof values[key] !== 'string')) {
      throw new TypeError('Every stored value must be a string.');
    }
    keys.forEach(key => entries.set(key, values[key]));
    writes.push(keys);
  }

  async function removeMany(keys) {
    checkFailure('remove', keys);
    keys.forEach(key => entries.delete(key));
    writes.push(keys);
  }

  return {
    getMany,
    setMany,
    removeMany,
    getItem: async key => (await getMany([key]))[key],
    setItem: (key, value) => setMany({ [key]: value }),
    removeItem: key => removeMany([key]),
    async getAllKeys() {
      checkFailure('read', []);
      return [...entries.keys()];
    },

    /** Returns a copy of the contents, in the form of `initialEntries`. */
    getEntries: () => Object.fromEntries(entries),
    /** Returns the keys of each successful write or removal so far. */
    getWrites: () => [...writes],
    /** Fails each call for which `predicate({operation, keys})` is true; null ends that. */
    setFailure(predicate) {
      shouldFail = predicate ?? (() => false);
    },
    /** Fails every write, as a full disk does. Reads and removals still work. */
    setFull(isFull) {
      shouldFail = ({ operation }) => isFull && operation === 'write';
    },
  };
}
