import { createEmail, expect, test } from '../dev/playwright/fixtures.js';
import {
  fillSchedule,
  openMedicationList,
  saveMedication,
} from '../dev/playwright/medicationSteps.js';
import {
  inviteCaregiver,
  openFromMore,
  openPatients,
  pressRow,
  signInByCode,
} from '../dev/playwright/teamScreens.js';

async function addSam(phone) {
  await phone.press('Add a child');
  await phone.fill('Child’s name', 'Sam');
  await phone.pickDate('Date of birth', '2016-03-02');
  await phone.fill('Allergies (optional)', 'penicillin');
  await phone.press('Save');
}

async function removeLuis(ownerPhone) {
  await openFromMore(ownerPhone, 'Care Team');
  await pressRow(ownerPhone, 'Options for Luis');
  await ownerPhone.press('Remove from the team');
  await ownerPhone.press('Remove');
  await ownerPhone.getText('was removed').waitFor();
}

async function editDiagnosis(phone, diagnosis) {
  await openFromMore(phone, 'Edit details');
  await phone.fill('Diagnosis (optional)', diagnosis);
  await phone.press('Save');
  await phone.getText('Details saved').waitFor();
}

const getPatientCard = ({ page }, name) =>
  page.getByRole('button', { name: new RegExp(`^${name}`) });

test('a dose logged by the owner shows on an invited device within 10 s', async ({
  openPhone,
}) => {
  const dana = await openPhone();
  const luis = await openPhone();
  const luisEmail = createEmail('luis');
  await signInByCode(dana, createEmail('dana'), 'Dana');
  await addSam(dana);
  await inviteCaregiver(dana, luisEmail);
  await dana.press('Back');
  await signInByCode(luis, luisEmail, 'Luis');
  await luis.press('Accept the invitation for Sam');
  await luis.openPatient('Sam');
  await openMedicationList(dana);
  await dana.press('Add a medication');
  await dana.fill('Name', 'Dexamethasone');
  await fillSchedule(dana, {
    dose: '3',
    unit: 'mg',
    frequency: 'Daily',
    times: ['10:00'],
  });
  await saveMedication(dana);
  await dana.openTab('Home');

  await pressRow(dana, 'Given: Dexamethasone');

  await expect(luis.getText(/Given 9:\d\d AM by Dana/)).toBeVisible({
    timeout: 10000,
  });
});

test('acceptance check 1: a new patient has an allergy chip and an empty schedule', async ({
  openPhone,
}) => {
  const phone = await openPhone();
  await signInByCode(phone, createEmail('dana'), 'Dana');
  await expect(
    phone.getText('Add your child or accept an invitation.'),
  ).toBeVisible();

  await addSam(phone);

  await expect(phone.getText('Allergy: penicillin')).toBeVisible();
  await expect(phone.getText(/^Sam$/)).toBeVisible();
  await phone.openTab('Schedule');
  await expect(phone.getText('Nothing scheduled yet')).toBeVisible();
});

test('acceptance check 9: a caregiver of one patient accepts an invitation to another', async ({
  openPhone,
  openDemoPhone,
}) => {
  const luis = await openDemoPhone('Luis');
  await openPatients(luis);
  const owner = await openPhone();
  await owner.signIn(createEmail('amina'), 'Amina');
  await owner.createPatient({ name: 'Noor' });
  await owner.openPatient('Noor');

  await inviteCaregiver(owner, ' Luis@Example.com ');
  await luis.press('Accept the invitation for Noor');

  await expect(getPatientCard(luis, 'Noor')).toContainText('Caregiver');
  await expect(getPatientCard(luis, 'Sam')).toBeVisible();
});

test('acceptance check 12: a removed caregiver loses the patient and is refused', async ({
  openDemoPhone,
  demoFamily,
  server,
}) => {
  const dana = await openDemoPhone('Dana');
  const luis = await openDemoPhone('Luis');
  const patientId = demoFamily.patientIds.sam;
  const token = await luis.call('adapters.secureStorage.getToken');
  const readAsLuis = () =>
    fetch(`${server.url}/patients/${patientId}/sync?since=0`, {
      headers: { Authorization: `Bearer ${token}` },
    });
  expect((await readAsLuis()).status).toBe(200);

  await removeLuis(dana);

  expect((await readAsLuis()).status).toBe(403);
  await expect(
    luis.getText('You’re no longer on a child’s team'),
  ).toBeVisible();
  await expect(luis.getText('Sam')).toHaveCount(0);
  const storageKeys = await luis.call('adapters.keyValueStorage.getAllKeys');
  expect(storageKeys.filter(key => key.includes(patientId))).toEqual([]);
});

for (const firstName of ['Dana', 'Luis']) {
  test(`the earlier offline edit shows a conflict when ${firstName} reconnects first`, async ({
    openDemoPhone,
  }) => {
    const dana = await openDemoPhone('Dana');
    const luis = await openDemoPhone('Luis');
    await dana.setOnline(false);
    await luis.setOnline(false);
    await editDiagnosis(dana, 'B-cell ALL');
    await editDiagnosis(luis, 'Pre-B ALL');

    for (const phone of firstName === 'Dana' ? [dana, luis] : [luis, dana]) {
      await phone.setOnline(true);
      await phone.syncNow();
    }

    await dana.restart();
    await expect(dana.getText('Updated by another caregiver.')).toBeVisible();
    await expect(dana.getText(/^Kept, from Luis.*Pre-B ALL$/)).toBeVisible();
    await expect(dana.getText(/^Yours, not kept.*B-cell ALL$/)).toBeVisible();
    await expect(luis.getText('Updated by another caregiver.')).toHaveCount(0);
  });
}
