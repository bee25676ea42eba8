import {
  clearAllMockStorages,
  createAsyncStorage,
} from '@react-native-async-storage/async-storage/jest';
import { createKeyValueStorage } from '../keyValueStorage';

jest.mock('@react-native-async-storage/async-storage', () =>
  require('@react-native-async-storage/async-storage/jest'),
);

const SQLITE_VARIABLE_LIMIT = 999;
const KEYS = Array.from({ length: 2000 }, (value, index) => `key/${index}`);
const ENTRIES = Object.fromEntries(KEYS.map(key => [key, `value of ${key}`]));

const spyOnDatabase = methodName =>
  jest.spyOn(createAsyncStorage('goldcrest'), methodName);
const getLargestBatchSize = spy =>
  Math.max(...spy.mock.calls.map(([keys]) => keys.length));

beforeEach(clearAllMockStorages);

test('a value is readable until it is removed', async () => {
  const storage = createKeyValueStorage();
  await storage.setItem('key', 'value');
  expect(await storage.getItem('key')).toBe('value');
  await storage.removeItem('key');
  expect(await storage.getItem('key')).toBeNull();
});

test('setMany writes all entries in one call to the named database', async () => {
  const setMany = spyOnDatabase('setMany');
  await createKeyValueStorage().setMany(ENTRIES);
  expect(setMany.mock.calls).toEqual([[ENTRIES]]);
});

test("getMany reads 2,000 keys within SQLite's variable limit", async () => {
  const getMany = spyOnDatabase('getMany');
  const storage = createKeyValueStorage();
  await storage.setMany(ENTRIES);
  expect(await storage.getMany(KEYS)).toEqual(ENTRIES);
  expect(getLargestBatchSize(getMany)).toBeLessThan(SQLITE_VARIABLE_LIMIT);
});

test("removeMany removes 2,000 keys within SQLite's variable limit", async () => {
  const removeMany = spyOnDatabase('removeMany');
  const storage = createKeyValueStorage();
  await storage.setMany(ENTRIES);
  await storage.removeMany(KEYS);
  expect(await storage.getAllKeys()).toEqual([]);
  expect(getLargestBatchSize(removeMany)).toBeLessThan(SQLITE_VARIABLE_LIMIT);
});
