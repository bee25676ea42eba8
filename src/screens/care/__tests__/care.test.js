import { screen } from '@testing-library/react-native';
import { buildMedication } from '../../../../dev/testing/doseFixtures';
import {
  advanceTime,
  createTestFamily,
  fill,
  pickValue,
  press,
  renderApp,
} from '../../../../dev/testing/renderApp';

const POLL_MILLISECONDS = 5000;

function createFamilyInHospital() {
  const family = createTestFamily();
  const { id, ...fields } = buildMedication('Dexamethasone', {
    times: ['08:00', '20:00'],
  });
  family.addRecord('medication', fields);
  family.addRecord('hospitalStay', { startsAt: '2027-01-07T15:00:00.000Z' });
  return family;
}

const listStays = family =>
  family.api.getRecords(family.patientId, 'hospitalStay');

test('a saved handover shows in the header', async () => {
  await renderApp(createTestFamily());

  await press('Log');
  await press(/^Handover/);
  await press('Luis', 'radio');
  await press('Save handover');

  expect(
    screen.getByRole('button', {
      name: 'With Luis until 6:00 PM. Open the handover',
    }),
  ).toBeOnTheScreen();
});

test('a handover without a caregiver is refused', async () => {
  await renderApp(createTestFamily());

  await press('Log');
  await press(/^Handover/);
  await press('Save handover');

  expect(screen.getByText('Choose a caregiver.')).toBeOnTheScreen();
});

test('going home from an earlier dose ends the stay at that dose', async () => {
  const family = createFamilyInHospital();
  await renderApp(family);

  await press('In hospital. Open the stay');
  await press(/^The family gives doses again from/);
  await press(/^Yesterday, 8:00 PM/);
  await press('Back home');

  expect(listStays(family)).toMatchObject([
    { endsAt: '2027-01-10T01:00:00.000Z' },
  ]);
});

test('Undo after going home reopens the stay', async () => {
  const family = createFamilyInHospital();
  await renderApp(family);
  await press('In hospital. Open the stay');
  await press('Back home');
  await advanceTime();

  await press('Undo');

  expect(listStays(family)).toMatchObject([{ endsAt: null }]);
});

test('the confirmation of going home names the family’s first dose', async () => {
  await renderApp(createFamilyInHospital());
  await press('In hospital. Open the stay');
  await press(/^The family gives doses again from/);
  await press(/^Tomorrow, 8:00 AM/);

  await press('Back home');

  expect(screen.getByText(/first dose: Tomorrow, 8:00 AM/)).toBeOnTheScreen();
});

test('saving a stay that another caregiver deleted creates it again', async () => {
  const family = createFamilyInHospital();
  await renderApp(family);
  await press('In hospital. Open the stay');
  await press('Edit or delete the stay');
  await fill('Note (optional)', 'Ward 7');
  const [{ id, patientId }] = listStays(family);
  family.api.deleteRecord({ patientId, entityType: 'hospitalStay', id });
  await advanceTime(POLL_MILLISECONDS);

  await press('Save stay');

  expect(listStays(family)).toMatchObject([{ note: 'Ward 7', endsAt: null }]);
});

describe('an ended stay, opened from Activity,', () => {
  async function openEndedStay() {
    const family = createFamilyInHospital();
    await renderApp(family);
    await press('In hospital. Open the stay');
    await press('Back home');
    await advanceTime(POLL_MILLISECONDS);
    await press(/^Activity/);
    await press(/^Back home/);
    return family;
  }

  test('takes a corrected end', async () => {
    const family = await openEndedStay();

    await pickValue(/^Until, date/, '2027-01-09');
    await press('Save stay');

    expect(listStays(family)[0].endsAt).toMatch(/^2027-01-09/);
  });

  test('can be deleted', async () => {
    const family = await openEndedStay();

    await press('Delete stay');
    await press('Delete');

    expect(listStays(family)).toEqual([]);
  });
});
