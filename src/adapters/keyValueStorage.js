import { createAsyncStorage } from '@react-native-async-storage/async-storage';
import chunk from 'lodash/chunk';

const DATABASE_NAME = 'goldcrest';
// getMany and removeMany bind one SQL variable per key; SQLite before Android 12 allows 999.
const MAXIMUM_KEY_COUNT = 900;

/** A named AsyncStorage database. The library's default export lacks an atomic `setMany` on iOS. */
export function createKeyValueStorage() {
  const storage = createAsyncStorage(DATABASE_NAME);
  return {
    getItem: key => storage.getItem(key),
    setItem: (key, value) => storage.setItem(key, value),
    removeItem: key => storage.removeItem(key),
    getAllKeys: () => storage.getAllKeys(),
    // Never split: callers depend on one transaction.
    setMany: entries => storage.setMany(entries),
    async getMany(keys) {
      const batches = await Promise.all(
        chunk(keys, MAXIMUM_KEY_COUNT).map(batch => storage.getMany(batch)),
      );
      return Object.assign({}, ...batches);
    },
    async removeMany(keys) {
      for (const batch of chunk(keys, MAXIMUM_KEY_COUNT)) {
        await storage.removeMany(batch);
      }
    },
  };
}
