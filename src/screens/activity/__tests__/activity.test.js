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

/** Returns a family in which Luis has lowered the 10 AM dose from 50 to 25 mg. */
async function createFamilyWithChange() {
  const family = createTestFamily();
  const { id, ...fields } = buildMedication('Mercaptopurine', {
    doseAmount: 50,
    times: ['10:00'],
    startDate: '2027-01-10',
  });
  const record = family.addRecord('medication', fields);
  const phonePromise = createTestPhone(family, { user: family.luis });
  await advanceTime();
  const { services } = await phonePromise;
  await services.records.updateRecord({
    entityType: 'medication',
    record,
    fields: {
      schedules: [buildSchedule({ ...fields.schedules[0], doseAmount: 25 })],
    },
  });
  await advanceTime();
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
