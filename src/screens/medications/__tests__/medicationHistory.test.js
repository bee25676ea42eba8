import { screen } from '@testing-library/react-native';
import {
  buildDoseLog,
  buildMedication,
  parseLocalTime,
} from '../../../../dev/testing/doseFixtures';
import { renderMedicationDetail } from '../../../../dev/testing/medicationScreens';
import { press } from '../../../../dev/testing/renderApp';

const SENNA = buildMedication('Senna', { startDate: '2027-01-07' });

test('a day of the grid speaks its date and result', async () => {
  await renderMedicationDetail(SENNA, {
    doseLog: [
      buildDoseLog(SENNA, '2027-01-08 08:00', {
        administrationOutcome: 'vomited',
      }),
    ],
  });

  expect(
    screen.getByRole('button', { name: '8 January, Friday. Vomited' }),
  ).toBeOnTheScreen();
});

test('a day opens its doses with their caregiver', async () => {
  await renderMedicationDetail(SENNA, {
    doseLog: [buildDoseLog(SENNA, '2027-01-09 08:00')],
  });

  await press(/^9 January/);

  expect(screen.getByText('Given 8:00 AM by Dana')).toBeOnTheScreen();
});

test('a past hold is listed with its length and reason', async () => {
  await renderMedicationDetail(SENNA, {
    medicationHold: [
      {
        medicationId: SENNA.id,
        startsAt: parseLocalTime('2027-01-07 00:00'),
        endsAt: parseLocalTime('2027-01-10 00:00'),
        note: 'Low counts',
      },
    ],
  });

  expect(screen.getByText('On hold for 3 days')).toBeOnTheScreen();
  expect(screen.getByText('“Low counts”')).toBeOnTheScreen();
});

test('Earlier weeks shows the four weeks before', async () => {
  const medication = buildMedication('Ondansetron', {
    startDate: '2026-11-01',
    times: [],
    recurrence: null,
  });
  await renderMedicationDetail(medication, {
    doseLog: [buildDoseLog(medication, '2026-12-01 10:00')],
  });

  await press('Earlier weeks');

  expect(
    screen.getByRole('button', { name: '1 December, Tuesday. Given' }),
  ).toBeOnTheScreen();
});
