import { createAction } from '@reduxjs/toolkit';
import mapValues from 'lodash/mapValues';
import omit from 'lodash/omit';
import { cacheRecovered, patientRemoved } from './sharedActions';

/** Payload: `{patientId, shardsByType: {[entityType]: {[shardName]: shard}}}`. */
export const shardsChanged = createAction('records/shardsChanged');

/**
 * The server's records, as `state[patientId][entityType][shardName][id]`. This is not a slice,
 * because Immer would traverse and freeze every record that it receives.
 */
export function recordsReducer(state = {}, action) {
  if (shardsChanged.match(action)) {
    const { patientId, shardsByType } = action.payload;
    const previous = state[patientId] ?? {};
    const changed = mapValues(shardsByType, (shards, entityType) => ({
      ...previous[entityType],
      ...shards,
    }));
    return { ...state, [patientId]: { ...previous, ...changed } };
  }
  if (cacheRecovered.match(action)) {
    const { patientId, shardsByType } = action.payload;
    return { ...state, [patientId]: shardsByType };
  }
  return patientRemoved.match(action)
    ? omit(state, action.payload.patientId)
    : state;
}
