import {
  TIME_ZONE,
  buildAsNeededMedication,
  buildDoseLog,
  parseLocalTime,
} from '../../../../dev/testing/doseFixtures';
import { listDoseAlerts } from '../doseAlerts';
import { listDoseWarnings } from '../doseWarnings';
import { describeDoseAlert } from '../warningDescriptions';

const opioid = buildAsNeededMedication('Oxycodone');
const doseLogs = [
  ['Dana', '20:00'],
  ['Luis', '20:40'],
  ['Rose', '21:50'],
].map(([loggedBy, time]) =>
  buildDoseLog(opioid, `2027-01-10 ${time}`, { loggedBy }),
);

function describeAlert(fields) {
  const [alert] = listDoseAlerts(
    listDoseWarnings({
      doseLogs,
      medications: [{ ...opioid, ...fields }],
      medicationHolds: [],
      timeZone: TIME_ZONE,
      from: '2027-01-10',
    }),
  );
  const { title, lines } = describeDoseAlert(alert, {
    today: '2027-01-10',
    timeZone: TIME_ZONE,
    uses24HourClock: true,
    getCaregiverName: name => name,
  });
  return [title, ...lines].map(line => line.replaceAll('\u00a0', ' '));
}

test("an alert names every log and the label's limits", () => {
  expect(
    describeAlert({ minimumIntervalMinutes: 360, maximumDailyDoseCount: 1 }),
  ).toEqual([
    'Oxycodone was logged 3 times in 24 hours',
    'Dana gave Oxycodone 4 mg at 20:00.',
    'Luis gave Oxycodone 4 mg at 20:40.',
    'Rose gave Oxycodone 4 mg at 21:50.',
    'The label says at most 1 in 24 hours.',
    'The label says 6 h apart.',
  ]);
});

test('an alert does not attribute the default interval to the label', () => {
  expect(describeAlert().join()).not.toContain('label');
});

test('an alert names the stop that its log followed', () => {
  expect(
    describeAlert({
      minimumIntervalMinutes: 30,
      stoppedAt: parseLocalTime('2027-01-10 21:00'),
    }),
  ).toEqual([
    'Oxycodone was given after it was stopped',
    'Rose gave Oxycodone 4 mg at 21:50.',
    'It was stopped at 21:00.',
  ]);
});
