import { screen } from '@testing-library/react-native';
import { renderMedicationList } from '../../../../dev/testing/medicationScreens';
import { fill, pickValue, press } from '../../../../dev/testing/renderApp';

const MAXIMUM_TAP_COUNT = 65;

// `query` is typed until the suggestion `name` shows. `steps` follow the unit.
const DISCHARGE_LIST = [
  {
    query: 'dexa',
    name: 'Dexamethasone',
    dose: '3',
    unit: 'mg',
    steps: ['Twice a day'],
  },
  {
    query: 'famo',
    name: 'Famotidine',
    dose: '10',
    unit: 'mg',
    steps: ['Twice a day'],
  },
  {
    query: 'gaba',
    name: 'Gabapentin',
    dose: '100',
    unit: 'mg',
    steps: ['3 times a day'],
  },
  {
    query: 'polyet',
    name: 'Polyethylene',
    dose: '17',
    unit: 'g',
    steps: ['Once a day'],
  },
  {
    query: 'mercap',
    name: 'Mercaptopurine',
    dose: '1',
    unit: 'tablets',
    steps: ['Once a day'],
    time: '20:00',
  },
  {
    query: 'sulfam',
    name: 'Sulfamethoxazole',
    dose: '5',
    unit: 'mL',
    steps: [
      ['Some days', 'radio'],
      ['Saturday', 'checkbox'],
      ['Sunday', 'checkbox'],
      'Twice a day',
    ],
  },
  {
    query: 'onda',
    name: 'Ondansetron',
    dose: '4',
    unit: 'mg',
    steps: [['As needed', 'radio']],
    intervalHours: '8',
  },
  {
    query: 'oxyc',
    name: 'Oxycodone',
    dose: '2.5',
    unit: 'mL',
    steps: [['As needed', 'radio']],
    intervalHours: '6',
  },
];

/** Enters one medication and returns the taps that it took. Typing is not counted. */
async function enterMedication({
  query,
  name,
  dose,
  unit,
  steps,
  time,
  intervalHours,
}) {
  const presses = [/^Unit/, new RegExp(`^${unit}(,|$)`), ...steps];
  await press('Add a medication');
  const nameTapCount = screen.getByLabelText('Name').props.autoFocus ? 0 : 1;
  await fill('Name', query);
  // A pressed suggestion moves the focus to the dose.
  await press(new RegExp(`^${name}`));
  await fill('Dose', dose);
  for (const step of presses) {
    await press(...[step].flat());
  }
  if (time) {
    await pickValue(/^Change /, time);
  }
  if (intervalHours) {
    await fill('Time between doses', intervalHours);
  }
  await press('Save medication');
  // Add, the suggestion and Save; a time takes its chip, the wheel and Done.
  return (
    3 + nameTapCount + presses.length + (time ? 3 : 0) + (intervalHours ? 1 : 0)
  );
}

test(`eight discharge medications take at most ${MAXIMUM_TAP_COUNT} taps`, async () => {
  const { getRecords } = await renderMedicationList();
  let tapCount = 0;
  for (const medication of DISCHARGE_LIST) {
    tapCount += await enterMedication(medication);
  }
  expect(getRecords('medication')).toHaveLength(DISCHARGE_LIST.length);
  expect(tapCount).toBeLessThanOrEqual(MAXIMUM_TAP_COUNT);
}, 180000);
