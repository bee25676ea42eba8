import {
  TEST_NOW,
  createTestFamily,
  createTestPhone,
} from '../../../../dev/testing/createTestPhone';
import {
  buildDoseLog,
  buildMedication,
  parseLocalTime,
} from '../../../../dev/testing/doseFixtures';
import { selectPeriodReport } from '../summarySelectors';

let family;

beforeEach(() => {
  family = createTestFamily();
});

function addMedication(...schedules) {
  const { id: _, ...fields } = buildMedication('Mercaptopurine', ...schedules);
  return family.addRecord('medication', fields);
}

function addDoseLog(medication, dateAndTime, overrides) {
  const { id: _, ...fields } = buildDoseLog(medication, dateAndTime, overrides);
  family.addRecord('doseLog', fields);
}

async function getSection(title) {
  const { store } = await createTestPhone(family);
  const { sections } = selectPeriodReport(store.getState(), family.patientId, {
    dayCount: 7,
    now: TEST_NOW,
    temperatureUnit: 'C',
  });
  return sections.find(section => section.title === title);
}

const listDoseNotes = async () => (await getSection('Doses')).rows[0].notes;

test('lists the dates of missed, skipped and vomited doses', async () => {
  const medication = addMedication();
  addDoseLog(medication, '2027-01-05 08:00', {
    status: 'skipped',
    givenAt: null,
  });
  addDoseLog(medication, '2027-01-06 08:00', {
    administrationOutcome: 'vomited',
  });
  addDoseLog(medication, '2027-01-07 08:00');

  expect(await listDoseNotes()).toEqual([
    '• Not logged (4): Jan 4, Jan 8 to Jan 10',
    '• Skipped (1): Jan 5',
    '• Vomited (1): Jan 6',
  ]);
});

test('lists a hold with its reason', async () => {
  family.addRecord('medicationHold', {
    medicationId: addMedication().id,
    startsAt: parseLocalTime('2027-01-05 00:00'),
    endsAt: parseLocalTime('2027-01-08 00:00'),
    note: 'Low counts',
  });

  expect(await listDoseNotes()).toContain(
    '• On hold for 3 days · Jan 5 to Jan 7 · Low counts',
  );
});

test('lists a dose that was given during a hold', async () => {
  const medication = addMedication();
  family.addRecord('medicationHold', {
    medicationId: medication.id,
    startsAt: parseLocalTime('2027-01-05 00:00'),
  });
  addDoseLog(medication, '2027-01-06 08:00');

  expect(await listDoseNotes()).toContain('• Given during a hold (1): Jan 6');
});

test('lists an amount change', async () => {
  addMedication(
    { doseAmount: 50, endDate: '2027-01-06' },
    { doseAmount: 25, startDate: '2027-01-07' },
  );

  expect(await listDoseNotes()).toContainEqual(
    expect.stringMatching(/25 mg · Was 50 mg until Jan 6/),
  );
});

test('lists only the hospital stays that reach into the period', async () => {
  for (const [startDate, endDate, note] of [
    ['2026-12-28', '2026-12-30', 'Earlier'],
    ['2027-01-02', '2027-01-05', 'Fever'],
  ]) {
    family.addRecord('hospitalStay', {
      startsAt: parseLocalTime(`${startDate} 12:00`),
      endsAt: parseLocalTime(`${endDate} 12:00`),
      note,
    });
  }

  expect((await getSection('Hospital stays')).rows).toMatchObject([
    { notes: ['Fever'] },
  ]);
});

describe('an admission that two phones recorded and one ended', () => {
  beforeEach(() => {
    addMedication();
    family.addRecord('hospitalStay', {
      startsAt: parseLocalTime('2027-01-05 12:00'),
      endsAt: parseLocalTime('2027-01-07 12:00'),
      note: 'Fever',
    });
    family.addRecord('hospitalStay', {
      startsAt: parseLocalTime('2027-01-05 13:00'),
      endsAt: null,
      note: 'Room 4',
    });
  });

  test('is one stay with both notes', async () => {
    expect((await getSection('Hospital stays')).rows).toMatchObject([
      { title: 'In hospital for 2 days', notes: ['Fever · Room 4'] },
    ]);
  });

  test('is listed once under a medication', async () => {
    const notes = await listDoseNotes();

    expect(notes.filter(note => note.includes('In hospital'))).toEqual([
      '• In hospital for 2 days · Jan 5 to Jan 7 · Fever · Room 4',
    ]);
  });
});

test('the count table has the period’s sets, with bounds and low values marked', async () => {
  family.addRecord('bloodCount', { drawnAt: '2027-01-03', anc: 2 });
  family.addRecord('bloodCount', {
    drawnAt: '2027-01-04',
    anc: 0.1,
    isAncBound: true,
    platelets: 40,
  });

  const { table } = await getSection('Blood counts');

  expect(table.rows.map(cells => cells.map(({ text }) => text))).toEqual([
    ['Jan 4', 'Low <0.1', '–', '–', '40'],
  ]);
});

describe('with vomiting at 39.2 °C and a reading of 37.2 °C', () => {
  beforeEach(() => {
    family.addRecord('sideEffect', {
      kind: 'vomiting',
      severity: 2,
      temperatureC: 39.2,
      at: TEST_NOW,
    });
    family.addRecord('sideEffect', {
      kind: 'fever',
      temperatureC: 37.2,
      at: TEST_NOW,
    });
  });

  test.each([
    ['Fevers', '39.2 °C (102.6 °F)'],
    ['Side effects', 'Vomiting'],
  ])('%s lists only %s', async (sectionTitle, title) => {
    expect((await getSection(sectionTitle)).rows).toMatchObject([{ title }]);
  });
});
