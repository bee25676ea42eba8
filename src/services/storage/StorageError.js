import { UserFacingError } from '../../domain/errors';

/** A write to this phone's storage or keychain failed, and nothing was changed. */
export class StorageError extends UserFacingError {
  constructor(cause) {
    super(
      'Couldn’t save on this phone. Its storage may be full. Free up some space and try again.',
      { code: 'storage_failed', cause },
    );
  }
}
