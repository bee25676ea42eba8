import { UserFacingError } from '../../domain/errors';
import { useAdapters } from '../../hooks/useAdapters';
import { useDialogs } from '../../hooks/useDialogs';

const SOURCE_OPTIONS = [
  { value: 'camera', label: 'Take a photo', icon: 'camera-outline' },
  { value: 'library', label: 'Choose from library', icon: 'image-outline' },
].map(option => ({ ...option, tone: 'primary' }));

/** Returns `pickPhoto()`, which asks for the source and resolves to a file's URI, or to null. */
export function usePhotoPicker() {
  const { photoPicker, systemLinks } = useAdapters();
  const { chooseOption, confirm } = useDialogs();

  async function offerSettings(source) {
    const subject = source === 'camera' ? 'the camera' : 'your photos';
    const shouldOpenSettings = await confirm({
      icon: 'camera-off-outline',
      title: `Goldcrest can’t use ${subject}`,
      message: 'Allow access in your phone’s settings, then try again.',
      confirmLabel: 'Open settings',
      cancelLabel: 'Not now',
    });
    if (shouldOpenSettings) {
      await systemLinks.openSettings();
    }
  }

  return async function pickPhoto() {
    const source = await chooseOption({
      title: 'Add a photo',
      message: 'The label, the box or the tablet itself.',
      options: SOURCE_OPTIONS,
    });
    try {
      const photo = source && (await photoPicker.pickPhoto({ source }));
      return photo?.uri ?? null;
    } catch (error) {
      if (error.code === 'permission_denied') {
        await offerSettings(source);
        return null;
      }
      throw new UserFacingError(
        error.code === 'camera_unavailable'
          ? 'The camera isn’t available. Choose a photo from your library instead.'
          : 'That photo couldn’t be opened. Try another one.',
        { cause: error },
      );
    }
  };
}
