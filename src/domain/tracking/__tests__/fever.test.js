import feverCases from '../../../../rule-cases/fever.json';
import { isFever, listActiveFevers } from '../fever';

test.each(feverCases)('$title', feverCase => {
  expect(isFever(feverCase, feverCase.feverThresholdC)).toBe(feverCase.isFever);
});

describe('listActiveFevers', () => {
  const now = '2027-01-10T12:00:00.000Z';
  const lastWeek = '2027-01-03T12:00:00.000Z';
  const pendingCreate = {
    feverReportedAt: null,
    isPending: true,
    revision: 0,
    createdAt: now,
    updatedAt: now,
  };
  const buildFever = fields => ({
    kind: 'fever',
    temperatureC: 38.4,
    at: now,
    feverReportedAt: fields?.at ?? now,
    ...fields,
  });
  const listFevers = (...sideEffects) =>
    listActiveFevers({ sideEffects, feverThresholdC: 38, now });

  test.each([
    ['23 h 59 min after at', { at: '2027-01-09T12:01:00.000Z' }],
    ['that arrived a week after at', { at: lastWeek, feverReportedAt: now }],
    [
      'whose alert has been pending for a week',
      { ...pendingCreate, at: lastWeek, createdAt: lastWeek },
    ],
    [
      'reported under a threshold that was raised since',
      { temperatureC: 37.6 },
    ],
  ])('includes a fever %s', (_title, fields) => {
    expect(listFevers(buildFever(fields))).toHaveLength(1);
  });

  test.each([
    ['24 hours after at', { at: '2027-01-09T12:00:00.000Z' }],
    ['entered a week after at', { ...pendingCreate, at: lastWeek }],
    [
      'from last week that was never reported and has a pending edit',
      { ...pendingCreate, revision: 7, at: lastWeek, createdAt: lastWeek },
    ],
    ['that expired and has a pending edit', { at: lastWeek, isPending: true }],
    [
      'whose pending edit corrects temperatureC to 37.0',
      { temperatureC: 37, isPending: true },
    ],
  ])('excludes a fever %s', (_title, fields) => {
    expect(listFevers(buildFever(fields))).toEqual([]);
  });

  test('keeps a fever after a later reading below the threshold', () => {
    const fever = buildFever({ at: '2027-01-10T08:00:00.000Z' });
    const laterReading = { kind: 'fever', temperatureC: 37, at: now };
    expect(listFevers(fever, laterReading)).toEqual([fever]);
  });

  test('orders fevers by at, descending', () => {
    const earlierFever = buildFever({ at: '2027-01-10T08:00:00.000Z' });
    const laterFever = buildFever();
    expect(listFevers(earlierFever, laterFever)).toEqual([
      laterFever,
      earlierFever,
    ]);
  });
});
