import {
  TEST_NOW,
  createTestFamily,
  createTestPhone,
} from '../../../../dev/testing/createTestPhone';
import { addTwoVersionMedication } from '../../../../dev/testing/scheduleVersions';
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

test('a platelets-only set keeps the earlier counts, with their date', async () => {
  const family = createTestFamily();
  family.addRecord('bloodCount', {
    drawnAt: '2027-01-07',
    wbc: 1,
    hemoglobin: 9,
  });
  family.addRecord('bloodCount', { drawnAt: '2027-01-08', platelets: 40 });

  const { rows } = await getSection(family, 'Most recent blood counts');

  expect(rows).toMatchObject([
    { title: 'WBC', notes: ['Drawn earlier, on Jan 7'] },
    { title: 'Hemoglobin', notes: ['Drawn earlier, on Jan 7'] },
    { title: 'Platelets', notes: [] },
  ]);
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

describe('a medication with two versions', () => {
  const listScheduleLines = async family =>
    (await getSection(family, 'Current medications')).rows[0]?.lines;

  test('states both', async () => {
    const family = createTestFamily();
    addTwoVersionMedication(family);

    expect(await listScheduleLines(family)).toEqual([
      'Not settled: entered in 2 versions. Check the label.',
      'Either 5 mg every day at 8:00 PM',
      'or 7.5 mg every day at 7:00 PM',
    ]);
  });

  test('stays current after the stored version has ended', async () => {
    const family = createTestFamily();
    addTwoVersionMedication(family, {}, { endDate: '2027-01-09' });

    expect(await listScheduleLines(family)).toContain('or no more doses');
  });
});

test.each([
  ['an open stay', null, ['In hospital since Jan 1']],
  [
    'a stay that ended 6 days ago',
    '2027-01-04T17:00:00.000Z',
    ['In hospital for 3 days'],
  ],
  ['no stay that ended 8 days ago', '2027-01-02T17:00:00.000Z', undefined],
])('Hospital stays lists %s', async (_title, endsAt, expectedTitles) => {
  const family = createTestFamily();
  const startsAt = '2027-01-01T17:00:00.000Z';
  family.addRecord('hospitalStay', { startsAt, endsAt });

  const section = await getSection(family, 'Hospital stays');

  expect(section?.rows.map(({ title }) => title)).toEqual(expectedTitles);
});

function addGivenLog(family, medication, fields) {
  family.addRecord(
    'doseLog',
    {
      medicationId: medication.id,
      medicationName: medication.name,
      status: 'given',
      doseAmount: 25,
      doseUnit: 'mg',
      givenAt: '2027-01-09T07:41:00.000Z',
      ...fields,
    },
    family.luis,
  );
}

test('a last dose older than 7 days shows the logged amount, not the scheduled one', async () => {
  const family = createTestFamily();
  addGivenLog(family, addMedication(family), {
    givenAt: '2027-01-02T01:04:00.000Z',
  });

  const [row] = (await getSection(family, 'Current medications')).rows;

  expect(row.notes).toContain('Last given: 25 mg, Jan 1, 8:04 PM by Luis');
});

describe('Given in the last 7 days', () => {
  const listGivenRows = async family =>
    (await getSection(family, 'Given in the last 7 days')).rows;

  test.each([
    ['Ended', { schedules: [{ ...DAILY_SCHEDULE, endDate: '2027-01-09' }] }],
    ['Stopped', { active: false, stoppedAt: '2027-01-09T12:00:00.000Z' }],
  ])('lists a medication with the flag %s', async (label, fields) => {
    const family = createTestFamily();
    addGivenLog(family, addMedication(family, fields));

    expect(await listGivenRows(family)).toMatchObject([
      { flag: { label }, notes: ['Last: Jan 9, 2:41 AM by Luis'] },
    ]);
  });

  test('names a deleted medication from its log', async () => {
    const family = createTestFamily();
    addGivenLog(family, { id: family.patientId, name: 'Dexamethasone' });

    expect(await listGivenRows(family)).toMatchObject([
      { title: 'Dexamethasone', flag: { label: 'Deleted' } },
    ]);
  });

  test('marks a vomited dose with its time', async () => {
    const family = createTestFamily();
    addGivenLog(family, addMedication(family), {
      administrationOutcome: 'vomited',
    });

    const [row] = await listGivenRows(family);

    expect(row.lines).toContain('Vomited: Jan 9, 2:41 AM');
  });

  test('counts the doses of each amount', async () => {
    const family = createTestFamily();
    const medication = addMedication(family);
    for (const [dayCount, doseAmount] of [
      [7, 50],
      [6, 50],
      [5, 50],
      [1, 25],
    ]) {
      const givenAt = addMinutes(TEST_NOW, -dayCount * DAY_MINUTES);
      addGivenLog(family, medication, { givenAt, doseAmount });
    }

    const [row] = await listGivenRows(family);

    expect(row.lines).toEqual([
      '2 doses of 50 mg: Jan 4 to Jan 5',
      '1 dose of 25 mg: Jan 9',
    ]);
  });
});

describe('Last temperatures', () => {
  async function listReadings(temperaturesC, lastAt) {
    const family = createTestFamily();
    temperaturesC.forEach((temperatureC, index) => {
      const at = addMinutes(lastAt, 30 * (index + 1 - temperaturesC.length));
      family.addRecord('sideEffect', { kind: 'fever', temperatureC, at });
    });
    const { rows } = (await getSummary(family)).temperatureSection;
    return rows.map(({ title, flag }) => [title, flag?.label]);
  }

  test('lists a fever and its recheck days later, newest first', async () => {
    expect(
      await listReadings([38.5, 37.7], '2027-01-07T08:30:00.000Z'),
    ).toEqual([
      ['37.7 °C (99.9 °F)', undefined],
      ['38.5 °C (101.3 °F)', 'Fever'],
    ]);
  });

  test('keeps the highest active fever after three later readings', async () => {
    const readings = await listReadings([40, 38, 37.5, 37], TEST_NOW);

    expect(readings.at(-1)).toEqual(['40.0 °C (104.0 °F)', 'Fever']);
  });
});

test('the weight is shown in both units with its date', async () => {
  const patientFields = { weightKg: 32.5, weighedOn: '2027-01-08' };

  const summary = await getSummary(createTestFamily({ patientFields }));

  expect(summary.weightText).toBe('32.5 kg (71.7 lb) on Jan 8');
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

describe('with three moods on each of the last 14 days', () => {
  let section;

  beforeAll(async () => {
    const family = createTestFamily();
    for (let index = 0; index < 42; index += 1) {
      const dayCount = Math.floor(index / 3);
      family.addRecord('moodEntry', {
        score: dayCount < 7 ? 4 : 1,
        note: `${index}`,
        at: addMinutes(TEST_NOW, -dayCount * DAY_MINUTES - index),
      });
    }
    section = await getSection(family, 'Recent moods');
  });

  test('the rows are the newest 20', () => {
    expect(section.rows.map(row => Number(row.notes[0]))).toEqual([
      ...Array(20).keys(),
    ]);
  });

  test('the heading states how many are listed', () => {
    expect(section.detail).toBe('Last 14 days, latest 20 of 42');
  });

  test('the chart includes the days of the omitted moods', () => {
    expect(section.moodDays.map(({ score }) => score).join('')).toBe(
      '11111114444444',
    );
  });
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
