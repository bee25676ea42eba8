import { buildMedication, buildSchedule, parseLocalTime } from './doseFixtures';

/**
 * Stores Methotrexate, of which Dana entered 5 mg daily at 20:00 and then Luis, whose version is
 * stored, 7.5 mg at 19:00. `changes` apply to both schedules, and `storedChanges` to Luis's.
 */
export function addTwoVersionMedication(
  { api, patientId, addRecord, dana, luis },
  changes,
  storedChanges,
) {
  const original = buildSchedule({ doseAmount: 7.5, times: ['20:00'] });
  const buildVersion = (revision, by, time, edit) => ({
    revision,
    by,
    at: parseLocalTime(`2027-01-09 ${time}`),
    schedules: [{ ...original, ...edit, ...changes }],
    replacedSchedules: [original],
  });
  const scheduleVersions = [
    buildVersion(1, dana.id, '10:00', { doseAmount: 5 }),
    buildVersion(2, luis.id, '11:00', { times: ['19:00'], ...storedChanges }),
  ];
  const { id } = addRecord(
    'medication',
    buildMedication('Methotrexate', scheduleVersions[1].schedules[0]),
  );
  const writers = scheduleVersions.map(({ revision, by, at }) => ({
    revision,
    userId: by,
    updatedAt: at,
  }));
  api.updateRecord({
    patientId,
    id,
    fields: { scheduleVersions },
    fieldVersions: { creation: writers[1], scheduleVersions: writers },
  });
}
