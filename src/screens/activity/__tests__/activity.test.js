import { screen } from '@testing-library/react-native';
import {
  buildMedication,
  buildSchedule,
} from '../../../../dev/testing/doseFixtures';
import { createTestPhone } from '../../../../dev/testing/createTestPhone';
import {
  TEST_NOW,
  advanceTime,
  createTestFamily,
  press,
  renderApp,
} from '../../../../dev/testing/renderApp';

async function updateAsLuis(family, update) {
  const phonePromise = createTestPhone(family, { user: family.luis });
  await advanceTime();
  await (await phonePromise).services.records.updateRecord(update);
  await advanceTime();
}

/** Returns a family in which Luis has lowered the 10 AM dose from 50 to 25 mg. */
async function createFamilyWithChange() {
  const family = createTestFamily();
  const { id, ...fields } = buildMedication('Mercaptopurine', {
    doseAmount: 50,
    times: ['10:00'],
    startDate: '2027-01-10',
  });
  const record = family.addRecord('medication', fields);
  await updateAsLuis(family, {
    entityType: 'medication',
    record,
    fields: {
      schedules: [buildSchedule({ ...fields.schedules[0], doseAmount: 25 })],
    },
  });
  return family;
}

describe('an unseen change', () => {
  test('is named on Home', async () => {
    await renderApp(await createFamilyWithChange());

    expect(screen.getByText('Mercaptopurine is now 25 mg')).toBeOnTheScreen();
  });

  test('marks its dose with the former amount and the author', async () => {
    await renderApp(await createFamilyWithChange());

    expect(screen.getByText('Was 50 mg · Luis, today')).toBeOnTheScreen();
  });

  test('leaves Home once it is marked as seen', async () => {
    await renderApp(await createFamilyWithChange());

    await press(/1 change since you last looked/);
    await press('Mark as seen');
    await press('Back');

    expect(screen.queryByText(/since you last looked|Was 50 mg/)).toBeNull();
  });
});

test('the Health filter lists an entry without the plan changes', async () => {
  const family = await createFamilyWithChange();
  family.addRecord('moodEntry', { score: 4, at: TEST_NOW }, family.luis);
  await renderApp(family);

  await press(/1 change since you last looked/);
  await press('Health', 'radio');

  expect(
    ['Mood: Good', 'Since you last looked'].map(text =>
      Boolean(screen.queryByText(text)),
    ),
  ).toEqual([true, false]);
});

test('a moved appointment’s sheet names its former time and who moved it', async () => {
  const family = createTestFamily();
  const record = family.addRecord('appointment', {
    title: 'Lumbar puncture',
    type: 'chemo',
    start: '2027-01-11T16:00:00.000Z',
    end: '2027-01-11T17:00:00.000Z',
  });
  await updateAsLuis(family, {
    entityType: 'appointment',
    record,
    fields: { start: '2027-01-11T14:30:00.000Z' },
  });
  await renderApp(family);

  await press(/^Lumbar puncture$/);

  expect(
    screen.getByText('Was 11:00 AM · Luis moved it today'),
  ).toBeOnTheScreen();
});
