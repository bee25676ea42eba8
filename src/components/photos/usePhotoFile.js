import { useSelector } from 'react-redux';
import { useServices } from '../../hooks/useServices';
import { selectPhotoStatus } from '../../store/selectors/photoSelectors';

const PHOTO_STATUSES = {
  ready: { hasFile: true },
  uploading: {
    hasFile: true,
    icon: 'cloud-upload-outline',
    tone: 'info',
    label: 'Waiting to send',
  },
  uploadFailed: {
    hasFile: true,
    canRetry: true,
    icon: 'cloud-alert-outline',
    tone: 'warning',
    label: 'Not sent yet',
  },
  downloading: {
    icon: 'cloud-download-outline',
    label: 'Waiting to download',
  },
  downloadFailed: {
    canRetry: true,
    icon: 'cloud-alert-outline',
    label: 'Couldn’t download',
  },
  awaitingUpload: {
    icon: 'cellphone-arrow-down',
    label: 'Still on another phone',
  },
};

/** Returns `{uri, label?, icon?, tone?, canRetry?}` of a photo record. `uri` is null without a file. */
export function usePhotoFile(photo) {
  const { photos } = useServices();
  const status = useSelector(state => selectPhotoStatus(state, photo));
  const { hasFile, ...details } = PHOTO_STATUSES[status];
  return { ...details, uri: hasFile ? photos.getPhotoUri(photo) : null };
}
