import { useController } from 'react-hook-form';
import { v4 as createUuid } from 'uuid';
import { LIMITS } from '../../config/limits';
import { useAction } from '../../hooks/useAction';
import { Field } from '../forms/Field';
import {
  AddPhotoTile,
  PhotoGrid,
  PhotoTile,
  StoredPhotoTile,
} from './PhotoTile';
import { usePhotoPicker } from './usePhotoPicker';

/** The form value `name`: `{id}` for each kept record of `storedPhotos`, `{id, uri}` for a picked photo. */
export function PhotosField({ name, storedPhotos }) {
  const { field } = useController({ name });
  const pickPhoto = usePhotoPicker();
  const [runAction] = useAction();

  async function addPhoto() {
    const uri = await pickPhoto();
    if (uri) {
      field.onChange([...field.value, { id: createUuid(), uri }]);
    }
  }

  function renderTile({ id, uri }, index) {
    const props = {
      label: `Remove photo ${index + 1}`,
      cornerIcon: 'close',
      onPress: () => field.onChange(field.value.filter(item => item.id !== id)),
    };
    if (uri) {
      return <PhotoTile key={id} uri={uri} {...props} />;
    }
    const photo = storedPhotos.find(record => record.id === id);
    return photo && <StoredPhotoTile key={id} photo={photo} {...props} />;
  }

  return (
    <Field label={`Photos (up to ${LIMITS.photoCount})`}>
      <PhotoGrid>
        {field.value.map(renderTile)}
        {field.value.length < LIMITS.photoCount && (
          <AddPhotoTile onPress={() => runAction(addPhoto)} />
        )}
      </PhotoGrid>
    </Field>
  );
}
