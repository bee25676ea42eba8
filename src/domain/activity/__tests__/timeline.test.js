import {
  TIME_ZONE,
  buildDoseLog,
  buildMedication,
  parseLocalTime,
} from '../../../../dev/testing/doseFixtures';
import {
  getEventKind,
  groupTimelineByDay,
  sortTimelineItems,
  toTimelineItem,
} from '../timeline';

const dexamethasone = buildMedication('Dexamethasone');
const famotidine = buildMedication('Famotidine');

function countRows(medication, overrides) {
  const items = [
    buildDoseLog(dexamethasone, '2027-01-10 08:00', { loggedBy: 'dana' }),
    buildDoseLog(medication, '2027-01-10 08:00', {
      loggedBy: 'dana',
      ...overrides,
    }),
  ].map(log => toTimelineItem('doseLog', log));
  return groupTimelineByDay(sortTimelineItems(items), TIME_ZONE)[0].items
    .length;
}

test('logs that one caregiver gave together share a row', () => {
  expect(countRows(famotidine)).toBe(1);
});

test.each([
  ['by another caregiver', famotidine, { loggedBy: 'luis' }],
  ['that was vomited', famotidine, { administrationOutcome: 'vomited' }],
  [
    'given hours later',
    famotidine,
    { givenAt: parseLocalTime('2027-01-10 11:00') },
  ],
  ['of the same dose', dexamethasone, { id: 'duplicate' }],
])('a log %s has its own row', (_title, medication, overrides) => {
  expect(countRows(medication, overrides)).toBe(2);
});

test('days follow the patient’s time zone', () => {
  const item = toTimelineItem('moodEntry', { at: '2027-01-11T02:00:00.000Z' });
  expect(groupTimelineByDay([item], TIME_ZONE)[0].date).toBe('2027-01-10');
});

test.each([
  ['medication', 'plan'],
  ['doseLog', 'doses'],
  ['bloodCount', 'health'],
  ['weight', null],
])('an event of a %s has the kind %s', (subjectType, expectedKind) => {
  expect(getEventKind({ subjectType })).toBe(expectedKind);
});
