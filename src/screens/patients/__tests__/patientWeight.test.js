import { screen } from '@testing-library/react-native';
import {
  createTestFamily,
  fill,
  press,
  renderApp,
} from '../../../../dev/testing/renderApp';

beforeEach(async () => {
  const patientFields = { weightKg: 30, weighedOn: '2026-11-02' };
  await renderApp(createTestFamily({ patientFields }));
  await press('More', 'tab');
  await press('Edit details');
});

test('switching the unit converts the stored weight', async () => {
  await press('lb', 'radio');

  expect(screen.getByLabelText('Weight (optional)')).toHaveDisplayValue('66.1');
});

test('a new weight in pounds is saved with today’s date', async () => {
  await press('lb', 'radio');
  await fill('Weight (optional)', '71,7');
  await press('Save');

  expect(
    screen.getByText('32.5 kg (71.7 lb) on Jan 10, 2027'),
  ).toBeOnTheScreen();
});
