import { Image, StyleSheet } from 'react-native';
import { RADII } from '../../config/theme';
import {
  getMedicationIcon,
  getMedicationTone,
} from '../../domain/medications/medicationAppearance';
import { useAppTheme } from '../../hooks/useAppTheme';
import { useFontScale } from '../../hooks/useFontScale';
import { useRecord } from '../../hooks/useRecords';
import { IconTile } from '../common/IconTile';
import { useMedicationPhotos } from '../photos/useMedicationPhotos';
import { usePhotoFile } from '../photos/usePhotoFile';

const DELETED_MEDICATION_ICON = 'medication-outline';

function PhotoThumbnail({ photo, size, fallback }) {
  const { colors } = useAppTheme();
  const { uri } = usePhotoFile(photo);
  return uri ? (
    <Image
      source={{ uri }}
      resizeMethod="resize"
      accessibilityIgnoresInvertColors
      aria-hidden
      style={[
        styles.photo,
        { width: size, height: size, borderColor: colors.outlineVariant },
      ]}
    />
  ) : (
    fallback
  );
}

/**
 * A medication's first photo, or else the icon of its form on its tone. Use it as a row's
 * `leading`; like a row's icon, it gives its space to large text.
 */
export function MedicationIcon({ medicationId, size = 44 }) {
  const medication = useRecord('medication', medicationId);
  const [photo] = useMedicationPhotos(medicationId);
  if (useFontScale().isLargeText) {
    return null;
  }
  if (!medication) {
    return <IconTile icon={DELETED_MEDICATION_ICON} size={size} />;
  }
  const tile = (
    <IconTile
      icon={getMedicationIcon(medication)}
      tone={getMedicationTone(medication)}
      size={size}
    />
  );
  return photo ? (
    <PhotoThumbnail photo={photo} size={size} fallback={tile} />
  ) : (
    tile
  );
}

const styles = StyleSheet.create({
  // Without a border, a white label has no edge on a white card.
  photo: { borderWidth: 1, borderRadius: RADII.control },
});
