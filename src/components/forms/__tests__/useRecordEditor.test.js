import { screen } from '@testing-library/react-native';
import {
  buildMedication,
  parseLocalTime,
} from '../../../../dev/testing/doseFixtures';
import {
  TEST_NOW,
  advanceTime,
  createTestFamily,
  fill,
  press,
  renderApp,
} from '../../../../dev/testing/renderApp';

const POLL_MILLISECONDS = 5000;

const APPOINTMENT_FORM = {
  entityType: 'appointment',
  fields: {
    title: 'Vincristine',
    type: 'chemo',
    start: parseLocalTime('2027-01-11 09:30'),
    end: parseLocalTime('2027-01-11 11:00'),
  },
  async openForm() {
    await press('Schedule', 'tab');
    await press(/Vincristine/);
    await press('Edit');
  },
  label: 'Notes (optional)',
  fieldName: 'notes',
};
const MEDICATION_FORM = {
  entityType: 'medication',
  fields: buildMedication('Senna'),
  async openForm() {
    await press('Schedule', 'tab');
    await press('Medications', 'radio');
    await press(/Senna/);
    await press(/^Edit/);
  },
  label: 'Instructions (optional)',
  fieldName: 'instructions',
};
const PROVIDER_FORM = {
  entityType: 'provider',
  fields: { name: 'Night line', phone: '555 0100', isOnCall: false },
  async openForm() {
    await press('More', 'tab');
    await press(/^Care Team/);
    await press(/^Night line/);
  },
  label: 'Notes (optional)',
  fieldName: 'notes',
};
const MOOD_FORM = {
  entityType: 'moodEntry',
  fields: { score: 4, at: TEST_NOW },
  async openForm() {
    await press('Track', 'tab');
    await press(/^Edit or delete/);
    await press('Edit');
  },
  label: 'Note (optional)',
  fieldName: 'note',
};

/** Opens the form of a stored record and types "Changed" into one field. */
async function beginEdit({ entityType, fields, openForm, label }) {
  const { api, patientId, ...family } = createTestFamily();
  family.addRecord(entityType, fields);
  const listRecords = () => api.getRecords(patientId, entityType);
  const [{ id }] = listRecords();
  await renderApp({ api, patientId, ...family });
  await openForm();
  await fill(label, 'Changed');
  return { api, target: { patientId, entityType, id }, listRecords };
}

async function beginEditOfDeletedRecord(form) {
  const edit = await beginEdit(form);
  edit.api.deleteRecord(edit.target);
  await advanceTime(POLL_MILLISECONDS);
  return edit;
}

describe.each([APPOINTMENT_FORM, MEDICATION_FORM, PROVIDER_FORM, MOOD_FORM])(
  'the form of a $entityType that another caregiver deleted',
  form => {
    test('reports the deletion', async () => {
      await beginEditOfDeletedRecord(form);

      expect(screen.getByText(/Another caregiver deleted/)).toBeOnTheScreen();
    });

    test('creates the record again with the input', async () => {
      const { listRecords } = await beginEditOfDeletedRecord(form);

      await press(/^Save /);

      expect(listRecords()).toMatchObject([{ [form.fieldName]: 'Changed' }]);
    });
  },
);

test('an ended medication is created again with its past schedule', async () => {
  const fields = buildMedication('Senna', { endDate: '2027-01-05' });
  const { listRecords } = await beginEditOfDeletedRecord({
    ...MEDICATION_FORM,
    fields,
  });

  await press('Save medication');

  expect(listRecords()).toMatchObject([{ schedules: fields.schedules }]);
});

test('the confirmation names the time to which another caregiver moved the appointment', async () => {
  const { api, target } = await beginEdit(APPOINTMENT_FORM);
  const fields = { start: parseLocalTime('2027-01-11 10:15') };
  api.updateRecord({ ...target, fields });
  await advanceTime(POLL_MILLISECONDS);

  await press('Save appointment');

  expect(screen.getByText(/^Appointment saved.*10:15/)).toBeOnTheScreen();
});
