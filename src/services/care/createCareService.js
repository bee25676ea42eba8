import difference from 'lodash/difference';
import isMatch from 'lodash/isMatch';
import max from 'lodash/max';
import pick from 'lodash/pick';
import { findAdmission, listOpenStays } from '../../domain/team/hospitalStays';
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

  /** Ends the earlier stays by `startsAt`. One that ended later would also end the stay `stayId`. */
  async function shortenEarlierStays({ patientId, stayId, startsAt }) {
    const stays = listStays(patientId);
    const ownStays = findAdmission(stays, stayId)?.stays ?? [];
    for (const stay of difference(stays, ownStays)) {
      if (stay.startsAt <= startsAt && startsAt < stay.endsAt) {
        await setEnd('hospitalStay', stay, startsAt);
      }
    }
  }

  /** Creates a stay from `{startsAt, endsAt?, note}`. */
  async function createStay({ patientId, id, fields }) {
    await shortenEarlierStays({ patientId, startsAt: fields.startsAt });
    await records.createRecord({
      patientId,
      entityType: 'hospitalStay',
      id,
      fields: { endsAt: null, ...fields },
    });
  }

  /** Saves `{startsAt, endsAt?, note}` over `record`, and a new period over its whole admission. */
  async function updateStay({ record, fields }) {
    const entityType = 'hospitalStay';
    const { patientId, id: stayId } = record;
    const admission = findAdmission(listStays(patientId), stayId);
    const period = pick({ ...admission, ...fields }, ['startsAt', 'endsAt']);
    await shortenEarlierStays({ patientId, stayId, startsAt: period.startsAt });
    await records.updateRecord({ entityType, record, fields });
    if (!isMatch(admission, period)) {
      for (const stay of admission.stays.filter(({ id }) => id !== stayId)) {
        await records.updateRecord({
          entityType,
          record: stay,
          fields: period,
        });
      }
    }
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

  /** Deletes the whole admission of `record`, so that its unlogged doses await a log again. */
  async function deleteStay({ record }) {
    const admission = findAdmission(listStays(record.patientId), record.id);
    for (const stay of admission?.stays ?? []) {
      await records.deleteRecord({ entityType: 'hospitalStay', record: stay });
    }
  }

  return {
    startHandover,
    endHandover,
    createStay,
    updateStay,
    endStay,
    reopenStays,
    deleteStay,
  };
}
