import uniq from 'lodash/uniq';
import { TIME_ZONE, buildSchedule } from '../../../dev/testing/doseFixtures';
import { createUntimedDose } from '../../../src/domain/doses/asNeededDoses';
import { formatDoseAmount } from '../../../src/domain/format/doseFormats';
import { addDays, addMinutes } from '../../../src/domain/time/dates';
import { toLocalDate } from '../../../src/domain/time/timeZones';
import { selectDoses } from '../../../src/store/selectors/doseSelectors';

export const AS_NEEDED_LIMITS = {
  minimumIntervalMinutes: 360,
  maximumDailyDoseCount: 3,
};

const START_TIME = '2027-01-10T12:00:00.000Z';
// Keeps every log within the week that the alerts cover.
const END_TIME = '2027-01-15T12:00:00.000Z';

/**
 * Gives a family a scheduled and an as-needed medication, and runs commands on its phones.
 * `confirmations` holds each warning that the author of a saved log confirmed, and `edits` each
 * schedule edit as `{amount, replacedAmounts}`. Every edit has a unique amount.
 */
export async function createDoseSimulation(server, family) {
  const { phones, patientId, createRecord, createSharedRecord, editRecord } =
    family;
  const confirmations = [];
  const edits = [];

  function setNow(instant) {
    server.clock.setNow(instant);
    phones.forEach(phone => phone.adapters.clock.setNow(instant));
  }

  const getNow = () => server.clock.getNow();
  const getToday = () => toLocalDate(getNow(), TIME_ZONE);

  setNow(START_TIME);
  const scheduledId = await createSharedRecord('medication', {
    name: 'Mercaptopurine',
    schedules: [buildSchedule({ doseAmount: 100 })],
  });
  const asNeededId = await createSharedRecord('medication', {
    name: 'Oxycodone',
    asNeeded: true,
    schedules: [buildSchedule({ times: [], recurrence: null })],
    ...AS_NEEDED_LIMITS,
  });

  function listScheduledDoses(phone, firstDayOffset, lastDayOffset) {
    const [fromDate, toDate] = [firstDayOffset, lastDayOffset].map(offset =>
      addDays(getToday(), offset),
    );
    return phone
      .select(selectDoses, patientId, fromDate, toDate, getNow())
      .filter(dose => dose.medicationId === scheduledId);
  }

  /** Lists the amount texts of tomorrow's doses, such as "5 mg or 7 mg". */
  function listStatedAmounts(phone) {
    return uniq(listScheduledDoses(phone, 1, 1).map(formatDoseAmount));
  }

  /** Runs `save(confirmWarnings)`, which resolves to the saved log's id, and records what it asked. */
  async function saveWithQuestions(isConfirming, save) {
    const askedWarnings = [];
    const savedId = await save((warnings, unsavedLog) => {
      askedWarnings.push(...warnings.map(warning => ({ warning, unsavedLog })));
      return isConfirming;
    });
    for (const { warning, unsavedLog } of savedId ? askedWarnings : []) {
      const logIds = (warning.doseLogs ?? []).map(({ id }) =>
        id === unsavedLog.id ? savedId : id,
      );
      confirmations.push({ type: warning.type, logIds });
    }
  }

  function logGiven(phone, dose, { isEnabled, minutesAgo }) {
    return saveWithQuestions(isEnabled, async confirmWarnings => {
      const doseLog = await phone.services.doses.logDose({
        patientId,
        dose,
        status: 'given',
        fields: { givenAt: addMinutes(getNow(), -minutesAgo) },
        confirmWarnings,
      });
      return doseLog?.id;
    });
  }

  const pickItem = (items, index) => items[index % items.length];

  const commands = {
    advanceClock(phone, { minuteCount }) {
      setNow([addMinutes(getNow(), minuteCount), END_TIME].sort()[0]);
    },
    disconnect: (phone, { isEnabled }) => phone.setOnline(!isEnabled),
    sync: phone => phone.syncNow(),
    async editSchedule(phone, { times }) {
      const medication = phone.getRecord(patientId, 'medication', scheduledId);
      const doseAmount = 101 + edits.length;
      edits.push({
        amount: `${doseAmount} mg`,
        replacedAmounts: listStatedAmounts(phone).flatMap(text =>
          text.split(' or '),
        ),
      });
      await phone.services.medications.updateMedication({
        medication,
        fields: {
          name: medication.name,
          schedules: [
            buildSchedule({ doseAmount, times, startDate: getToday() }),
          ],
        },
      });
    },
    hold: (phone, { index, minutesAgo }) =>
      createRecord(phone, 'medicationHold', {
        medicationId: pickItem([scheduledId, asNeededId], index),
        startsAt: addMinutes(getNow(), -minutesAgo - 1),
        endsAt: null,
      }),
    async resume(phone) {
      for (const hold of phone.getRecords(patientId, 'medicationHold')) {
        if (!hold.endsAt) {
          await editRecord(phone, 'medicationHold', hold.id, {
            endsAt: getNow(),
          });
        }
      }
    },
    async logScheduled(phone, parameters) {
      const unloggedDoses = listScheduledDoses(phone, 0, 0).filter(
        dose => dose.doseLogs.length === 0,
      );
      if (unloggedDoses.length > 0) {
        await logGiven(
          phone,
          pickItem(unloggedDoses, parameters.index),
          parameters,
        );
      }
    },
    logAsNeeded(phone, parameters) {
      const medication = phone.getRecord(patientId, 'medication', asNeededId);
      const context = { today: getToday(), timeZone: TIME_ZONE };
      return logGiven(
        phone,
        createUntimedDose(medication, context),
        parameters,
      );
    },
    async correctTime(phone, { index, isEnabled, minuteCount }) {
      const doseLog = pickItem(phone.getRecords(patientId, 'doseLog'), index);
      if (!doseLog) {
        return;
      }
      await saveWithQuestions(isEnabled, async confirmWarnings => {
        const fields = await phone.services.doses.prepareLog({
          patientId,
          dose: { doseLogs: [doseLog] },
          doseLog,
          fields: { givenAt: addMinutes(getNow(), -minuteCount) },
          confirmWarnings,
        });
        if (fields) {
          await phone.services.doses.correctLog({ doseLog, fields });
        }
        return fields && doseLog.id;
      });
    },
  };

  return {
    scheduledId,
    asNeededId,
    confirmations,
    edits,
    listStatedAmounts,
    runCommand: command =>
      commands[command.name](phones[command.phoneIndex], command),
  };
}
