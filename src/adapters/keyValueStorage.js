import { createAsyncStorage } from '@react-native-async-storage/async-storage';

/**
 * A named AsyncStorage database; the library's default export lacks an atomic `setMany` on iOS.
 * Before Android 12, each batch method accepts at most 999 keys, SQLite's variable limit.
 */
export function createKeyValueStorage() {
  return createAsyncStorage('goldcrest');
}
