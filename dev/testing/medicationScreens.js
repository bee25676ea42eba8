import { createTestFamily, press, renderApp } from './renderApp';

/**
 * Renders the app on the medication list, with `records` (`{entityType: [fields]}`) on the server.
 * `getRecords(entityType)` reads the server's records.
 */
export async function renderMedicationList(records = {}) {
  const family = createTestFamily();
  Object.entries(records).forEach(([entityType, fieldsList]) =>
    fieldsList.forEach(fields => family.addRecord(entityType, fields)),
  );
  const phone = await renderApp(family);
  await press('Schedule', 'tab');
  await press('Medications', 'radio');
  const getRecords = entityType =>
    family.api.getRecords(family.patientId, entityType);
  return { ...family, ...phone, getRecords };
}

/** Like `renderMedicationList`, on the detail of `medication`. */
export async function renderMedicationDetail(medication, records) {
  const context = await renderMedicationList({
    medication: [medication],
    ...records,
  });
  await press(new RegExp(medication.name));
  return context;
}
