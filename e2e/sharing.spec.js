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

async function addDexamethasone(phone) {
  await openMedicationList(phone);
  await phone.press('Add a medication');
  await phone.fill('Name', 'Dexamethasone');
  await fillSchedule(phone, {
    dose: '3',
    unit: 'mg',
    frequency: 'Daily',
    times: ['10:00'],
  });
  await saveMedication(phone);
}

/** Returns every key and value of the phone's storage as one string. */
async function dumpStorage(phone) {
  const keys = await phone.call('adapters.keyValueStorage.getAllKeys');
  return JSON.stringify(
    await phone.call('adapters.keyValueStorage.getMany', keys),
  );
}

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
  await addDexamethasone(dana);
  await dana.openTab('Home');

  await pressRow(dana, 'Given: Dexamethasone');

  await expect(luis.getText(/Given 9:\d\d AM by Dana/)).toBeVisible({
    timeout: 10000,
  });
});

test.describe('a new user', () => {
  let phone;

  test.beforeEach(async ({ openPhone }) => {
    phone = await openPhone();
    await signInByCode(phone, createEmail('dana'), 'Dana');
  });

  test('is asked to add a child or accept an invitation', async () => {
    await expect(
      phone.getText('Add your child or accept an invitation.'),
    ).toBeVisible();
  });

  test('sees the name and allergy chip of an added child', async () => {
    await addSam(phone);

    await expect(phone.getText('Allergy: penicillin')).toBeVisible();
    await expect(phone.getText(/^Sam$/)).toBeVisible();
  });

  test('sees an empty schedule for an added child', async () => {
    await addSam(phone);

    await phone.openTab('Schedule');

    await expect(phone.getText('Nothing scheduled yet')).toBeVisible();
  });
});

test('a caregiver of one patient accepts an invitation to another', async ({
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

test.describe('a removed caregiver', () => {
  let dana;
  let luis;

  test.beforeEach(async ({ openDemoPhone }) => {
    dana = await openDemoPhone('Dana');
    luis = await openDemoPhone('Luis');
  });

  test('is told, and no longer sees the patient', async () => {
    await removeLuis(dana);

    await expect(
      luis.getText('You’re no longer on a child’s team'),
    ).toBeVisible();
    await expect(luis.getText('Sam')).toHaveCount(0);
  });

  test('gets 403 for the patient’s records', async ({ demoFamily, server }) => {
    const token = await luis.call('adapters.secureStorage.getToken');
    const url = `${server.url}/patients/${demoFamily.patientIds.sam}/sync?since=0`;

    await removeLuis(dana);

    const response = await fetch(url, {
      headers: { Authorization: `Bearer ${token}` },
    });
    expect(response.status).toBe(403);
  });

  test('keeps none of the patient’s data in storage', async ({
    demoFamily,
  }) => {
    const patientData = [demoFamily.patientIds.sam, 'Sam', 'Mercaptopurine'];
    const findStoredData = async () => {
      const storageDump = await dumpStorage(luis);
      return patientData.filter(text => storageDump.includes(text));
    };
    // Precondition: without it, a change of the storage format would make the test vacuous.
    await expect.poll(findStoredData).toEqual(patientData);

    await removeLuis(dana);

    await expect.poll(findStoredData, { timeout: 10000 }).toEqual([]);
  });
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
