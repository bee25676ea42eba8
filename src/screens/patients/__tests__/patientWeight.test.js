import { screen } from '@testing-library/react-native';
import {
  createTestFamily,
  fill,
  press,
  renderApp,
} from '../../../../dev/testing/renderApp';

test('a new weight in pounds is saved with today’s date', async () => {
  const patientFields = { weightKg: 30, weighedOn: '2026-11-02' };
  await renderApp(createTestFamily({ patientFields }));
  await press('More', 'tab');
  await press('Edit details');

  await press('lb', 'radio');
  await fill('Weight (optional)', '71,7');
  await press('Save');

  expect(
    screen.getByText('32.5 kg (71.7 lb) on Jan 10, 2027'),
  ).toBeOnTheScreen();
});
