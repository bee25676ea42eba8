import { fireEvent, screen, within } from '@testing-library/react-native';
import {
  advanceTime,
  createTestFamily,
  fill,
  press,
} from '../../../../dev/testing/renderApp';
import { renderTrackTab } from '../../../../dev/testing/trackTab';

async function openNewForm() {
  const phone = await renderTrackTab(createTestFamily(), 'Blood counts');
  await press('Add counts');
  return phone;
}

async function chooseUnit(label, unitLabel) {
  const group = within(screen.getByLabelText(`${label} unit`));
  fireEvent.press(group.getByRole('radio', { name: unitLabel }));
  await advanceTime(0);
}

test('echoes a typed count in the other unit', async () => {
  await openNewForm();
  await fill('ANC', '0.36');
  expect(screen.getByText('Same as 360 per µL')).toBeOnTheScreen();
});

test('changing the unit keeps the typed number', async () => {
  await openNewForm();
  await fill('ANC', '360');
  await chooseUnit('ANC', 'per µL');
  expect(screen.getByLabelText('ANC')).toHaveDisplayValue('360');
  expect(screen.getByText('Same as 0.36 ×10³/µL')).toBeOnTheScreen();
});

test('previews the calculated ANC', async () => {
  await openNewForm();
  await fill('WBC', '1.2');
  await fill('Neutrophils', '30');
  expect(
    screen.getByText('Calculated: 0.36 ×10³/µL (360 per µL)'),
  ).toBeOnTheScreen();
});

test('labels a saved ANC as calculated and low', async () => {
  await openNewForm();
  await fill('WBC', '1.2');
  await fill('Neutrophils', '30');
  await press('Save counts');
  expect(
    screen.getByText('Neutrophils 30% · ANC calculated'),
  ).toBeOnTheScreen();
  expect(screen.getByText('Low ANC')).toBeOnTheScreen();
});

test('refuses a form without counts', async () => {
  await openNewForm();
  await press('Save counts');
  expect(screen.getByText('Enter at least one count.')).toBeOnTheScreen();
});

test('clears the error for no counts once any count is typed', async () => {
  await openNewForm();
  await press('Save counts');
  await fill('Platelets', '40');
  expect(screen.queryByText('Enter at least one count.')).toBeNull();
});

test('each reading of platelets "40,000" is offered in both units', async () => {
  const phone = await openNewForm();
  await fill('Platelets', '40,000');
  await press('Save counts');
  await press('40 ×10³/µL (40,000 per µL)');
  await press('Save counts');
  expect(phone.listRecords('bloodCount')).toMatchObject([{ platelets: 40 }]);
});

describe('ANC 360 in ×10³/µL', () => {
  async function submitAmbiguousAnc() {
    const phone = await openNewForm();
    await fill('ANC', '360');
    await press('Save counts');
    return phone;
  }

  test.each([
    ['360 per µL, Same as 0.36 ×10³/µL', 0.36],
    ['360 ×10³/µL, Same as 360,000 per µL', 360],
  ])('with the answer "%s" stores %s', async (answer, anc) => {
    const phone = await submitAmbiguousAnc();
    await press(answer);
    expect(phone.listRecords('bloodCount')).toMatchObject([{ anc }]);
  });

  test('is not saved when the unit dialog is dismissed', async () => {
    const phone = await submitAmbiguousAnc();
    fireEvent.press(screen.getAllByRole('button', { name: 'Close' }).at(-1));
    await advanceTime(1200);
    expect(screen.getByLabelText('ANC')).toHaveDisplayValue('360');
    expect(phone.listRecords('bloodCount')).toEqual([]);
  });

  test('makes the chosen unit the default of that field only', async () => {
    await submitAmbiguousAnc();
    await press(/^360 per µL/);
    await press('Add counts');
    const getCheckedUnit = label =>
      within(screen.getByLabelText(`${label} unit`)).getByRole('radio', {
        checked: true,
      });
    expect(getCheckedUnit('ANC')).toHaveTextContent('per µL');
    expect(getCheckedUnit('WBC')).toHaveTextContent('×10³/µL');
  });
});

test('calculates the ANC from the WBC in the unit selected in the dialog', async () => {
  const phone = await openNewForm();
  await fill('WBC', '1200');
  await fill('Neutrophils', '30');
  await press('Save counts');
  await press(/^1,200 per µL/);
  expect(phone.listRecords('bloodCount')).toMatchObject([
    { wbc: 1.2, anc: 0.36 },
  ]);
});

test.each([
  ['Save as entered', 1],
  ['Check the numbers', 0],
])('ANC above WBC with "%s" saves %s records', async (answer, count) => {
  const phone = await openNewForm();
  await fill('WBC', '1.2');
  await fill('ANC', '3.6');
  await press('Save counts');
  await advanceTime();
  await press(answer);
  expect(phone.listRecords('bloodCount')).toHaveLength(count);
});

test('an edit keeps unchanged counts without a unit dialog', async () => {
  const family = createTestFamily();
  const counts = { wbc: 60.125, anc: 70, platelets: 1200 };
  family.addRecord('bloodCount', { drawnAt: '2027-01-08', ...counts });
  const phone = await renderTrackTab(family, 'Blood counts');
  await press(/^Edit or delete/);
  await press('Edit');
  await fill('Hemoglobin', '9.4');
  await press('Save counts');
  expect(phone.listRecords('bloodCount')).toMatchObject([
    { ...counts, hemoglobin: 9.4 },
  ]);
});
