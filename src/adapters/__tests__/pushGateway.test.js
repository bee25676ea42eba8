import { createAsyncStorage } from '@react-native-async-storage/async-storage/jest';
import { v4 as createUuid, validate as isUuid } from 'uuid';
import { createPushGateway } from '../pushGateway';

const createInstallation = () => ({
  keyValueStorage: createAsyncStorage(createUuid()),
});

test('register resolves a UUID', async () => {
  const deviceToken = await createPushGateway(createInstallation()).register();
  expect(isUuid(deviceToken)).toBe(true);
});

test('the token survives a restart', async () => {
  const installation = createInstallation();
  const deviceToken = await createPushGateway(installation).register();
  expect(await createPushGateway(installation).register()).toBe(deviceToken);
});

test('concurrent calls resolve the same token', async () => {
  const { register } = createPushGateway(createInstallation());
  const [firstToken, secondToken] = await Promise.all([register(), register()]);
  expect(secondToken).toBe(firstToken);
});

test('two installations have different tokens', async () => {
  const deviceToken = await createPushGateway(createInstallation()).register();
  expect(await createPushGateway(createInstallation()).register()).not.toBe(
    deviceToken,
  );
});

test('register rejects when the token cannot be stored', async () => {
  const installation = createInstallation();
  jest
    .spyOn(installation.keyValueStorage, 'setItem')
    .mockRejectedValue(new Error('disk full'));
  await expect(createPushGateway(installation).register()).rejects.toThrow(
    'disk full',
  );
});
