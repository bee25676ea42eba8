import {
  filterEntriesByPeriod,
  getReportPeriod,
  listCountPoints,
  listMoodPoints,
  listTemperaturePoints,
} from '../reports';
import { createTrendRows } from '../trendAxis';

const TIME_ZONE = 'America/New_York';
const PERIOD = getReportPeriod('2027-01-10', 7);

test('a period of 7 days includes today', () => {
  expect(PERIOD).toEqual({ fromDate: '2027-01-04', toDate: '2027-01-10' });
});

test("the period's bounds are midnights of the patient's time zone", () => {
  const entries = [
    { at: '2027-01-04T04:59:00.000Z' },
    { at: '2027-01-04T05:00:00.000Z' },
    { at: '2027-01-11T04:59:00.000Z' },
    { at: '2027-01-11T05:00:00.000Z' },
  ];
  expect(filterEntriesByPeriod(entries, PERIOD, TIME_ZONE)).toEqual(
    entries.slice(1, 3),
  );
});

test('an ANC of 0 is plotted and a blank is not', () => {
  const bloodCounts = [
    { drawnAt: '2027-01-05', anc: 0 },
    { drawnAt: '2027-01-06', anc: null },
    { drawnAt: '2027-01-07' },
  ];
  expect(listCountPoints(bloodCounts, 'anc')).toEqual([
    { date: '2027-01-05', time: null, value: 0, isBound: false },
  ]);
});

describe('listMoodPoints', () => {
  const morningMood = { at: '2027-01-05T13:00:00.000Z', score: 2 };
  const eveningMood = { at: '2027-01-06T01:00:00.000Z', score: 5 };

  test('plots each of a few moods at its local time', () => {
    expect(listMoodPoints([morningMood, eveningMood], TIME_ZONE)).toEqual([
      { date: '2027-01-05', time: '08:00', value: 2 },
      { date: '2027-01-05', time: '20:00', value: 5 },
    ]);
  });

  test('plots the daily mean of more than 30 moods', () => {
    const moods = [
      ...Array(16).fill(morningMood),
      ...Array(16).fill(eveningMood),
    ];
    expect(listMoodPoints(moods, TIME_ZONE)).toEqual([
      { date: '2027-01-05', time: null, value: 3.5 },
    ]);
  });
});

test('listTemperaturePoints plots a temperature of any kind at its local time', () => {
  const at = '2027-01-05T07:10:00.000Z';
  const sideEffects = [
    { kind: 'vomiting', temperatureC: 39.2, at },
    { kind: 'fever', temperatureC: null, at },
  ];
  expect(listTemperaturePoints(sideEffects, TIME_ZONE)).toEqual([
    { date: '2027-01-05', time: '02:10', value: 39.2 },
  ]);
});

describe('createTrendRows', () => {
  const points = ['2027-01-05', '2027-01-06', '2027-01-09'].map(date => ({
    date,
    time: null,
    value: 1,
  }));
  const rows = createTrendRows(points, PERIOD, 4);

  test('spaces points in proportion to the days between them', () => {
    const [first, second, third] = rows
      .filter(row => row.value !== null)
      .map(row => row.position.getTime());
    expect(third - second).toBe(3 * (second - first));
  });

  test('spans the whole period', () => {
    expect([rows[0].position, rows.at(-1).position]).toEqual([
      new Date('2027-01-04'),
      new Date('2027-01-11'),
    ]);
  });

  test('labels evenly spaced dates', () => {
    expect(rows.map(row => row.tickDate).filter(Boolean)).toEqual([
      '2027-01-04',
      '2027-01-06',
      '2027-01-08',
      '2027-01-10',
    ]);
  });
});
