import Share from 'react-native-share';
import { toFileUri } from './fileOperations';

/**
 * Opens the system share sheet. Dismissing it is not an error. Android resolves before the
 * receiving app has read the file, so the caller must not delete the file right away.
 */
export function createShareSheet() {
  return {
    async shareFile({ path, mimeType, title }) {
      await Share.open({
        url: toFileUri(path),
        type: mimeType,
        title,
        subject: title,
        failOnCancel: false,
      });
    },
  };
}
