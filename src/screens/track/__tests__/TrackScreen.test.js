import { fireEvent, screen } from '@testing-library/react-native';
import { FlatList } from 'react-native';
import {
  TEST_NOW,
  advanceTime,
  createTestFamily,
  fill,
  press,
} from '../../../../dev/testing/renderApp';
import { renderTrackTab } from '../../../../dev/testing/trackTab';
import { addMinutes } from '../../../domain/time/dates';

function createFamilyWithMood() {
  const family = createTestFamily();
  family.addRecord(
    'moodEntry',
    { score: 2, note: 'Tired', at: '2027-01-10T03:30:00.000Z' },
    family.luis,
  );
  return family;
}

async function saveMood(label) {
  await press('Add mood');
  await press(label, 'radio');
  await press('Save mood');
}

test.each([
  ['Mood', 'No moods yet', 'Add mood'],
  ['Side effects', 'No side effects logged', 'Add side effect'],
  ['Blood counts', 'No blood counts yet', 'Add counts'],
])(
  '%s has an empty state with one add button',
  async (segment, title, name) => {
    await renderTrackTab(createTestFamily(), segment);
    expect(screen.getByText(title)).toBeOnTheScreen();
    expect(screen.getAllByRole('button', { name })).toHaveLength(1);
  },
);

test("lists an entry under its day in the patient's zone, with its author", async () => {
  await renderTrackTab(createFamilyWithMood(), 'Mood');
  expect(screen.getByRole('heading', { name: 'Yesterday' })).toBeOnTheScreen();
  expect(screen.getByText('10:30 PM · Luis')).toBeOnTheScreen();
});

test('keeps the segment after a visit to another tab', async () => {
  await renderTrackTab(createTestFamily(), 'Blood counts');
  await press('Reports', 'tab');
  await press('Track', 'tab');
  expect(screen.getByRole('radio', { name: 'Blood counts' })).toBeChecked();
});

test('saves a mood at the current time', async () => {
  const phone = await renderTrackTab(createTestFamily(), 'Mood');
  await saveMood('Good');
  expect(phone.listRecords('moodEntry')).toMatchObject([
    { score: 4, note: null, at: TEST_NOW },
  ]);
});

test('a save triggers the success haptic', async () => {
  const phone = await renderTrackTab(createTestFamily(), 'Mood');
  await saveMood('Good');
  expect(phone.adapters.hapticFeedback.getCalls()).toContainEqual({
    method: 'notifySuccess',
  });
});

test('refuses a mood without a score', async () => {
  await renderTrackTab(createTestFamily(), 'Mood');
  await press('Add mood');
  await press('Save mood');
  expect(screen.getByText('Choose the face that fits best.')).toBeOnTheScreen();
});

test('Undo deletes the entry that was just saved', async () => {
  const phone = await renderTrackTab(createTestFamily(), 'Mood');
  await saveMood('Good');
  await press('Undo');
  expect(phone.listRecords('moodEntry')).toEqual([]);
});

test('an entry saved offline has the pending badge', async () => {
  const family = createTestFamily();
  await renderTrackTab(family, 'Mood');
  family.api.setOnline(false);
  await saveMood('Good');
  expect(screen.getByText('Waiting to send')).toBeOnTheScreen();
});

test('a storage failure keeps the form open with its values', async () => {
  const phone = await renderTrackTab(createTestFamily(), 'Mood');
  phone.adapters.keyValueStorage.setFull(true);
  await saveMood('Good');
  expect(screen.getByRole('radio', { name: 'Good' })).toBeChecked();
  expect(screen.queryByText('Mood saved')).toBeNull();
});

test('an edit changes the entry and keeps its author and time', async () => {
  const family = createFamilyWithMood();
  const phone = await renderTrackTab(family, 'Mood');
  await press(/^Edit or delete/);
  await press('Edit');
  await fill('Note (optional)', 'Tired after the clinic');
  await press('Save mood');
  expect(phone.listRecords('moodEntry')).toMatchObject([
    {
      note: 'Tired after the clinic',
      by: family.luis.id,
      at: '2027-01-10T03:30:00.000Z',
    },
  ]);
});

test('the delete confirmation describes the entry', async () => {
  await renderTrackTab(createFamilyWithMood(), 'Mood');
  await press(/^Edit or delete/);
  await press('Delete');
  expect(screen.getByText(/^Low · Yesterday, 10:30 PM\./)).toBeOnTheScreen();
});

test.each([
  ['Delete', 0],
  ['Cancel', 1],
])('%s in the delete confirmation leaves %s entries', async (answer, count) => {
  const phone = await renderTrackTab(createFamilyWithMood(), 'Mood');
  await press(/^Edit or delete/);
  await press('Delete');
  await press(answer);
  expect(phone.listRecords('moodEntry')).toHaveLength(count);
});

test("shows the server's refusal of an entry above the list", async () => {
  const family = createTestFamily();
  await renderTrackTab(family, 'Mood');
  family.api.failRoute('POST /patients/:patientId/entries', {
    code: 'invalid_input',
    message: 'Check the time.',
  });
  await saveMood('Good');
  expect(screen.getByText(/Check the time\./)).toBeOnTheScreen();
});

describe('with 120 entries', () => {
  const getList = () => screen.UNSAFE_getByType(FlatList);

  beforeEach(async () => {
    const family = createTestFamily();
    for (let index = 0; index < 120; index += 1) {
      const at = addMinutes(TEST_NOW, -index * 24 * 60);
      family.addRecord('moodEntry', { score: 3, at });
    }
    await renderTrackTab(family, 'Mood');
  });

  test('lists the first page of 50', () => {
    expect(getList().props.data).toHaveLength(50);
  });

  test('appends a page at the end of the list', async () => {
    fireEvent(getList(), 'endReached');
    await advanceTime();
    expect(getList().props.data).toHaveLength(100);
  });
});
