import { createPushGateway } from '../../src/adapters/pushGateway';
import { createFakeKeyValueStorage } from './keyValueStorage';

/** The real adapter, which has no native part, on fake storage. */
export function createFakePushGateway({
  keyValueStorage = createFakeKeyValueStorage(),
} = {}) {
  return createPushGateway({ keyValueStorage });
}
