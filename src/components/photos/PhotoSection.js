import { useNavigation } from '@react-navigation/native';
import { LIMITS } from '../../config/limits';
import { useAction } from '../../hooks/useAction';
import { useServices } from '../../hooks/useServices';
import { SectionHeader } from '../common/SectionHeader';
import { AddPhotoTile, PhotoGrid, StoredPhotoTile } from './PhotoTile';
import { useMedicationPhotos } from './useMedicationPhotos';
import { usePhotoPicker } from './usePhotoPicker';

/** A medication's photos. A press opens the viewer, and a picked photo is saved at once. */
export function PhotoSection({ medication }) {
  const { patientId, id: medicationId } = medication;
  const navigation = useNavigation();
  const services = useServices();
  const photos = useMedicationPhotos(medicationId);
  const pickPhoto = usePhotoPicker();
  const [runAction] = useAction();

  async function addPhoto() {
    const uri = await pickPhoto();
    if (uri) {
      await services.photos.addPhoto({ patientId, medicationId, uri });
    }
  }

  return (
    <>
      <SectionHeader
        title="Photos"
        detail={photos.length > 0 && `${photos.length} of ${LIMITS.photoCount}`}
      />
      <PhotoGrid>
        {photos.map((photo, index) => (
          <StoredPhotoTile
            key={photo.id}
            photo={photo}
            label={`Open photo ${index + 1}`}
            onPress={() =>
              navigation.navigate('PhotoViewer', {
                medicationId,
                photoId: photo.id,
              })
            }
          />
        ))}
        {photos.length < LIMITS.photoCount && (
          <AddPhotoTile onPress={() => runAction(addPhoto)} />
        )}
      </PhotoGrid>
    </>
  );
}
