import { Mutex } from 'async-mutex';
import { listAdministrations } from '../../domain/doses/doseLogs';
import { getDoseKey } from '../../domain/doses/doses';
import {
  getRecentRange,
  listDoseWarnings,
} from '../../domain/doses/doseWarnings';
import {
  selectRecord,
  selectRecords,
  selectRecordsInRange,
  selectSettings,
  selectUser,
} from '../../store/selectors';
import { selectLogsGivenAfter } from '../../store/selectors/doseSelectors';

const entityType = 'doseLog';
const DISMISSED_KEY_LIMIT = 100;

/** Creates the service that writes dose logs. No write is refused for the medication's state. */
export function createDoseService({
  adapters: { clock },
  store,
  records,
  settings,
}) {
  const mutex = new Mutex();

  function createLog({ patientId, dose, fields }) {
    const { medicationId, medicationName, doseAmount, doseUnit } = dose;
    const { scheduledDate, scheduledTime, scheduledAt } = dose;
    return records.createRecord({
      patientId,
      entityType,
      fields: {
        medicationId,
        medicationName,
        doseAmount,
        doseUnit,
        ...(scheduledTime && { scheduledDate, scheduledTime, scheduledAt }),
        ...fields,
      },
    });
  }

  function findOwnLog({ patientId, dose, status }) {
    const state = store.getState();
    const date = dose.scheduledDate;
    return selectRecordsInRange(state, patientId, entityType, date, date).find(
      log =>
        getDoseKey(log) === dose.key &&
        log.status === status &&
        log.loggedBy === selectUser(state).id,
    );
  }

  /** Lists the warnings that require confirmation to log `dose` at `givenAt`. */
  function listWarnings({ patientId, dose, givenAt = clock.getNow() }) {
    const state = store.getState();
    const medication = selectRecord(
      state,
      patientId,
      'medication',
      dose.medicationId,
    );
    const { from } = getRecentRange({ dose, medication, givenAt });
    return listDoseWarnings({
      dose,
      givenAt,
      medication,
      medicationHolds: selectRecords(state, patientId, 'medicationHold'),
      doseLogs: selectLogsGivenAfter(state, patientId, from),
    });
  }

  /**
   * Logs `dose` as given or skipped and resolves to the log's id. `fields` may set `givenAt`, the
   * outcome and the note. Without them, a repeated call for a timed dose resolves to the user's
   * existing log.
   */
  function logDose({ patientId, dose, status, fields }) {
    const givenAt = status === 'given' ? clock.getNow() : undefined;
    return mutex.runExclusive(() => {
      const ownLog =
        dose.scheduledTime && !fields
          ? findOwnLog({ patientId, dose, status })
          : undefined;
      return (
        ownLog?.id ??
        createLog({ patientId, dose, fields: { status, givenAt, ...fields } })
      );
    });
  }

  /**
   * Logs a further administration of a given dose and resolves to the log's id. Unless the care
   * team ordered it (`isOrdered`), it raises the duplicate alert.
   */
  function logRepeat({ patientId, dose, isOrdered, fields }) {
    const repeatFields = isOrdered && {
      isDuplicateConfirmed: true,
      duplicateOfLogId: listAdministrations(dose.doseLogs).at(-1)?.id,
    };
    return createLog({
      patientId,
      dose,
      fields: { status: 'given', ...fields, ...repeatFields },
    });
  }

  /** Saves corrected `fields` of `doseLog`. */
  function updateLog({ doseLog, fields }) {
    return records.updateRecord({ entityType, record: doseLog, fields });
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

  /** Hides the result of `listCloseLogPairs` with `key` on this phone. It changes no log. */
  function dismissCloseLogPair(key) {
    const keys = [
      ...selectSettings(store.getState()).dismissedLogPairKeys,
      key,
    ];
    return settings.updateSettings({
      dismissedLogPairKeys: keys.slice(-DISMISSED_KEY_LIMIT),
    });
  }

  return {
    listWarnings,
    logDose,
    logRepeat,
    updateLog,
    removeLog,
    answerDuplicate,
    reopenDuplicate,
    dismissCloseLogPair,
  };
}
