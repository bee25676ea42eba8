import { createFakeKeyValueStorage } from '../../../../dev/fakes/keyValueStorage';
import {
  CORRUPT_DOCUMENT,
  createDocumentStorage,
} from '../createDocumentStorage';

// The opening quote shifts the surrogate pairs, so that one straddles a part boundary.
const LARGE_TEXT = '🐦'.repeat(1500000);

async function storeLargeDocument() {
  const storage = createFakeKeyValueStorage();
  await createDocumentStorage(storage).writeDocuments({ large: LARGE_TEXT });
  return { storage, documentStorage: createDocumentStorage(storage) };
}

test('reads back a document above the size limit of one value', async () => {
  const { documentStorage } = await storeLargeDocument();
  const { large } = await documentStorage.readDocuments(['large']);
  expect(large === LARGE_TEXT).toBe(true);
});

test('never splits a surrogate pair', async () => {
  const { storage } = await storeLargeDocument();
  expect(
    Object.values(storage.getEntries()).every(part => part.isWellFormed()),
  ).toBe(true);
});

test('empties the parts that a smaller version no longer needs', async () => {
  const { storage, documentStorage } = await storeLargeDocument();
  await documentStorage.readDocuments(['large']);
  await documentStorage.writeDocuments({ large: 'small' });
  expect(Object.values(storage.getEntries()).join('')).toBe('"small"');
});

test('reports a document with a missing part as corrupt', async () => {
  const { storage, documentStorage } = await storeLargeDocument();
  await storage.removeItem('large#1');
  const { large } = await documentStorage.readDocuments(['large']);
  expect(large === CORRUPT_DOCUMENT).toBe(true);
});
