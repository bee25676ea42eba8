import isNil from 'lodash/isNil';
import { useLatestRecords } from './useRecords';

const SEARCHED_RECORD_COUNT = 100;

/** Returns the newest blood count that has an ANC. A later set without one does not replace it. */
export function useLatestAnc() {
  return useLatestRecords('bloodCount', SEARCHED_RECORD_COUNT).find(
    bloodCount => !isNil(bloodCount.anc),
  );
}
