import { chooseOption } from './medicationSteps.js';

/** Opens the form called `label` from Home's Log menu. */
export async function chooseFromLogMenu(phone, label) {
  await phone.press('Log');
  await chooseOption(phone, label);
}

/** Returns the open patient's medication called `name`. */
export async function findMedication(phone, name) {
  const { id } = await phone.select('selectCurrentPatient');
  const medications = await phone.select('selectRecords', id, 'medication');
  return medications.find(medication => medication.name === name);
}

/** Saves `overrides` over the open-ended schedules of a medication, without the screens. */
export async function editSchedules(phone, name, overrides) {
  const medication = await findMedication(phone, name);
  const schedules = medication.schedules
    .filter(({ endDate }) => !endDate)
    .map(schedule => ({ ...schedule, ...overrides }));
  await phone.call('services.medications.updateMedication', {
    medication,
    fields: { name, schedules },
  });
}
