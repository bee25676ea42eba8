import {
  TEST_NOW,
  createTestFamily,
  createTestPhone,
} from '../../../../dev/testing/createTestPhone';
import { addMinutes } from '../../../domain/time/dates';
import {
  selectCurrentHandover,
  selectOpenStay,
} from '../../../store/selectors/careSelectors';

const getInstant = hourCount => addMinutes(TEST_NOW, hourCount * 60);

async function createPhoneWithStays(...stays) {
  const family = createTestFamily();
  const records = stays.map(fields => family.addRecord('hospitalStay', fields));
  const { store, services } = await createTestPhone(family);
  const { patientId } = family;
  return {
    care: services.care,
    patientId,
    records,
    getOpenStay: () => selectOpenStay(store.getState(), patientId),
  };
}

test('endStay ends both records of one admission', async () => {
  const { care, patientId, getOpenStay } = await createPhoneWithStays(
    { startsAt: getInstant(-48) },
    { startsAt: getInstant(-2) },
  );

  await care.endStay({ patientId, endsAt: getInstant(-3) });

  expect(getOpenStay()).toBeUndefined();
});

test('a readmission before the end of the last stay is open', async () => {
  const { care, patientId, getOpenStay } = await createPhoneWithStays({
    startsAt: getInstant(-48),
    endsAt: getInstant(10),
  });

  await care.saveStay({ patientId, fields: { startsAt: TEST_NOW } });

  expect(getOpenStay()).toMatchObject({ startsAt: TEST_NOW });
});

test('saveStay rejects an edit of a stay that has ended meanwhile', async () => {
  const { care, patientId, records } = await createPhoneWithStays({
    startsAt: getInstant(-48),
    endsAt: TEST_NOW,
  });

  await expect(
    care.saveStay({
      patientId,
      stay: records[0],
      fields: { startsAt: getInstant(-50) },
    }),
  ).rejects.toThrow('Another caregiver has ended this stay.');
});

test('deleteStay deletes both records of one admission', async () => {
  const { care, patientId, getOpenStay } = await createPhoneWithStays(
    { startsAt: getInstant(-48) },
    { startsAt: getInstant(-47) },
  );

  await care.deleteStay(patientId);

  expect(getOpenStay()).toBeUndefined();
});

test('endHandover ends the handover at once', async () => {
  const family = createTestFamily();
  const handover = family.addRecord('handover', {
    caregiverId: family.luis.id,
    startsAt: getInstant(-1),
    endsAt: getInstant(8),
  });
  const { store, services } = await createTestPhone(family);

  await services.care.endHandover(handover);

  expect(
    selectCurrentHandover(store.getState(), family.patientId, TEST_NOW),
  ).toBeUndefined();
});
