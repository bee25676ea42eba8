import isNil from 'lodash/isNil';
import { selectLatestRecords } from '.';

const SEARCHED_RECORD_COUNT = 100;

/** Selects the newest blood count that has an ANC. A later set without one does not replace it. */
export function selectLatestAncCount(state, patientId) {
  return selectLatestRecords(
    state,
    patientId,
    'bloodCount',
    SEARCHED_RECORD_COUNT,
  ).find(({ anc }) => !isNil(anc));
}
