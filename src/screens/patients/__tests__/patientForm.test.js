import { fireEvent, screen } from '@testing-library/react-native';
import { Platform } from 'react-native';
import { buildMedication } from '../../../../dev/testing/doseFixtures';
import {
  advanceTime,
  createTestFamily,
  fill,
  press,
  renderApp,
} from '../../../../dev/testing/renderApp';
import { selectCurrentPatient, selectPatients } from '../../../store/selectors';

let family;

beforeEach(() => {
  family = createTestFamily({ patientFields: { allergies: ['penicillin'] } });
});

const getStoredSam = () =>
  family.api.getRecords(family.patientId, 'patient')[0];

describe('adding a patient', () => {
  async function fillNewPatient(adapters) {
    const user = family.api.addUser({
      email: 'priya@example.com',
      displayName: 'Priya',
    });
    const phone = await renderApp(family, { user, adapters });
    await press('Add a child');
    await fill('Child’s name', 'Noor');
    await press(/^Date of birth/);
    fireEvent.changeText(screen.getByDisplayValue('2027-01-10'), '2020-05-04');
    await advanceTime();
    if (Platform.OS === 'ios') {
      await press('Done');
    }
    return phone;
  }

  test('saves an allergy that was typed and not added', async () => {
    const { store } = await fillNewPatient();
    await fill('Allergies (optional)', 'latex');
    await press('Save');
    expect(selectCurrentPatient(store.getState())).toMatchObject({
      name: 'Noor',
      dateOfBirth: '2020-05-04',
      allergies: ['latex'],
      timeZone: 'America/New_York',
    });
  });

  test('saves a time zone that was found by a city', async () => {
    const { store } = await fillNewPatient();
    await press('Time zone: New York time');
    await fill('City, country or zone', 'Seattle');
    await press(/^Los Angeles time/, 'radio');
    await press('Save');
    expect(selectCurrentPatient(store.getState()).timeZone).toBe(
      'America/Los_Angeles',
    );
  });

  test('opens the dashboard', async () => {
    await fillNewPatient();
    await press('Save');
    expect(screen.getByRole('tab', { name: 'Home' })).toBeOnTheScreen();
  });

  test('keeps an edit made between a lost response and the retry', async () => {
    let isResponseLost = true;
    const { store } = await fillNewPatient({
      httpAdapter: async config => {
        const response = await family.api.httpAdapter(config);
        if (isResponseLost && config.method === 'post') {
          throw new Error('The response was lost.');
        }
        return response;
      },
    });
    await press('Save');
    isResponseLost = false;
    await fill('Allergies (optional)', 'latex');
    await press('Save');
    expect(selectPatients(store.getState())).toMatchObject([
      { name: 'Noor', allergies: ['latex'] },
    ]);
  });
});

describe('editing a patient', () => {
  async function openForm() {
    await renderApp(family);
    await press('More', 'tab');
    await press('Edit details');
  }

  async function saveChicagoTime() {
    family.addRecord(
      'medication',
      buildMedication('Mercaptopurine', { times: ['20:00'] }),
    );
    await openForm();
    await press(/^Time zone/);
    await fill('City, country or zone', 'chicago');
    await press(/^Chicago time/, 'radio');
    await press('Save');
  }

  test('adds and removes allergies', async () => {
    await openForm();
    await fill('Allergies (optional)', 'latex');
    await press('Add allergy');
    await press('Remove penicillin');
    await press('Save');
    expect(getStoredSam().allergies).toEqual(['latex']);
  });

  test('keeps an allergy that another caregiver added while the form was open', async () => {
    await openForm();
    const { patientId } = family;
    family.api.updateRecord({
      patientId,
      id: patientId,
      fields: { allergies: ['penicillin', 'sulfa'] },
    });
    await advanceTime(6000);
    await fill('Diagnosis (optional)', 'Leukemia (ALL)');
    await press('Save');
    expect(getStoredSam()).toMatchObject({
      diagnosis: 'Leukemia (ALL)',
      allergies: ['penicillin', 'sulfa'],
    });
  });

  test('lowers feverThresholdC', async () => {
    await openForm();
    await press(/^Fever alert from/);
    await press(/37\.8 °C/);
    await press('Save');
    expect(getStoredSam().feverThresholdC).toBe(37.8);
  });

  test('previews the next dose in a new time zone', async () => {
    await saveChicagoTime();
    expect(screen.getByText('1 h later')).toBeOnTheScreen();
  });

  test('saves a new time zone after confirmation', async () => {
    await saveChicagoTime();
    await press('Change time zone');
    expect(getStoredSam().timeZone).toBe('America/Chicago');
  });

  test('saves nothing when the time zone preview is cancelled', async () => {
    await saveChicagoTime();
    await press('Keep editing');
    expect(getStoredSam().timeZone).toBe('America/New_York');
    expect(
      screen.getByRole('button', { name: 'Time zone: Chicago time' }),
    ).toBeOnTheScreen();
  });
});
