import { screen } from '@testing-library/react-native';
import { Text as SvgText } from 'react-native-svg';
import {
  TWICE_DAILY,
  buildDoseLog,
  buildMedication,
} from '../../../../dev/testing/doseFixtures';
import {
  TEST_NOW,
  createTestFamily,
  press,
  renderApp,
} from '../../../../dev/testing/renderApp';

const NO_TREND_MESSAGE = 'Add at least two entries to see a trend.';

async function renderReports(entityType, entries = []) {
  const family = createTestFamily();
  entries.forEach(fields => family.addRecord(entityType, fields));
  await renderApp(family);
  await press('Reports', 'tab');
}

const BLOOD_COUNTS = [
  { drawnAt: '2026-11-02', anc: 2.4 },
  { drawnAt: '2026-12-28', anc: 0.82 },
  { drawnAt: '2027-01-04', anc: null, platelets: 40 },
  { drawnAt: '2027-01-08', anc: 0 },
];

test('one entry gives the empty state, with Export PDF', async () => {
  await renderReports('moodEntry', [{ score: 3, at: TEST_NOW }]);
  expect(screen.getByText(NO_TREND_MESSAGE)).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Export PDF' })).toBeOnTheScreen();
});

test("a count's chart has a text alternative", async () => {
  await renderReports('bloodCount', BLOOD_COUNTS);
  expect(
    screen.getByRole('image', { name: /^ANC chart/ }),
  ).toHaveAccessibleName(
    'ANC chart. From 0.82 ×10³/µL on Dec 28, 2026 to 0 ×10³/µL on Jan 8. Lowest 0 ×10³/µL on Jan 8. Highest 0.82 ×10³/µL on Dec 28, 2026',
  );
});

test("a chart's date axis has four labels and no empty one", async () => {
  await renderReports('bloodCount', BLOOD_COUNTS);
  const dateLabels = screen
    .UNSAFE_getAllByType(SvgText)
    .map(label => label.props.children)
    .filter(text => !/^[\d.]+$/.test(text));
  expect(dateLabels).toEqual(['Dec 12', 'Dec 22', 'Dec 31', 'Jan 10']);
});

test('the ANC trend shows the Low ANC chip and limit', async () => {
  await renderReports('bloodCount', BLOOD_COUNTS);
  expect(screen.getByText('Low ANC')).toBeOnTheScreen();
  expect(screen.getByText('Below 0.5 ×10³/µL (500 per µL)')).toBeOnTheScreen();
});

test('90 days include an older count in the value table', async () => {
  await renderReports('bloodCount', BLOOD_COUNTS);
  await press('90 days', 'radio');
  await press('Show values: ANC');
  expect(screen.getByText('2.4 ×10³/µL')).toBeOnTheScreen();
});

test('names the trends that have fewer than two entries', async () => {
  await renderReports('bloodCount', BLOOD_COUNTS);
  expect(
    screen.getByText('WBC, Hemoglobin, Platelets and Mood'),
  ).toBeOnTheScreen();
});

test('two moods of one day make a trend', async () => {
  await renderReports('moodEntry', [
    { score: 2, at: '2027-01-10T12:00:00.000Z' },
    { score: 5, at: TEST_NOW },
  ]);
  expect(
    screen.getByRole('image', {
      name: /^Mood chart. From Low on Jan 10 to Great/,
    }),
  ).toBeOnTheScreen();
});

test('the side effect chart counts each kind', async () => {
  await renderReports(
    'sideEffect',
    ['rash', 'nausea', 'nausea'].map(kind => ({
      kind,
      severity: 1,
      at: TEST_NOW,
    })),
  );
  expect(
    screen.getByRole('image', {
      name: 'Side effects chart. Nausea 2 times, Rash 1 time',
    }),
  ).toBeOnTheScreen();
});

test("counts a medication's doses given, skipped and not logged", async () => {
  const family = createTestFamily();
  const medication = family.addRecord(
    'medication',
    buildMedication('Mercaptopurine', {
      ...TWICE_DAILY,
      startDate: '2027-01-09',
    }),
  );
  family.addRecord('doseLog', buildDoseLog(medication, '2027-01-09 08:00'));
  family.addRecord('doseLog', {
    ...buildDoseLog(medication, '2027-01-09 20:00'),
    status: 'skipped',
    givenAt: null,
  });
  await renderApp(family);
  await press('Reports', 'tab');
  expect(screen.getByText('1 given')).toBeOnTheScreen();
  expect(screen.getByText('1 skipped')).toBeOnTheScreen();
  expect(screen.getByText('1 not logged')).toBeOnTheScreen();
});

describe('with a vomited dose', () => {
  beforeEach(async () => {
    const family = createTestFamily();
    const medication = buildMedication('Senna', { startDate: '2027-01-10' });
    family.addRecord('medication', medication);
    family.addRecord(
      'doseLog',
      buildDoseLog(medication, '2027-01-10 08:00', {
        administrationOutcome: 'vomited',
      }),
    );
    await renderApp(family);
    await press('Reports', 'tab');
  });

  test('the total counts it as vomited and not as given', () => {
    expect(screen.getByText('1 vomited')).toBeOnTheScreen();
    expect(screen.queryByText('1 given')).not.toBeOnTheScreen();
  });

  test("a press on the total opens the medication's history", async () => {
    await press('1 vomited');

    expect(screen.getByText('Given, then vomited')).toBeOnTheScreen();
  });
});
