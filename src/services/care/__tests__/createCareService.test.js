import {
  TEST_NOW,
  createTestFamily,
  createTestPhone,
} from '../../../../dev/testing/createTestPhone';
import { listAdmissions } from '../../../domain/team/hospitalStays';
import { addMinutes } from '../../../domain/time/dates';
import { selectRecords } from '../../../store/selectors';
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
    getAdmissions: () =>
      listAdmissions(
        selectRecords(store.getState(), patientId, 'hospitalStay'),
      ),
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

  await care.createStay({ patientId, fields: { startsAt: TEST_NOW } });

  expect(getOpenStay()).toMatchObject({ startsAt: TEST_NOW });
});

test('an edit of a stay that has ended meanwhile does not reopen it', async () => {
  const { care, patientId, records, getOpenStay } = await createPhoneWithStays({
    startsAt: getInstant(-48),
  });
  await care.endStay({ patientId, endsAt: TEST_NOW });

  await care.updateStay({
    record: records[0],
    fields: { startsAt: getInstant(-50) },
  });

  expect(getOpenStay()).toBeUndefined();
});

describe('an ended admission with a second record that has no endsAt', () => {
  const createPhone = () =>
    createPhoneWithStays(
      { startsAt: getInstant(-48), endsAt: getInstant(-2) },
      { startsAt: getInstant(-47) },
    );

  test('takes the period of updateStay', async () => {
    const { care, records, getAdmissions } = await createPhone();
    const fields = { startsAt: getInstant(-24), endsAt: getInstant(-12) };

    await care.updateStay({ record: records[0], fields });

    expect(getAdmissions()).toMatchObject([fields]);
  });

  test('is removed whole by deleteStay', async () => {
    const { care, records, getAdmissions } = await createPhone();

    await care.deleteStay({ record: records[0] });

    expect(getAdmissions()).toEqual([]);
  });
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
