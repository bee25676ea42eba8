import {
  TIME_ZONE,
  buildAsNeededMedication,
  buildDoseLog,
  buildMedication,
  generateTestDoses,
  parseLocalTime,
} from '../../../../dev/testing/doseFixtures';
import { describeTotals } from '../../doses/doseResults';
import { describeDeparture } from '../departureDescriptions';
import { listMedicationHistories } from '../medicationHistory';

const daily = buildMedication('Mercaptopurine');
const SKIPPED = { status: 'skipped', givenAt: null };
const VOMITED = { administrationOutcome: 'vomited' };
const PARTIAL = { administrationOutcome: 'partial' };

/** Lists the histories of 4 to 9 January, as of noon on the last day. */
function listHistories(overrides) {
  const options = {
    medications: [daily],
    medicationHolds: [],
    fromDate: '2027-01-04',
    toDate: '2027-01-09',
    timeZone: TIME_ZONE,
    now: parseLocalTime('2027-01-09 12:00'),
    ...overrides,
  };
  return listMedicationHistories({
    ...options,
    doses: generateTestDoses(options),
  });
}

const listDepartures = (history, type) =>
  history.departures.filter(departure => departure.type === type);

describe('a week with each result', () => {
  const [history] = listHistories({
    doseLogs: [
      buildDoseLog(daily, '2027-01-04 08:00'),
      buildDoseLog(daily, '2027-01-05 08:00', PARTIAL),
      buildDoseLog(daily, '2027-01-06 08:00', VOMITED),
      buildDoseLog(daily, '2027-01-07 08:00', SKIPPED),
    ],
    medicationHolds: [
      {
        id: 'hold',
        medicationId: daily.id,
        startsAt: parseLocalTime('2027-01-09 00:00'),
      },
    ],
  });

  test('counts each dose once, so a vomited or partial dose is not also given', () => {
    expect(describeTotals(history.totals)).toBe(
      '1 given, 1 partly given, 1 vomited, 1 skipped, 1 not logged, 1 on hold',
    );
  });

  test('lists everything except the given dose as a departure, newest first', () => {
    expect(history.departures.map(({ date, type }) => [date, type])).toEqual([
      ['2027-01-09', 'hold'],
      ['2027-01-08', 'unlogged'],
      ['2027-01-07', 'skipped'],
      ['2027-01-06', 'vomited'],
      ['2027-01-05', 'partial'],
    ]);
  });
});

test.each([
  ['given', 'two given doses', {}, {}],
  ['partial', 'a given and a skipped dose', {}, SKIPPED],
  ['partial', 'a given and an unlogged dose', {}, null],
  ['vomited', 'a given and a vomited dose', {}, VOMITED],
  ['unlogged', 'a skipped and an unlogged dose', SKIPPED, null],
])('the day status is %s for %s', (expected, _, morning, evening) => {
  const medication = buildMedication('Prednisone', {
    times: ['08:00', '20:00'],
  });
  const doseLogs = [
    buildDoseLog(medication, '2027-01-05 08:00', morning),
    evening && buildDoseLog(medication, '2027-01-05 20:00', evening),
  ].filter(Boolean);

  const [history] = listHistories({ medications: [medication], doseLogs });

  expect(history.days['2027-01-05'].status).toBe(expected);
});

test('a day with a dose still to come is not given', () => {
  const medication = buildMedication('Prednisone', {
    times: ['08:00', '20:00'],
  });

  const [history] = listHistories({
    medications: [medication],
    doseLogs: [buildDoseLog(medication, '2027-01-09 08:00')],
  });

  expect(history.days['2027-01-09'].status).toBe('due');
});

test('a dose with two administrations is a departure', () => {
  const log = buildDoseLog(daily, '2027-01-04 08:00');

  const [history] = listHistories({ doseLogs: [log, { ...log, id: 'other' }] });

  expect(listDepartures(history, 'repeated')).toMatchObject([
    { date: '2027-01-04' },
  ]);
});

test('a dose that was given during a hold is a departure', () => {
  const startsAt = parseLocalTime('2027-01-05 00:00');

  const [history] = listHistories({
    medicationHolds: [{ id: 'hold', medicationId: daily.id, startsAt }],
    doseLogs: [buildDoseLog(daily, '2027-01-06 08:00')],
  });

  expect(listDepartures(history, 'held')).toMatchObject([
    { date: '2027-01-06' },
  ]);
});

test('a hospital stay is one departure, and its doses are not missed', () => {
  const startsAt = parseLocalTime('2027-01-04 00:00');

  const [history] = listHistories({
    hospitalStays: [{ id: 'stay', startsAt }],
  });

  expect(history.departures).toMatchObject([{ type: 'hospitalStay' }]);
});

describe('amount changes', () => {
  function listChanges(...scheduleOverrides) {
    const medications = [buildMedication('Prednisone', ...scheduleOverrides)];
    return listDepartures(listHistories({ medications })[0], 'amountChange');
  }

  test('name the new and the former amount, also across a gap', () => {
    expect(
      listChanges(
        { doseAmount: 50, endDate: '2027-01-02' },
        { doseAmount: 25, startDate: '2027-01-06' },
      ),
    ).toMatchObject([
      { date: '2027-01-06', amounts: ['25 mg'], previousAmounts: ['50 mg'] },
    ]);
  });

  test('call only the last one "Now"', () => {
    const changes = listChanges(
      { doseAmount: 50, endDate: '2027-01-04' },
      { doseAmount: 25, startDate: '2027-01-05', endDate: '2027-01-06' },
      { doseAmount: 10, startDate: '2027-01-07' },
    );

    expect(
      changes.map(
        change => describeDeparture(change, { today: '2027-01-09' }).title,
      ),
    ).toEqual(['Now 10 mg', 'Changed to 25 mg']);
  });

  test('exclude a change of time', () => {
    expect(
      listChanges(
        { endDate: '2027-01-05' },
        { times: ['09:00'], startDate: '2027-01-06' },
      ),
    ).toEqual([]);
  });

  test('exclude the first schedule', () => {
    expect(listChanges({ startDate: '2027-01-06' })).toEqual([]);
  });
});

test.each([
  [1, 'is still open', null],
  [0, 'ended before it', parseLocalTime('2027-01-04 00:00')],
])('the period has %i holds if an earlier hold %s', (expected, _, endsAt) => {
  const startsAt = parseLocalTime('2026-11-20 12:00');

  const [history] = listHistories({
    medicationHolds: [{ id: 'hold', medicationId: daily.id, startsAt, endsAt }],
  });

  expect(listDepartures(history, 'hold')).toHaveLength(expected);
});

test('a deleted medication keeps the name and the doses of its logs', () => {
  const deleted = buildAsNeededMedication('Ondansetron');

  const histories = listHistories({
    medications: [],
    doseLogs: [buildDoseLog(deleted, '2027-01-05 10:00')],
  });

  expect(histories).toMatchObject([
    { name: 'Ondansetron', isAsNeeded: true, totals: { given: 1 } },
  ]);
});

test('a medication whose first dose is still due has no history', () => {
  const medications = [
    buildMedication('Prednisone', {
      startDate: '2027-01-09',
      times: ['20:00'],
    }),
  ];

  expect(listHistories({ medications })).toEqual([]);
});
