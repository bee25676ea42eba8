import {
  TEST_NOW,
  createTestFamily,
  createTestPhone,
} from '../../../../dev/testing/createTestPhone';
import {
  buildDoseLog,
  buildMedication,
} from '../../../../dev/testing/doseFixtures';
import validRecords from '../../../../rule-cases/validRecords.json';
import { addMinutes } from '../../../domain/time/dates';
import { selectDoseChange, selectUnseenEvents } from '../activitySelectors';
import { createTimelineSelector } from '../timelineSelectors';

const getInstant = minuteCount => addMinutes(TEST_NOW, minuteCount);

function addEvent(family, fields, author = family.luis) {
  return family.addRecord(
    'activityEvent',
    {
      subjectType: 'appointment',
      subjectId: family.patientId,
      subject: {},
      operation: 'delete',
      at: TEST_NOW,
      by: author.id,
      ...fields,
    },
    author,
  );
}

describe('selectUnseenEvents', () => {
  async function countUnseenEvents(family) {
    const { store } = await createTestPhone(family);
    return selectUnseenEvents(store.getState(), family.patientId).length;
  }

  test.each([
    ['the user’s own change', {}, 'dana'],
    ['a removed dose', { subjectType: 'doseLog' }, 'luis'],
    [
      'a change from before the user joined',
      { createdAt: getInstant(-1) },
      'luis',
    ],
  ])('omits %s', async (_title, fields, author) => {
    const family = createTestFamily();
    addEvent(family, fields, family[author]);

    expect(await countUnseenEvents(family)).toBe(0);
  });

  test.each([
    ['omits a change that the user marked as seen on another phone', 'dana', 0],
    ['keeps a change that another caregiver marked as seen', 'luis', 1],
  ])('%s', async (_title, reader, expectedCount) => {
    const family = createTestFamily();
    const { createdAt } = addEvent(family);
    family.addRecord(
      'activityReceipt',
      { seenThrough: createdAt },
      family[reader],
    );

    expect(await countUnseenEvents(family)).toBe(expectedCount);
  });

  test('keeps an earlier offline change that arrived after the receipt', async () => {
    const family = createTestFamily();
    family.addRecord('activityReceipt', { seenThrough: getInstant(5) });
    addEvent(family, { at: getInstant(-60), createdAt: getInstant(10) });

    expect(await countUnseenEvents(family)).toBe(1);
  });
});

test.each([
  ['the user’s log of the new amount clears a dose’s change', 'dana', false],
  ['another caregiver’s log of it does not', 'luis', true],
])('%s', async (_title, author, isChangeExpected) => {
  const family = createTestFamily();
  const [formerValues, newValues] = [50, 25].map(doseAmount =>
    buildMedication('Senna', { doseAmount }),
  );
  const medication = family.addRecord('medication', newValues);
  addEvent(family, {
    subjectType: 'medication',
    subjectId: medication.id,
    operation: 'update',
    formerValues,
    newValues,
  });
  const doseLog = buildDoseLog(medication, '2027-01-10 08:00');
  family.addRecord('doseLog', doseLog, family[author]);
  const { store } = await createTestPhone(family);

  const change = selectDoseChange(store.getState(), family.patientId, {
    ...doseLog,
    scheduledDate: '2027-01-11',
  });

  expect(change !== null).toBe(isChangeExpected);
});

describe('selectTimeline', () => {
  async function createPhone() {
    const family = createTestFamily();
    addEvent(family, { at: getInstant(-10) });
    addEvent(family, { at: getInstant(-40), subjectType: 'doseLog' });
    family.addRecord('moodEntry', { score: 3, at: getInstant(-20) });
    family.addRecord('doseLog', {
      ...validRecords.doseLog,
      givenAt: getInstant(-30),
    });
    const { store, services } = await createTestPhone(family);
    const selectTimeline = createTimelineSelector();
    const listItems = (kind, count = 50) =>
      selectTimeline(store.getState(), family.patientId, kind, count);
    return { family, services, listItems };
  }

  const getType = ({ entityType, records }) =>
    records[0].subjectType ?? entityType;

  test.each([
    ['all', ['appointment', 'moodEntry', 'doseLog', 'doseLog']],
    ['plan', ['appointment']],
    ['doses', ['doseLog', 'doseLog']],
    ['health', ['moodEntry']],
  ])('lists the kind %s newest first', async (kind, expectedTypes) => {
    const { listItems } = await createPhone();

    expect(listItems(kind).map(getType)).toEqual(expectedTypes);
  });

  test('returns only the newest count items', async () => {
    const { listItems } = await createPhone();

    expect(listItems('all', 2).map(getType)).toEqual([
      'appointment',
      'moodEntry',
    ]);
  });

  test('lists an unsent plan change as pending', async () => {
    const { family, services, listItems } = await createPhone();
    family.api.setOnline(false);

    await services.records.createRecord({
      patientId: family.patientId,
      entityType: 'medication',
      fields: validRecords.medication,
    });

    expect(listItems('plan')[0].records).toMatchObject([
      { subjectType: 'medication', operation: 'create', isPending: true },
    ]);
  });
});
