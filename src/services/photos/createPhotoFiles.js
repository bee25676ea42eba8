import { Mutex } from 'async-mutex';
import omit from 'lodash/omit';
import { photoFilesChanged } from '../../store/slices/photosSlice';
import { parseStoredJson } from '../storage/parseStoredJson';

const INDEX_KEY = 'photos/files';
const ROOT_DIRECTORY = 'photos';

function getPath({ patientId, id }) {
  return `${ROOT_DIRECTORY}/${patientId}/${id}.jpg`;
}

/**
 * Keeps the photo files and their index, which is in storage and in the store. A photo is
 * `{id, patientId}`. Callers wrap every change in `runExclusive`.
 */
export function createPhotoFiles({ store, fileSystem, keyValueStorage }) {
  const mutex = new Mutex();
  const getIndex = () => store.getState().photos.patientIdsByPhotoId;

  async function saveIndex(index) {
    await keyValueStorage.setItem(INDEX_KEY, JSON.stringify(index));
    store.dispatch(photoFilesChanged(index));
  }

  const readIndex = async () =>
    parseStoredJson(await keyValueStorage.getItem(INDEX_KEY), {});

  /** Indexes a file that `writeFile(path)` creates. A file that cannot be indexed is removed. */
  async function addFile(photo, writeFile) {
    await writeFile(getPath(photo));
    try {
      await saveIndex({ ...(await readIndex()), [photo.id]: photo.patientId });
    } catch (error) {
      await fileSystem.remove(getPath(photo));
      throw error;
    }
  }

  async function removeFromIndex(photoIds) {
    await saveIndex(omit(await readIndex(), photoIds));
  }

  return {
    runExclusive: task => mutex.runExclusive(task),
    getUri: photo => fileSystem.getUri(getPath(photo)),
    readBytes: photo => fileSystem.readBytes(getPath(photo)),
    listPhotos: () =>
      Object.entries(getIndex()).map(([id, patientId]) => ({ id, patientId })),

    /** Loads the index without the files that are missing, so that they are downloaded again. */
    async loadIndex() {
      const index = await readIndex();
      store.dispatch(photoFilesChanged(index));
      for (const [id, patientId] of Object.entries(index)) {
        if (!(await fileSystem.exists(getPath({ patientId, id })))) {
          await removeFromIndex([id]);
        }
      }
    },

    importFile: (photo, uri) =>
      addFile(photo, path => fileSystem.importFile(uri, path)),
    writeBytes: (photo, bytes) =>
      addFile(photo, path => fileSystem.writeBytes(path, bytes)),

    async removeFile(photo) {
      await fileSystem.remove(getPath(photo));
      await removeFromIndex([photo.id]);
    },

    async removePatientFiles(patientId) {
      await fileSystem.remove(`${ROOT_DIRECTORY}/${patientId}`);
      const index = await readIndex();
      await removeFromIndex(
        Object.keys(index).filter(id => index[id] === patientId),
      );
    },

    async removeAllFiles() {
      await fileSystem.remove(ROOT_DIRECTORY);
      await keyValueStorage.removeItem(INDEX_KEY);
      store.dispatch(photoFilesChanged({}));
    },
  };
}
