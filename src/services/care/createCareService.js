import max from 'lodash/max';
import { UserFacingError } from '../../domain/errors';
import { listOpenStays } from '../../domain/team/hospitalStays';
import { selectRecord, selectRecords } from '../../store/selectors';

/** Creates the service for handovers and hospital stays. Each method resolves once saved locally. */
export function createCareService({ adapters: { clock }, store, records }) {
  const listStays = patientId =>
    selectRecords(store.getState(), patientId, 'hospitalStay');

  function setEnd(entityType, record, endsAt) {
    const fields = { endsAt: endsAt && max([record.startsAt, endsAt]) };
    return records.updateRecord({ entityType, record, fields });
  }

  /** Starts a handover now from `{caregiverId, endsAt, note}`. It replaces any earlier one. */
  function startHandover({ patientId, fields }) {
    return records.createRecord({
      patientId,
      entityType: 'handover',
      fields: { ...fields, startsAt: clock.getNow() },
    });
  }

  /** Ends `handover` now. */
  function endHandover(handover) {
    return setEnd('handover', handover, clock.getNow());
  }

  /**
   * Starts a stay from `{startsAt, note}`, or saves them over `stay`. An earlier stay that ends after
   * `startsAt` is shortened, because it would otherwise end the open one.
   */
  async function saveStay({ patientId, stay, fields }) {
    const stays = listStays(patientId);
    if (stay && !listOpenStays(stays).some(({ id }) => id === stay.id)) {
      throw new UserFacingError('Another caregiver has ended this stay.');
    }
    for (const earlierStay of stays.filter(
      ({ endsAt }) => endsAt > fields.startsAt,
    )) {
      await setEnd('hospitalStay', earlierStay, fields.startsAt);
    }
    const entityType = 'hospitalStay';
    await (stay
      ? records.updateRecord({ entityType, record: stay, fields })
      : records.createRecord({
          patientId,
          entityType,
          fields: { ...fields, endsAt: null },
        }));
  }

  /** Ends the current admission at `endsAt` and resolves to the ids that `reopenStays` takes. */
  async function endStay({ patientId, endsAt }) {
    const stays = listOpenStays(listStays(patientId));
    for (const stay of stays) {
      await setEnd('hospitalStay', stay, endsAt);
    }
    return stays.map(({ id }) => id);
  }

  /** Reverts `endStay`. */
  async function reopenStays({ patientId, stayIds }) {
    for (const id of stayIds) {
      const stay = selectRecord(
        store.getState(),
        patientId,
        'hospitalStay',
        id,
      );
      if (stay) {
        await setEnd('hospitalStay', stay, null);
      }
    }
  }

  /** Deletes the current admission, so that its unlogged doses await a log again. */
  async function deleteStay(patientId) {
    for (const record of listOpenStays(listStays(patientId))) {
      await records.deleteRecord({ entityType: 'hospitalStay', record });
    }
  }

  return {
    startHandover,
    endHandover,
    saveStay,
    endStay,
    reopenStays,
    deleteStay,
  };
}
