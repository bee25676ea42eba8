import { screen } from '@testing-library/react-native';
import {
  createTestFamily,
  fill,
  press,
  renderApp,
} from '../../../../dev/testing/renderApp';
import { renderTrackTab } from '../../../../dev/testing/trackTab';
import { FEVER_MESSAGE } from '../../../domain/tracking/fever';

async function logTemperature(text) {
  const phone = await renderApp(createTestFamily());
  await press('Log');
  await press(/^Temperature/);
  await fill('Temperature', text);
  await press('Save temperature');
  return phone;
}

async function editReading(fields, changeReading, patientFields) {
  const family = createTestFamily({ patientFields });
  family.addRecord('sideEffect', { kind: 'fever', severity: null, ...fields });
  await renderTrackTab(family, 'Side effects');
  family.api.setOnline(false);
  await press(/^Edit or delete/);
  await press('Edit');
  await changeReading();
  await press('Save temperature');
}

test('101.3 shows the fever banner', async () => {
  await logTemperature('101.3');
  expect(screen.getByText(FEVER_MESSAGE)).toBeOnTheScreen();
});

test('a reading below the threshold is listed as a temperature', async () => {
  await logTemperature('37,2');
  await press('Track', 'tab');
  await press('Side effects', 'radio');
  expect(
    screen.getByRole('button', { name: /^Edit or delete: Temperature · / }),
  ).toBeOnTheScreen();
});

test('a blank is refused', async () => {
  await logTemperature(' ');
  expect(screen.getByText('Enter the temperature.')).toBeOnTheScreen();
});

test('editing an old reading after the threshold was lowered shows no banner', async () => {
  await editReading(
    { temperatureC: 37.6, note: 'Warm', at: '2027-01-03T12:00:00.000Z' },
    () => fill('Note (optional)', 'Warm after a bath'),
    { feverThresholdC: 37.5 },
  );
  expect(screen.queryByText(FEVER_MESSAGE)).toBeNull();
});

test('an unsent upward correction shows the pending status', async () => {
  const at = '2027-01-10T12:00:00.000Z';
  await editReading({ temperatureC: 38.1, at, feverReportedAt: at }, () =>
    fill('Temperature', '40.1'),
  );
  expect(screen.getByText(/^Your change has not left/)).toBeOnTheScreen();
});
