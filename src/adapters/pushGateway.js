import { Mutex } from 'async-mutex';
import { v4 as createUuid } from 'uuid';

const DEVICE_TOKEN_KEY = 'device/token';

/**
 * Issues the token that identifies this installation to the server, which queues notifications
 * for it. Its storage is excluded from backups, so no two installations share a token.
 */
export function createPushGateway({ keyValueStorage }) {
  const mutex = new Mutex();
  return {
    register: () =>
      mutex.runExclusive(async () => {
        const storedToken = await keyValueStorage.getItem(DEVICE_TOKEN_KEY);
        if (storedToken) {
          return storedToken;
        }
        const deviceToken = createUuid();
        await keyValueStorage.setItem(DEVICE_TOKEN_KEY, deviceToken);
        return deviceToken;
      }),
  };
}
