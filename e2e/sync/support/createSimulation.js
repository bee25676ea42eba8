import { randomUUID } from 'node:crypto';
import {
  ENTRIES_REQUEST,
  SYNC_REQUEST,
} from '../../../dev/testing/requestPatterns';
import { addMinutes } from '../../../src/domain/time/dates';
import { StorageError } from '../../../src/services/storage/StorageError';
import { selectIsHistoryLoaded } from '../../../src/store/selectors';

const MINUTES_PER_DAY = 24 * 60;
const MAXIMUM_ALLERGY_COUNT = 40;
const LOSSY_REQUESTS = new RegExp(
  `${ENTRIES_REQUEST.source}|${SYNC_REQUEST.source}`,
);

/**
 * Runs commands on a family's phones and keeps `writes`, the log that the invariants are checked
 * against: `{type, phone, id, value, replacedValue, isSaved}`. Every written value is unique.
 */
export function createSimulation(server, family) {
  const { phones, patientId, createRecord, editRecord, deleteRecord } = family;
  const writes = [];
  const responseLosses = new Map();

  const getPastInstant = dayCount =>
    addMinutes(server.clock.getNow(), -dayCount * MINUTES_PER_DAY);

  async function logWrite(write, save) {
    const loggedWrite = {
      ...write,
      value: `value ${writes.length}`,
      isSaved: false,
    };
    writes.push(loggedWrite);
    try {
      await save(loggedWrite.value);
      loggedWrite.isSaved = true;
    } catch (error) {
      if (!(error instanceof StorageError)) {
        throw error;
      }
    }
  }

  /** Calls `write` with one of the moods that `phone` shows, if it shows any. */
  async function withMood(phone, recordIndex, write) {
    const moods = writes
      .filter(({ type }) => type === 'create')
      .map(({ id }) => phone.getRecord(patientId, 'moodEntry', id))
      .filter(Boolean);
    if (moods.length > 0) {
      await write(moods[recordIndex % moods.length]);
    }
  }

  function setLosingResponses(phone, isLosing) {
    responseLosses.get(phone)?.();
    if (isLosing) {
      responseLosses.set(phone, phone.dropResponses(LOSSY_REQUESTS));
    }
  }

  const commands = {
    create(phone, { ageInDays }) {
      const id = randomUUID();
      return logWrite({ type: 'create', phone, id }, note =>
        createRecord(
          phone,
          'moodEntry',
          { note, at: getPastInstant(ageInDays) },
          id,
        ),
      );
    },
    edit: (phone, { recordIndex }) =>
      withMood(phone, recordIndex, ({ id, note: replacedValue }) =>
        logWrite({ type: 'edit', phone, id, replacedValue }, note =>
          editRecord(phone, 'moodEntry', id, { note }),
        ),
      ),
    move: (phone, { recordIndex, ageInDays }) =>
      withMood(phone, recordIndex, ({ id }) =>
        logWrite({ type: 'move', phone, id }, () =>
          editRecord(phone, 'moodEntry', id, { at: getPastInstant(ageInDays) }),
        ),
      ),
    delete: (phone, { recordIndex }) =>
      withMood(phone, recordIndex, ({ id, note: replacedValue }) =>
        logWrite({ type: 'delete', phone, id, replacedValue }, () =>
          deleteRecord(phone, 'moodEntry', id),
        ),
      ),
    async addAllergy(phone) {
      const { allergies } = phone.getRecord(patientId, 'patient', patientId);
      if (
        writes.filter(({ type }) => type === 'addAllergy').length <
        MAXIMUM_ALLERGY_COUNT
      ) {
        await logWrite({ type: 'addAllergy', phone }, allergy =>
          editRecord(phone, 'patient', patientId, {
            allergies: [...allergies, allergy],
          }),
        );
      }
    },
    sync: phone => phone.syncNow(),
    startSync(phone) {
      phone.syncNow();
    },
    disconnect: (phone, { isEnabled }) => phone.setOnline(!isEnabled),
    loseResponses: (phone, { isEnabled }) =>
      setLosingResponses(phone, isEnabled),
    fillStorage: (phone, { isEnabled }) =>
      phone.adapters.keyValueStorage.setFull(isEnabled),
    skewClock: (phone, { skewInMinutes }) =>
      phone.adapters.clock.setNow(
        addMinutes(server.clock.getNow(), skewInMinutes),
      ),
    // To the server, an unknown identity is a failover. This one loses nothing.
    failOver: () =>
      server.database.sequelize.query(
        'UPDATE database_epoch SET database_identity = NULL',
      ),
    restart: phone => phone.restart(),
    restartInBackground(phone) {
      phone.replaceProcess();
      return phone.services.lifecycle.runBackgroundTask();
    },
    async crashDuringEdit(phone, parameters) {
      await Promise.race([
        phone.terminateAfterSteps(parameters.stepCount),
        commands.edit(phone, parameters).then(phone.syncNow),
      ]);
      await phone.restart();
    },
  };

  return {
    writes,
    runCommand: command =>
      commands[command.name](phones[command.phoneIndex], command),
    async endFaults() {
      for (const phone of phones) {
        setLosingResponses(phone, false);
        phone.adapters.keyValueStorage.setFull(false);
        await phone.setOnline(true);
      }
    },
    isHistoryLoaded: () =>
      phones.every(phone => phone.select(selectIsHistoryLoaded, patientId)),
  };
}
