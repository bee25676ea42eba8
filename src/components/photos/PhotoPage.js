import { StyleSheet, View } from 'react-native';
import { SPACING } from '../../config/theme';
import { useCaregiverName } from '../../hooks/useCaregiverName';
import { useServices } from '../../hooks/useServices';
import { AppButton } from '../common/AppButton';
import { Banner } from '../common/Banner';
import { Icon } from '../common/Icon';
import { usePhotoFile } from './usePhotoFile';
import { ZoomableImage } from './ZoomableImage';

/** One photo record in the viewer: its image or its transfer status, with a retry button after a failure. */
export function PhotoPage({ photo, label }) {
  const { photos } = useServices();
  const getCaregiverName = useCaregiverName();
  const { uri, canRetry, ...status } = usePhotoFile(photo);

  function describeStatus() {
    if (uri) {
      return 'It is saved on this phone, and Goldcrest keeps trying to share it.';
    }
    return photo.isUploaded
      ? 'It appears here once this phone has a connection.'
      : `It appears here once ${getCaregiverName(photo.by)}’s phone sends it.`;
  }

  return (
    <>
      {uri ? (
        <ZoomableImage uri={uri} label={label} />
      ) : (
        <View style={styles.placeholder}>
          <Icon name="image-outline" size={72} color="onHeaderVariant" />
        </View>
      )}
      {status.label && (
        <View style={styles.status}>
          <Banner
            tone={canRetry ? 'warning' : 'info'}
            icon={status.icon}
            title={status.label}
            message={describeStatus()}
          >
            {canRetry && (
              <AppButton
                label="Try again"
                variant="outlined"
                onPress={() => photos.retryPhoto(photo)}
              />
            )}
          </Banner>
        </View>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  placeholder: { flex: 1, alignItems: 'center', justifyContent: 'center' },
  status: { paddingHorizontal: SPACING.lg, paddingTop: SPACING.md },
});
