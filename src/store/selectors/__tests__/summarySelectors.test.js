import {
  TEST_NOW,
  createTestFamily,
  createTestPhone,
} from '../../../../dev/testing/createTestPhone';
import { addMinutes } from '../../../domain/time/dates';
import { selectSummary } from '../summarySelectors';

const DAY_MINUTES = 1440;
const DAILY_SCHEDULE = {
  doseAmount: 50,
  doseUnit: 'mg',
  times: ['20:00'],
  startDate: '2027-01-01',
  recurrence: { type: 'daily' },
};

function addMedication(family, fields) {
  return family.addRecord('medication', {
    name: 'Mercaptopurine',
    route: 'oral',
    asNeeded: false,
    active: true,
    schedules: [DAILY_SCHEDULE],
    ...fields,
  });
}

async function getSummary(family) {
  const { store } = await createTestPhone(family);
  return selectSummary(store.getState(), family.patientId, {
    now: TEST_NOW,
    uses24HourClock: false,
    temperatureUnit: 'C',
  });
}

async function getSection(family, title) {
  return (await getSummary(family)).sections.find(
    section => section.title === title,
  );
}

test.each(['Pacific/Kiritimati', 'America/New_York', 'Pacific/Pago_Pago'])(
  'dateOfBirth 2016-03-02 formats as March 2 in %s',
  async timeZone => {
    const family = createTestFamily({
      phoneTimeZone: timeZone,
      patientFields: { timeZone },
    });

    expect((await getSummary(family)).birthText).toBe(
      'Born March 2, 2016 (10 years)',
    );
  },
);

test('the most recent blood count is chosen by drawnAt, not by creation order', async () => {
  const family = createTestFamily();
  family.addRecord('bloodCount', { drawnAt: '2026-03-10', anc: 0.36 });
  family.addRecord('bloodCount', { drawnAt: '2026-03-03', anc: 1.5 });
  const { store } = await createTestPhone(family);

  const { sections } = selectSummary(store.getState(), family.patientId, {
    now: TEST_NOW,
  });

  expect(sections[0]).toMatchObject({
    detail: 'Drawn Mar 10, 2026',
    rows: [
      {
        title: 'ANC',
        flag: { label: 'Low ANC' },
        lines: ['0.36 ×10³/µL (360 per µL)'],
      },
    ],
  });
});

test('an ANC from an earlier set is listed with its date', async () => {
  const family = createTestFamily();
  family.addRecord('bloodCount', { drawnAt: '2027-01-04', anc: 0 });
  family.addRecord('bloodCount', { drawnAt: '2027-01-08', platelets: 40 });

  const { rows } = await getSection(family, 'Most recent blood counts');

  expect(rows.at(-1)).toMatchObject({
    title: 'ANC',
    notes: ['From an earlier set, drawn Jan 4'],
  });
});

test.each([
  ['an ended', { schedules: [{ ...DAILY_SCHEDULE, endDate: '2027-01-09' }] }],
  ['a stopped', { active: false, stoppedAt: '2027-01-09T12:00:00.000Z' }],
])('%s medication is not listed as current', async (_, fields) => {
  const family = createTestFamily();
  addMedication(family, fields);

  expect((await getSection(family, 'Current medications')).rows).toEqual([]);
});

test('a held medication is flagged and lists its hold', async () => {
  const family = createTestFamily();
  const { id } = addMedication(family);
  family.addRecord('medicationHold', {
    medicationId: id,
    startsAt: '2027-01-08T17:00:00.000Z',
    note: 'Low counts',
  });

  const [row] = (await getSection(family, 'Current medications')).rows;

  expect(row.flag.label).toBe('On hold');
  expect(row.notes).toContain(
    'Hold from Jan 8, 12:00 PM, no end date · Low counts',
  );
});

test('the last dose shows the logged amount, not the scheduled one', async () => {
  const family = createTestFamily();
  const { id } = addMedication(family);
  family.addRecord(
    'doseLog',
    {
      medicationId: id,
      medicationName: 'Mercaptopurine',
      status: 'given',
      doseAmount: 25,
      doseUnit: 'mg',
      givenAt: '2027-01-10T01:04:00.000Z',
    },
    family.luis,
  );

  const [row] = (await getSection(family, 'Current medications')).rows;

  expect(row.notes).toContain('Last given: 25 mg, Jan 9, 8:04 PM by Luis');
});

test('moods older than 14 days are excluded', async () => {
  const family = createTestFamily();
  family.addRecord('moodEntry', {
    score: 1,
    at: addMinutes(TEST_NOW, -14 * DAY_MINUTES),
  });
  family.addRecord('moodEntry', {
    score: 4,
    at: addMinutes(TEST_NOW, -13 * DAY_MINUTES),
  });

  const { rows } = await getSection(family, 'Recent moods');

  expect(rows.map(row => row.title)).toEqual(['Good (4 of 5)']);
});

test('moods are limited to the newest 20', async () => {
  const family = createTestFamily();
  for (let index = 0; index < 25; index += 1) {
    family.addRecord('moodEntry', {
      score: 3,
      note: `${index}`,
      at: addMinutes(TEST_NOW, -index),
    });
  }

  const { rows } = await getSection(family, 'Recent moods');

  expect(rows.map(row => Number(row.lines[0]))).toEqual([...Array(20).keys()]);
});

test('a removed caregiver is not listed', async () => {
  const family = createTestFamily();
  family.api.removeMember({
    patientId: family.patientId,
    userId: family.luis.id,
  });

  const { rows } = await getSection(family, 'Caregivers');

  expect(rows.map(row => row.title)).toEqual(['Dana']);
});
