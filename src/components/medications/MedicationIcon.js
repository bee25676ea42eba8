import { Image } from 'react-native';
import { RADII } from '../../config/theme';
import {
  getMedicationIcon,
  getMedicationTone,
} from '../../domain/medications/medicationAppearance';
import { useFontScale } from '../../hooks/useFontScale';
import { useRecord } from '../../hooks/useRecords';
import { IconTile } from '../common/IconTile';
import { useMedicationPhotos } from '../photos/useMedicationPhotos';
import { usePhotoFile } from '../photos/usePhotoFile';

const DELETED_MEDICATION_ICON = 'medication-outline';

function PhotoThumbnail({ photo, size, fallback }) {
  const { uri } = usePhotoFile(photo);
  const style = { width: size, height: size, borderRadius: RADII.control };
  return uri ? (
    <Image
      source={{ uri }}
      resizeMethod="resize"
      accessibilityIgnoresInvertColors
      aria-hidden
      style={style}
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
