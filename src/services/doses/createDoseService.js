import { Mutex } from 'async-mutex';
import uniq from 'lodash/uniq';
import { getWarningKey } from '../../domain/doses/doseAlerts';
import {
  createUnsavedLog,
  findUnansweredDuplicate,
  getDoseFields,
  listAdministrations,
} from '../../domain/doses/doseLogs';
import { getDoseKey } from '../../domain/doses/doses';
import {
  selectRecord,
  selectRecordsInRange,
  selectSettings,
  selectUser,
} from '../../store/selectors';
import { confirmLog } from './confirmLog';

const entityType = 'doseLog';
const DISMISSED_KEY_LIMIT = 500;
// The server's limit. A warning whose keys do not fit is an alert, as if it were unconfirmed.
const CONFIRMED_KEY_LIMIT = 100;

/** Creates the service that writes dose logs. No write is refused for the medication's state. */
export function createDoseService({
  adapters: { clock },
  store,
  records,
  settings,
}) {
  const mutex = new Mutex();

  /** Lists the stored logs of the timed dose that `dose`, or a log of it, identifies. */
  function listStoredLogs(patientId, dose) {
    const { scheduledDate: date, scheduledTime } = dose;
    return scheduledTime
      ? selectRecordsInRange(
          store.getState(),
          patientId,
          entityType,
          date,
          date,
        ).filter(log => getDoseKey(log) === getDoseKey(dose))
      : [];
  }

  /**
   * Resolves to all fields of a new log of `dose`, or of the edited `doseLog`, or to null if the
   * user refuses. A new or changed `givenAt` goes through `confirmWarnings` (see `confirmLog`).
   * Without that callback nothing is confirmed, so any warning becomes an alert.
   *
   * @param {boolean} [options.isOrderedRepeat] The log repeats a given dose and raises no alert.
   */
  async function prepareLog({
    patientId,
    dose,
    doseLog,
    fields: enteredFields,
    isOrderedRepeat,
    confirmWarnings,
  }) {
    const fields = {
      ...getDoseFields(doseLog ?? dose),
      ...enteredFields,
      ...(isOrderedRepeat && {
        isDuplicateConfirmed: true,
        duplicateOfLogId: listAdministrations(dose.doseLogs).at(-1)?.id,
      }),
    };
    if (!fields.givenAt || fields.givenAt === doseLog?.givenAt) {
      return fields;
    }
    if (!confirmWarnings) {
      return { ...fields, confirmedWarningKeys: [] };
    }
    const keys = await confirmLog({
      store,
      clock,
      patientId,
      doseLog: createUnsavedLog({ ...doseLog, ...fields }),
      knownLogs: dose.doseLogs,
      confirmWarnings,
    });
    return (
      keys && {
        ...fields,
        confirmedWarningKeys: keys.slice(0, CONFIRMED_KEY_LIMIT),
      }
    );
  }

  /**
   * Logs `dose` as given, by default now, or as skipped. Resolves to the log, or to null if the
   * user refuses. Concurrent calls for one timed dose create one log. Other options are those of
   * `prepareLog`.
   */
  async function logDose({ status, fields: enteredFields, ...options }) {
    const { patientId, dose } = options;
    const givenAt = status === 'given' ? clock.getNow() : undefined;
    const earlierLogs = listStoredLogs(patientId, dose);
    const isConcurrentLog = log =>
      log.status === status &&
      log.loggedBy === selectUser(store.getState()).id &&
      !earlierLogs.some(({ id }) => id === log.id);
    const fields = await prepareLog({
      ...options,
      fields: { status, givenAt, ...enteredFields },
    });
    if (!fields) {
      return null;
    }
    return mutex.runExclusive(async () => {
      const id =
        listStoredLogs(patientId, dose).find(isConcurrentLog)?.id ??
        (await records.createRecord({ patientId, entityType, fields }));
      return selectRecord(store.getState(), patientId, entityType, id);
    });
  }

  function updateLog({ doseLog, fields }) {
    return records.updateRecord({ entityType, record: doseLog, fields });
  }

  /**
   * Saves corrected `fields` of `doseLog`. A "given twice" answer is stored on the later log, so
   * it is first copied to any log that the corrected time makes the later one.
   */
  async function correctLog({ doseLog, fields }) {
    const doseLogs = listStoredLogs(doseLog.patientId, doseLog);
    const correctedLogs = doseLogs.map(log =>
      log.id === doseLog.id
        ? { ...log, givenAt: fields.givenAt ?? log.givenAt }
        : log,
    );
    const reopenedLog =
      !findUnansweredDuplicate(doseLogs) &&
      findUnansweredDuplicate(correctedLogs)?.doseLog;
    if (reopenedLog) {
      await updateLog({
        doseLog: reopenedLog,
        fields: { isDuplicateConfirmed: true },
      });
    }
    await updateLog({ doseLog, fields });
  }

  /** Deletes a log, unless it is already deleted. */
  async function removeLog({ patientId, doseLogId }) {
    const state = store.getState();
    const record = selectRecord(state, patientId, entityType, doseLogId);
    if (record) {
      await records.deleteRecord({ entityType, record });
    }
  }

  /** Records the answer to a result of `findUnansweredDuplicate`. It deletes nothing. */
  function answerDuplicate({ doseLog, earlierLog, wasGivenTwice }) {
    // A first "twice" sets only the flag, so that it takes precedence over a concurrent "once".
    const isFirstConfirmation = wasGivenTwice && !doseLog.isDuplicateConfirmed;
    const fields = isFirstConfirmation
      ? { isDuplicateConfirmed: true }
      : {
          duplicateOfLogId: earlierLog.id,
          ...(doseLog.isDuplicateConfirmed && {
            isDuplicateConfirmed: wasGivenTwice,
          }),
        };
    return updateLog({ doseLog, fields });
  }

  /** Clears the answer on `doseLog`, which raises the duplicate alert again. */
  function reopenDuplicate({ doseLog }) {
    const fields = { duplicateOfLogId: null, isDuplicateConfirmed: null };
    return updateLog({ doseLog, fields });
  }

  /** Hides a result of `listDoseAlerts` on this phone only, so that every caregiver sees it. */
  function dismissAlert({ warnings }) {
    const keys = uniq([
      ...selectSettings(store.getState()).dismissedWarningKeys,
      ...warnings.map(getWarningKey),
    ]);
    return settings.updateSettings({
      dismissedWarningKeys: keys.slice(-DISMISSED_KEY_LIMIT),
    });
  }

  return {
    prepareLog,
    logDose,
    correctLog,
    removeLog,
    answerDuplicate,
    reopenDuplicate,
    dismissAlert,
  };
}
