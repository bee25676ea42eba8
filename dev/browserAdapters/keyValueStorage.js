import { createAsyncStorage } from '@react-native-async-storage/async-storage';

/** AsyncStorage's own IndexedDB implementation, with one database per simulated phone. */
export function createBrowserKeyValueStorage({ deviceName }) {
  return createAsyncStorage(`goldcrest/${deviceName}/storage`);
}
