import { fireEvent, screen, within } from '@testing-library/react-native';
import {
  advanceTime,
  createTestFamily,
  fill,
  press,
} from '../../../../dev/testing/renderApp';
import { renderTrackTab } from '../../../../dev/testing/trackTab';

const ANC_LABEL = 'Neutrophils as a count (ANC)';
const PERCENTAGE_LABEL = 'Neutrophils as a percentage';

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
  await fill(ANC_LABEL, '0.36');
  expect(screen.getByText('Same as 360 per µL')).toBeOnTheScreen();
});

test('changing the unit keeps the typed number', async () => {
  await openNewForm();
  await fill(ANC_LABEL, '360');
  await chooseUnit('ANC', 'per µL');
  expect(screen.getByLabelText(ANC_LABEL)).toHaveDisplayValue('360');
  expect(screen.getByText('Same as 0.36 ×10³/µL')).toBeOnTheScreen();
});

test('previews the calculated ANC', async () => {
  await openNewForm();
  await fill('WBC', '1.2');
  await fill(PERCENTAGE_LABEL, '30');
  expect(
    screen.getByText('Calculated: 0.36 ×10³/µL (360 per µL)'),
  ).toBeOnTheScreen();
});

test('labels a saved ANC as calculated and low', async () => {
  await openNewForm();
  await fill('WBC', '1.2');
  await fill(PERCENTAGE_LABEL, '30');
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
    await fill(ANC_LABEL, '360');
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
    expect(screen.getByLabelText(ANC_LABEL)).toHaveDisplayValue('360');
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
  await fill(PERCENTAGE_LABEL, '30');
  await press('Save counts');
  await press(/^1,200 per µL/);
  await press(/^A percentage/);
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
  await fill(ANC_LABEL, '3.6');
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

describe('a neutrophil percentage that could be the absolute count', () => {
  async function submitSheet(unitLabel, wbc, neutrophils) {
    const phone = await openNewForm();
    await chooseUnit('WBC', unitLabel);
    await fill('WBC', wbc);
    await fill(PERCENTAGE_LABEL, neutrophils);
    await press('Save counts');
    return phone;
  }

  test.each([
    [
      'A count: 1.8 ×10³/µL, ANC 1.8 ×10³/µL (1,800 per µL)',
      { anc: 1.8, neutrophilPct: null },
    ],
    [
      'A percentage: 1.8%, ANC 0.061 ×10³/µL (61 per µL)',
      { anc: 0.061, neutrophilPct: 1.8 },
    ],
  ])('with the answer "%s" stores %j', async (answer, expected) => {
    const phone = await submitSheet('×10³/µL', '3.4', '1.8');
    await press(answer);
    expect(phone.listRecords('bloodCount')).toMatchObject([expected]);
  });

  test('stores 80 per µL beside a WBC of 900 per µL as a low ANC', async () => {
    const phone = await submitSheet('per µL', '900', '80');
    await press(/^900 per µL/);
    await press(/^A count/);
    expect(phone.listRecords('bloodCount')).toMatchObject([
      { wbc: 0.9, anc: 0.08 },
    ]);
  });
});

test('an ANC ten times the calculated one requires confirmation', async () => {
  await openNewForm();
  await fill('WBC', '0.9');
  await fill(PERCENTAGE_LABEL, '10');
  await fill(ANC_LABEL, '0.9');
  await press('Save counts');
  expect(screen.getByText(/From WBC and 10%: 0.09 ×10³\/µL/)).toBeOnTheScreen();
});

test('a bound entered with the toggle is listed as a low bound', async () => {
  await openNewForm();
  await press('ANC is less than this number', 'checkbox');
  await fill(ANC_LABEL, '0.5');
  await press('Save counts');
  expect(screen.getByLabelText('ANC <0.5 ×10³/µL, low')).toBeOnTheScreen();
});

test.each([
  ['WBC', '<0,1', { wbc: 0.1, isWbcBound: true }],
  ['Platelets', '< 5', { platelets: 5, isPlateletsBound: true }],
])('stores %s %j as a bound', async (label, text, expected) => {
  const phone = await openNewForm();
  await fill(label, text);
  await press('Save counts');
  expect(phone.listRecords('bloodCount')).toMatchObject([expected]);
});

test('stores platelets "142 000" per µL as 142', async () => {
  const phone = await openNewForm();
  await chooseUnit('Platelets', 'per µL');
  await fill('Platelets', '142 000');
  await press('Save counts');
  expect(phone.listRecords('bloodCount')).toMatchObject([{ platelets: 142 }]);
});
