import { downloadPhoto, uploadPhoto } from '../../api/photosApi';
import { selectIsSignedIn, selectRecord } from '../../store/selectors';
import {
  selectAllPhotos,
  selectPhotoStatus,
} from '../../store/selectors/photoSelectors';
import {
  photoFailureCleared,
  photoTransferFailed,
} from '../../store/slices/photosSlice';
import { coalesceCalls } from '../sync/coalesceCalls';

const MAXIMUM_DELAY_POLL_COUNT = 60;

/**
 * Uploads and downloads photo bytes, one at a time. There is no queue to persist: a photo needs
 * an upload for as long as this phone has its file and its record is not `isUploaded`.
 */
export function createPhotoTransfers({ store, apiClient, sync, files }) {
  // By photo id: `{delayPollCount, dueAtPoll}`. Delays count polls, so they ignore the phone's clock.
  const delays = new Map();
  let pollCount = 0;

  function delayNextAttempt(photoId) {
    const delayPollCount = Math.min(
      (delays.get(photoId)?.delayPollCount ?? 1) * 2,
      MAXIMUM_DELAY_POLL_COUNT,
    );
    delays.set(photoId, {
      delayPollCount,
      dueAtPoll: pollCount + delayPollCount,
    });
  }

  const getCurrentPhoto = ({ patientId, id }) =>
    selectRecord(store.getState(), patientId, 'medicationPhoto', id);

  async function sendPhoto(photo) {
    await uploadPhoto(apiClient, photo, await files.readBytes(photo));
    // The pull that brings `isUploaded` follows; until then the delay prevents a second upload.
    delayNextAttempt(photo.id);
    sync.syncNow();
  }

  async function fetchPhoto(photo) {
    const bytes = await downloadPhoto(apiClient, photo);
    await files.runExclusive(async () => {
      // A sign-out or a deletion during the download must leave no file behind.
      if (getCurrentPhoto(photo)) {
        await files.writeBytes(photo, bytes);
      }
    });
  }

  function findTransfer(photo) {
    const status = selectPhotoStatus(store.getState(), photo);
    if (status === 'ready' || status === 'awaitingUpload') {
      return null;
    }
    if (photo.isUploaded) {
      return fetchPhoto;
    }
    // The server accepts the bytes only after the mutation that creates the record.
    return photo.revision > 0 ? sendPhoto : null;
  }

  async function transferPhoto(photo) {
    const transfer = findTransfer(photo);
    if (!transfer || delays.get(photo.id)?.dueAtPoll > pollCount) {
      return;
    }
    try {
      await transfer(photo);
      store.dispatch(photoFailureCleared(photo.id));
    } catch {
      delayNextAttempt(photo.id);
      if (getCurrentPhoto(photo)) {
        store.dispatch(photoTransferFailed(photo.id));
      }
    }
  }

  return {
    /** Attempts every transfer that is due. It never rejects. */
    runTransfers: coalesceCalls(async () => {
      for (const photo of selectAllPhotos(store.getState())) {
        const currentPhoto = getCurrentPhoto(photo);
        if (currentPhoto && selectIsSignedIn(store.getState())) {
          await transferPhoto(currentPhoto);
        }
      }
    }),
    recordPoll() {
      pollCount += 1;
    },
    clearDelays: () => delays.clear(),
  };
}
