import { act } from '@testing-library/react-native';
import {
  buildAsNeededMedication,
  buildDoseLog,
  buildMedication,
  parseLocalTime,
} from '../../../../dev/testing/doseFixtures';
import {
  advanceTime,
  createTestFamily,
  press,
  renderApp,
} from '../../../../dev/testing/renderApp';
import { AppText } from '../../../components/common/AppText';

jest.mock('../../../components/common/AppText', () => ({
  AppText: jest.fn(
    jest.requireActual('../../../components/common/AppText').AppText,
  ),
}));

const POLL_MILLISECONDS = 5000;

let family;

/** Lists the distinct texts that render during `action`. */
async function listRenderedTexts(action) {
  AppText.mockClear();
  await action();
  const texts = AppText.mock.calls.map(([{ children }]) => children);
  return [...new Set(texts.filter(text => typeof text === 'string'))]
    .map(text => text.replace(/\s/g, ' '))
    .sort();
}

beforeEach(async () => {
  family = createTestFamily({ now: parseLocalTime('2027-01-10 07:50') });
  const antiemetic = buildAsNeededMedication('Ondansetron');
  const startDate = '2027-01-10';
  [
    buildMedication('Dexamethasone', { startDate }),
    buildMedication('Famotidine', { startDate }),
    buildMedication('Senna', { startDate, times: ['20:00'], doseAmount: 9 }),
    antiemetic,
  ].forEach(medication => family.addRecord('medication', medication));
  family.addRecord('doseLog', buildDoseLog(antiemetic, '2027-01-10 07:00'));
  family.addRecord('bloodCount', { drawnAt: '2027-01-08', anc: 1.1 });
  await renderApp(family);
  await advanceTime(POLL_MILLISECONDS);
});

test('an idle poll renders no text', async () => {
  expect(await listRenderedTexts(() => advanceTime(POLL_MILLISECONDS))).toEqual(
    [],
  );
});

test('a minute tick renders only the parts with a relative time', async () => {
  const texts = await listRenderedTexts(() =>
    act(async () => family.clock.advanceMinutes(1)),
  );

  expect(texts).toEqual([
    '4 mg',
    '51 min ago · 1 in the last 24 h',
    'Due',
    'Given 7:00 AM by Dana',
    'Log',
    'Ondansetron',
  ]);
});

test('Given renders only its group, the progress, the snackbar and the sync state', async () => {
  const texts = await listRenderedTexts(() => press(/^Given: Dexamethasone/));

  expect(texts).toEqual([
    '1 of 3 given',
    '3 mg',
    '8:00 AM',
    'Dexamethasone',
    'Due',
    'Given',
    'Given 7:50 AM by Dana',
    'Given: Dexamethasone 3 mg',
    'Skipped',
    'Today’s doses',
    'Undo',
    'Up to date',
  ]);
});
