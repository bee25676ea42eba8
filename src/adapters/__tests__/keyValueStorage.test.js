import { createAsyncStorage } from '@react-native-async-storage/async-storage';
import { createKeyValueStorage } from '../keyValueStorage';

jest.mock('@react-native-async-storage/async-storage', () =>
  require('@react-native-async-storage/async-storage/jest'),
);

// Renaming the database would lose the unsent mutations of every installed app.
test('values are stored in the database named "goldcrest"', async () => {
  await createKeyValueStorage().setMany({ key: 'value' });
  expect(await createAsyncStorage('goldcrest').getItem('key')).toBe('value');
});
