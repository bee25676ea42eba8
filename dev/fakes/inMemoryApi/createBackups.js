import cloneDeep from 'lodash/cloneDeep';
import max from 'lodash/max';
import { v4 as createUuid } from 'uuid';

/** Adds backups and epochs to `tables`, an object of the in-memory database's maps. */
export function createBackups(tables, getRecords) {
  let epoch;

  function startEpoch() {
    const patients = [...tables.patients.values()];
    const memberships = patients.flatMap(({ id }) =>
      getRecords(id, 'membership'),
    );
    epoch = {
      id: createUuid(),
      latestJoinedAt: max(memberships.map(({ joinedAt }) => joinedAt)) ?? null,
      headRevisions: new Map(
        patients.map(({ id, headRevision }) => [id, headRevision]),
      ),
    };
  }

  /** Copies the tables, and returns the function that restores the copy. */
  function createBackup() {
    const copies = cloneDeep(tables);
    return () => {
      for (const [name, table] of Object.entries(tables)) {
        table.clear();
        cloneDeep(copies[name]).forEach((row, key) => table.set(key, row));
      }
      startEpoch();
    };
  }

  startEpoch();
  return { getEpoch: () => epoch, startEpoch, createBackup };
}
