import { screen } from '@testing-library/react-native';
import {
  TEST_NOW,
  createTestFamily,
  fill,
  press,
} from '../../../../dev/testing/renderApp';
import { renderTrackTab } from '../../../../dev/testing/trackTab';

const BANNER_TITLE = "Fever: follow your care team's instructions";

async function fillNewForm({ family = createTestFamily(), kind, temperature }) {
  const phone = await renderTrackTab(family, 'Side effects');
  await press('Add side effect');
  await press(kind, 'radio');
  await press('Moderate', 'radio');
  await fill('Temperature (optional)', temperature);
  return phone;
}

test('lists a saved side effect with its severity in words', async () => {
  await fillNewForm({ kind: 'Mouth sores', temperature: '' });
  await press('Save side effect');
  expect(screen.getByText('Mouth sores · Moderate')).toBeOnTheScreen();
});

test.each([
  ['Nausea', '38,4'],
  ['Nausea', '100.4'],
  ['Fever', ''],
])('%s with "%s" shows the banner on Track', async (kind, temperature) => {
  await fillNewForm({ kind, temperature });
  await press('Save side effect');
  expect(screen.getByText(BANNER_TITLE)).toBeOnTheScreen();
});

test('"100.3" is saved without a banner', async () => {
  await fillNewForm({ kind: 'Fever', temperature: '100.3' });
  await press('Save side effect');
  expect(screen.getByText('37.9 °C (100.3 °F)')).toBeOnTheScreen();
  expect(screen.queryByText(BANNER_TITLE)).toBeNull();
});

test('"50" is refused with both valid ranges', async () => {
  const phone = await fillNewForm({ kind: 'Fever', temperature: '50' });
  await press('Save side effect');
  expect(
    screen.getByText(
      'Enter a temperature from 34 to 43 °C, or from 93.2 to 109.4 °F.',
    ),
  ).toBeOnTheScreen();
  expect(phone.listRecords('sideEffect')).toEqual([]);
});

test('previews that kind fever below the threshold triggers no alert', async () => {
  await fillNewForm({ kind: 'Fever', temperature: '37.6' });
  expect(
    screen.getByText(/^The fever alert starts at 38.0 °C/),
  ).toBeOnTheScreen();
});

test('a reading at a lowered feverThresholdC shows the banner', async () => {
  const family = createTestFamily({ patientFields: { feverThresholdC: 37.5 } });
  await fillNewForm({ family, kind: 'Fatigue', temperature: '37.6' });
  await press('Save side effect');
  expect(screen.getByText(BANNER_TITLE)).toBeOnTheScreen();
});

test('a fever saved offline shows the pending alert status', async () => {
  const family = createTestFamily();
  await fillNewForm({ family, kind: 'Fever', temperature: '38.4' });
  family.api.setOnline(false);
  await press('Save side effect');
  expect(screen.getByText(/has not left this phone yet/)).toBeOnTheScreen();
});

test('an edit that adds a fever temperature shows the banner', async () => {
  const family = createTestFamily();
  family.addRecord('sideEffect', { kind: 'pain', severity: 1, at: TEST_NOW });
  await renderTrackTab(family, 'Side effects');
  await press(/^Edit or delete/);
  await press('Edit');
  await fill('Temperature (optional)', '39');
  await press('Save side effect');
  expect(screen.getByText(BANNER_TITLE)).toBeOnTheScreen();
});

test('a temperature alone is saved as a reading', async () => {
  const phone = await renderTrackTab(createTestFamily(), 'Side effects');
  await press('Add side effect');
  await fill('Temperature (optional)', '101.3');
  await press('Save side effect');
  expect(phone.listRecords('sideEffect')).toMatchObject([
    { severity: null, temperatureC: 38.5 },
  ]);
});

test('a side effect without a severity is refused', async () => {
  await renderTrackTab(createTestFamily(), 'Side effects');
  await press('Add side effect');
  await press('Nausea', 'radio');
  await fill('Temperature (optional)', '101.3');
  await press('Save side effect');
  expect(screen.getByText('Choose how bad it is.')).toBeOnTheScreen();
});
