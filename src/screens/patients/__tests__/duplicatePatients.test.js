import { screen } from '@testing-library/react-native';
import {
  createTestFamily,
  fill,
  press,
  renderApp,
} from '../../../../dev/testing/renderApp';
import { selectPatients } from '../../../store/selectors';

let family;

/** Opens Patients as Luis, who has his own Sam besides Dana's. */
async function openPatients() {
  family = createTestFamily();
  family.api.addPatient({
    ownerId: family.luis.id,
    name: 'Sam',
    dateOfBirth: '2016-03-02',
    allergies: [],
    timeZone: 'America/New_York',
  });
  const phone = await renderApp(family, { user: family.luis });
  await press(/Switch child/i);
  await press(/^All patients/);
  return phone;
}

async function deleteSpare() {
  await press('Delete the copy with Luis');
  await fill('Type Sam to confirm', 'sam');
  await press('Delete for everyone');
}

test('Patients says that a child is listed twice', async () => {
  await openPatients();

  expect(screen.getByText('Sam is here more than once')).toBeOnTheScreen();
});

test('each card names its caregivers', async () => {
  await openPatients();

  expect(
    screen.getByRole('button', { name: /^Sam, .*With Dana and Luis/ }),
  ).toBeOnTheScreen();
});

test('deleting the spare keeps the shared child', async () => {
  const { store } = await openPatients();

  await deleteSpare();

  expect(selectPatients(store.getState())).toMatchObject([
    { id: family.patientId },
  ]);
});

test('deleting the spare returns to Patients', async () => {
  await openPatients();

  await deleteSpare();

  expect(screen.getByRole('button', { name: /^Sam, / })).toBeOnTheScreen();
});
