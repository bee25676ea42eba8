import { beforeEach, expect, test } from 'vitest';
import { LIMITS } from '../src/config/limits.js';
import { buildCreate, buildDelete, getOutcome } from './support/apiClient.js';
import { setUpTestServer } from './support/testServer.js';
import { JPEG_BYTES } from './support/validationCases.js';

const server = setUpTestServer();
let owner;
let caregiver;
let patientId;
let medication;
let photo;

beforeEach(async () => {
  ({ owner, caregiver, patientId } = await server.createTeam());
  medication = await owner.createRecord(patientId, 'medication');
  photo = await owner.createRecord(patientId, 'medicationPhoto', {
    medicationId: medication.id,
  });
});

const upload = (bytes = JPEG_BYTES) =>
  owner.request('PUT', `/patients/${patientId}/photos/${photo.id}`, bytes);
const download = () =>
  caregiver.request('GET', `/patients/${patientId}/photos/${photo.id}`);
const addPhoto = () =>
  owner.send(
    patientId,
    buildCreate('medicationPhoto', { medicationId: medication.id }),
  );
const createJpeg = byteCount => Buffer.alloc(byteCount, JPEG_BYTES);

test('another member downloads a photo of the maximum size unchanged', async () => {
  const bytes = createJpeg(LIMITS.photoBytes);
  await upload(bytes);

  const { body, headers } = await download();

  expect(body.equals(bytes)).toBe(true);
  expect(headers.get('Content-Type')).toBe('image/jpeg');
});

test('a new photo is not uploaded', () => {
  expect(photo.isUploaded).toBe(false);
});

test('repeated uploads set isUploaded with one new revision', async () => {
  await Promise.all([upload(), upload()]);

  expect(
    await caregiver.listRecords(patientId, 'medicationPhoto'),
  ).toMatchObject([{ isUploaded: true, revision: photo.revision + 1 }]);
});

test('a download before the upload gives not_found', async () => {
  expect(getOutcome(await download())).toBe('not_found');
});

test('an upload above the maximum size gives payload_too_large', async () => {
  expect(getOutcome(await upload(createJpeg(LIMITS.photoBytes + 1)))).toBe(
    'payload_too_large',
  );
});

test.each([
  ['HTML', '<script>alert(1)</script>'],
  ['an empty body', ''],
])('an upload of %s gives invalid_input', async (title, text) => {
  expect((await upload(Buffer.from(text))).body.error.fields).toEqual({
    photo: 'This file is not a JPEG picture.',
  });
});

test('an upload for a deleted photo gives not_found', async () => {
  await caregiver.send(patientId, buildDelete('medicationPhoto', photo));

  expect(getOutcome(await upload())).toBe('not_found');
});

test.each([
  ['the photo', () => buildDelete('medicationPhoto', photo)],
  ['its medication', () => buildDelete('medication', medication)],
])(
  'deleting %s erases the bytes and leaves a tombstone',
  async (title, buildMutation) => {
    await upload();

    await caregiver.send(patientId, buildMutation());

    expect(
      await server.database.models.photoContent.findByPk(photo.id),
    ).toBeNull();
    expect(await owner.listRecords(patientId, 'medicationPhoto')).toMatchObject(
      [{ deletedAt: expect.any(String) }],
    );
  },
);

test('an upload for a medication that does not exist gives not_found', async () => {
  photo = await owner.createRecord(patientId, 'medicationPhoto', {
    medicationId: crypto.randomUUID(),
  });

  expect(getOutcome(await upload())).toBe('not_found');
});

test('a medication takes 5 photos, also from concurrent requests', async () => {
  const responses = await Promise.all(Array.from({ length: 5 }, addPhoto));

  expect(responses.map(getOutcome).sort()).toEqual([
    200,
    200,
    200,
    200,
    'invalid_input',
  ]);
});

test('a deleted photo does not count toward the limit', async () => {
  await Promise.all(Array.from({ length: 4 }, addPhoto));
  await owner.send(patientId, buildDelete('medicationPhoto', photo));

  expect(getOutcome(await addPhoto())).toBe(200);
});
