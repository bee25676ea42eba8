import { v4 as createUuid } from 'uuid';

const DEVICE_TOKEN_KEY = 'device/token';

/** A push gateway whose device token lasts as long as `keyValueStorage`, or else the fake. */
export function createFakePushGateway({ keyValueStorage } = {}) {
  const newToken = createUuid();
  return {
    async register() {
      const token =
        (await keyValueStorage?.getItem(DEVICE_TOKEN_KEY)) ?? newToken;
      await keyValueStorage?.setItem(DEVICE_TOKEN_KEY, token);
      return token;
    },
  };
}
