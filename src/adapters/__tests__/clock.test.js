import { AppState } from 'react-native';
import { getTimeZone, uses24HourClock } from 'react-native-localize';
import { createClock } from '../clock';

jest.mock('react-native-localize', () => ({
  getTimeZone: jest.fn(),
  uses24HourClock: jest.fn(),
}));

function enterForeground() {
  const [, emitAppState] = AppState.addEventListener.mock.lastCall;
  emitAppState('active');
}

function recordTicks(clock) {
  const instants = [];
  const unsubscribe = clock.subscribe(() => instants.push(clock.getNow()));
  return { instants, unsubscribe };
}

beforeEach(() => {
  jest.useFakeTimers({ now: Date.parse('2027-01-10T08:00:45.000Z') });
});

test.each([
  ['2027-01-09T08:00:45.000Z', 1440],
  ['2027-01-10T10:00:45.000Z', -120],
])('getOffsetMinutes(%s) is %d', (serverTime, expectedMinutes) => {
  expect(createClock().getOffsetMinutes(serverTime)).toBe(expectedMinutes);
});

test('listeners run at the start of each minute', () => {
  const { instants } = recordTicks(createClock());
  jest.advanceTimersByTime(80000);
  expect(instants).toEqual([
    '2027-01-10T08:01:00.000Z',
    '2027-01-10T08:02:00.000Z',
  ]);
});

test('listeners run when the app returns to the foreground', () => {
  const { instants } = recordTicks(createClock());
  jest.setSystemTime(Date.parse('2027-01-10T11:30:10.000Z'));
  enterForeground();
  expect(instants).toEqual(['2027-01-10T11:30:10.000Z']);
});

test('unsubscribing one listener keeps the others', () => {
  const clock = createClock();
  const [removed, kept] = [recordTicks(clock), recordTicks(clock)];
  removed.unsubscribe();
  jest.advanceTimersByTime(15000);
  expect([removed.instants.length, kept.instants.length]).toEqual([0, 1]);
});

test('no timer remains after the last listener unsubscribes', () => {
  recordTicks(createClock()).unsubscribe();
  expect(jest.getTimerCount()).toBe(0);
});

test('getTimeZone follows a zone change without a restart', () => {
  getTimeZone.mockReturnValue('America/New_York');
  const clock = createClock();
  clock.getTimeZone();
  getTimeZone.mockReturnValue('Europe/Berlin');
  expect(clock.getTimeZone()).toBe('Europe/Berlin');
});

test('uses24HourClock is read again in the foreground', () => {
  uses24HourClock.mockReturnValue(false);
  const clock = createClock();
  uses24HourClock.mockReturnValue(true);
  enterForeground();
  expect(clock.uses24HourClock()).toBe(true);
});
