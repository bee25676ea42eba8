import groupBy from 'lodash/groupBy';
import { isAwaitingLog } from './doses';

/** Groups the doses that are neither logged nor held by their instant, in time order. */
export function listOpenDoseTimes(doses) {
  const openDoses = doses.filter(isAwaitingLog);
  return Object.entries(groupBy(openDoses, 'scheduledAt')).map(
    ([scheduledAt, dosesAtTime]) => ({ scheduledAt, doses: dosesAtTime }),
  );
}
