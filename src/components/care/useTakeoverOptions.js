import groupBy from 'lodash/groupBy';
import max from 'lodash/max';
import { addDays } from '../../domain/time/dates';
import { toLocalDate } from '../../domain/time/timeZones';
import { useDoses } from '../../hooks/useDoses';
import { useFormatters } from '../../hooks/useFormatters';
import { useNow } from '../../hooks/useNow';

// A stay that was left open can be ended as of an earlier dose.
const PAST_DAY_COUNT = 7;
const FUTURE_DAY_COUNT = 1;

/**
 * Returns the dose times of `stay` from which the family can take over, as `options` of a
 * dialog, and the `defaultOption`: the next dose time, or else now.
 */
export function useTakeoverOptions(stay) {
  const now = useNow();
  const { today, timeZone, formatDayAndTime } = useFormatters();
  const fromDate = max([
    toLocalDate(stay.startsAt, timeZone),
    addDays(today, -PAST_DAY_COUNT),
  ]);
  const doses = useDoses(fromDate, addDays(today, FUTURE_DAY_COUNT)).filter(
    ({ status, scheduledAt }) =>
      status === 'inHospital' && scheduledAt >= stay.startsAt,
  );
  const options = Object.entries(groupBy(doses, 'scheduledAt')).map(
    ([scheduledAt, dosesAtTime]) => ({
      value: scheduledAt,
      label: formatDayAndTime(scheduledAt),
      description: dosesAtTime.map(dose => dose.medicationName).join(', '),
    }),
  );
  const nextOption = options.find(({ value }) => value >= now);
  const nowOption = { value: now, label: 'Now' };
  return nextOption
    ? { options, defaultOption: nextOption }
    : { options: [...options, nowOption], defaultOption: nowOption };
}
