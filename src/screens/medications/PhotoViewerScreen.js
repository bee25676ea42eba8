import { useEffect, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { AppText } from '../../components/common/AppText';
import { IconButton } from '../../components/common/IconButton';
import { LightStatusBar } from '../../components/layout/LightStatusBar';
import { PhotoPage } from '../../components/photos/PhotoPage';
import { useMedicationPhotos } from '../../components/photos/useMedicationPhotos';
import { SPACING } from '../../config/theme';
import { useAction } from '../../hooks/useAction';
import { useAppTheme } from '../../hooks/useAppTheme';
import { useCaregiverName } from '../../hooks/useCaregiverName';
import { useDialogs } from '../../hooks/useDialogs';
import { useFormatters } from '../../hooks/useFormatters';
import { useRecord } from '../../hooks/useRecords';
import { useServices } from '../../hooks/useServices';

/** A medication's photos at full size. Params: `{medicationId, photoId}`. */
export function PhotoViewerScreen({ navigation, route }) {
  const { medicationId } = route.params;
  const { colors } = useAppTheme();
  const insets = useSafeAreaInsets();
  const services = useServices();
  const { confirm } = useDialogs();
  const { formatDayAndTime } = useFormatters();
  const getCaregiverName = useCaregiverName();
  const [runAction] = useAction();
  const medication = useRecord('medication', medicationId);
  const photos = useMedicationPhotos(medicationId);
  const [photoId, setPhotoId] = useState(route.params.photoId);
  const index = Math.max(
    0,
    photos.findIndex(({ id }) => id === photoId),
  );
  const photo = medication && photos[index];

  useEffect(() => {
    if (!photo) {
      navigation.goBack();
    }
  }, [photo, navigation]);

  async function deletePhoto() {
    const isConfirmed = await confirm({
      title: 'Delete this photo?',
      message: 'It is deleted for everyone on the team.',
      confirmLabel: 'Delete photo',
      isDestructive: true,
    });
    if (isConfirmed) {
      await services.photos.deletePhoto(photo);
    }
  }

  const renderStepButton = (step, icon, label) =>
    photos.length > 1 && (
      <IconButton
        icon={icon}
        label={label}
        color="onHeader"
        onPress={() => setPhotoId(photos.at((index + step) % photos.length).id)}
      />
    );

  const screenStyle = {
    backgroundColor: colors.scrim,
    paddingTop: insets.top,
    paddingBottom: insets.bottom,
  };
  if (!photo) {
    return <View style={[styles.screen, screenStyle]} />;
  }
  const position = `Photo ${index + 1} of ${photos.length}`;
  return (
    <View style={[styles.screen, screenStyle]}>
      <LightStatusBar />
      <View style={styles.bar}>
        <IconButton
          icon="close"
          label="Close"
          color="onHeader"
          onPress={navigation.goBack}
        />
        <AppText
          variant="sectionTitle"
          color="onHeader"
          numberOfLines={2}
          style={styles.fill}
        >
          {medication.name}
        </AppText>
        <IconButton
          icon="delete-outline"
          label="Delete this photo"
          color="onHeader"
          onPress={() => runAction(deletePhoto)}
        />
      </View>
      <PhotoPage
        key={photo.id}
        photo={photo}
        label={`${medication.name}, ${position}`}
      />
      <View style={styles.bar}>
        {renderStepButton(-1, 'chevron-left', 'Previous photo')}
        <View accessible style={[styles.fill, styles.caption]}>
          <AppText variant="label" color="onHeader">
            {position}
          </AppText>
          <AppText
            variant="caption"
            color="onHeaderVariant"
            style={styles.text}
          >
            {`Added by ${getCaregiverName(photo.by)} · ${formatDayAndTime(photo.createdAt)}`}
          </AppText>
        </View>
        {renderStepButton(1, 'chevron-right', 'Next photo')}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1 },
  bar: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.xs,
    padding: SPACING.xs,
  },
  fill: { flex: 1 },
  caption: { alignItems: 'center', paddingVertical: SPACING.md },
  text: { textAlign: 'center' },
});
