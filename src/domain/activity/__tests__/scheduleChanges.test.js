import { buildSchedule } from '../../../../dev/testing/doseFixtures';
import { splitChangeLine } from '../eventDescriptions';
import { describeScheduleChange, findScheduleAuthor } from '../scheduleChanges';

const TODAY = '2027-01-10';
const TWICE = { times: ['08:00', '20:00'] };
const UNTIL_YESTERDAY = { endDate: '2027-01-09' };
const FROM_TODAY = { startDate: TODAY };
const AS_NEEDED = { times: [], recurrence: null };
const buildCycle = anchorDate => ({
  recurrence: {
    type: 'cycle',
    anchorDate,
    activeDayCount: 5,
    cycleDayCount: 28,
  },
});

test.each([
  [
    'an amount',
    [{}],
    [UNTIL_YESTERDAY, { ...FROM_TODAY, doseAmount: 1.5 }],
    ['Now 1.5 mg, was 3 mg'],
  ],
  [
    'a unit',
    [{}],
    [UNTIL_YESTERDAY, { ...FROM_TODAY, doseUnit: 'mL' }],
    ['Now 3 mL, was 3 mg'],
  ],
  [
    'a time',
    [{}],
    [UNTIL_YESTERDAY, { ...FROM_TODAY, times: ['21:00'] }],
    ['Now 9:00 PM, was 8:00 AM'],
  ],
  [
    'an as-needed amount',
    [AS_NEEDED],
    [
      { ...AS_NEEDED, ...UNTIL_YESTERDAY },
      { ...AS_NEEDED, ...FROM_TODAY, doseAmount: 4 },
    ],
    ['Now 4 mg, was 3 mg'],
  ],
  [
    'the amount of one of two times',
    [TWICE],
    [
      { ...TWICE, ...UNTIL_YESTERDAY },
      FROM_TODAY,
      { ...FROM_TODAY, times: ['20:00'], doseAmount: 2 },
    ],
    ['Every day at 8:00 PM: now 2 mg, was 3 mg'],
  ],
  [
    'a dropped time',
    [TWICE],
    [{ ...TWICE, ...UNTIL_YESTERDAY }, FROM_TODAY],
    [
      'Now 3 mg every day at 8:00 AM, was 3 mg every day at 8:00 AM and 8:00 PM',
    ],
  ],
  [
    'a later taper',
    [{}],
    [
      { endDate: '2027-01-14' },
      { startDate: '2027-01-15', endDate: '2027-01-19', doseAmount: 2 },
    ],
    [
      'Jan 15 to Jan 19: now 2 mg, was 3 mg',
      'From Jan 20: now no doses, was 3 mg every day at 8:00 AM',
    ],
  ],
  [
    'a moved cycle',
    [buildCycle('2027-01-04')],
    [
      { ...buildCycle('2027-01-04'), ...UNTIL_YESTERDAY },
      { ...buildCycle('2027-01-11'), ...FROM_TODAY },
    ],
    ['Now day 1 on Jan 11, was day 1 on Jan 4'],
  ],
  [
    'a corrected start date',
    [{}],
    [{ startDate: '2027-01-04' }],
    ['Jan 1 to Jan 3: now no doses, was 3 mg every day at 8:00 AM'],
  ],
  ['a split into equal schedules', [{}], [UNTIL_YESTERDAY, FROM_TODAY], []],
])('describes %s', (_title, formerOverrides, newOverrides, expectedLines) => {
  const versions = [formerOverrides, newOverrides].map(overrides =>
    overrides.map(buildSchedule),
  );
  expect(
    describeScheduleChange(versions, TODAY, { today: TODAY }).map(line =>
      splitChangeLine(line).join(''),
    ),
  ).toEqual(expectedLines);
});

test('findScheduleAuthor skips a later edit that kept the amount', () => {
  const [original, lowered, moved] = [
    {},
    { doseAmount: 2 },
    { doseAmount: 2, times: ['09:00'] },
  ].map(overrides => ({ schedules: [buildSchedule(overrides)] }));
  const events = [
    { by: 'dana', formerValues: lowered, newValues: moved },
    { by: 'luis', formerValues: original, newValues: lowered },
  ];
  expect(findScheduleAuthor(events, TODAY)).toBe('luis');
});
