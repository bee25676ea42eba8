import {
  TIME_ZONE,
  parseLocalTime,
} from '../../../../dev/testing/doseFixtures';
import { planRepeats, suggestAppointments } from '../appointments';

const VISIT = {
  id: 'visit',
  title: 'Clinic visit',
  type: 'clinic',
  location: 'Clinic 4B',
  start: parseLocalTime('2027-03-01 09:30'),
  end: parseLocalTime('2027-03-01 11:00'),
};

function planVisits(options) {
  return planRepeats(VISIT, {
    weekCount: 1,
    repeatCount: 2,
    appointments: [VISIT],
    timeZone: TIME_ZONE,
    today: '2027-02-20',
    ...options,
  });
}

const listStarts = options => planVisits(options).map(({ start }) => start);

describe('planRepeats', () => {
  test('keeps the local time across a clock change', () => {
    expect(listStarts()).toEqual([
      '2027-03-08T14:30:00.000Z',
      '2027-03-15T13:30:00.000Z',
    ]);
  });

  test('copies the details and the duration, but not the id', () => {
    expect(planVisits({ weekCount: 12, repeatCount: 1 })).toEqual([
      {
        title: 'Clinic visit',
        type: 'clinic',
        location: 'Clinic 4B',
        start: parseLocalTime('2027-05-24 09:30'),
        end: parseLocalTime('2027-05-24 11:00'),
      },
    ]);
  });

  test('continues a past appointment from today', () => {
    expect(listStarts({ today: '2027-03-22', repeatCount: 1 })).toEqual([
      parseLocalTime('2027-03-22 09:30'),
    ]);
  });

  test('omits a copy that already exists', () => {
    const copy = { ...VISIT, start: parseLocalTime('2027-03-08 09:30') };

    expect(listStarts({ appointments: [VISIT, copy] })).toEqual([
      parseLocalTime('2027-03-15 09:30'),
    ]);
  });
});

describe('suggestAppointments', () => {
  const scan = { title: 'MRI' };
  const appointments = [VISIT, scan, { title: 'clinic visit ' }];

  test('offers the newest appointment of each title', () => {
    expect(suggestAppointments(appointments, '')).toEqual([VISIT, scan]);
  });

  test('ignores letter case and outer spaces in the query', () => {
    expect(suggestAppointments(appointments, ' mr')).toEqual([scan]);
  });
});
