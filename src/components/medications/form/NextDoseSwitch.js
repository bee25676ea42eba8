import uniq from 'lodash/uniq';
import { useWatch } from 'react-hook-form';
import { formatList } from '../../../domain/format/text';
import { hasDosesOn } from '../../../domain/medications/schedules';
import { toInstant } from '../../../domain/time/timeZones';
import { useFormatters } from '../../../hooks/useFormatters';
import { useNow } from '../../../hooks/useNow';
import { parseScheduleDraft } from '../../../schemas/schedule';
import { SwitchField } from '../../forms/SwitchField';

/** The form value `startsWithNextDose`, shown while an entered time of today has elapsed. */
export function NextDoseSwitch() {
  const { today, timeZone, formatClockTime } = useFormatters();
  const now = useNow();
  const elapsedTimes = useWatch({ name: 'schedules' })
    .map(draft => parseScheduleDraft(draft).schedule)
    .filter(schedule => schedule && hasDosesOn(schedule, today))
    .flatMap(schedule => schedule.times)
    .filter(time => toInstant(today, time, timeZone) < now);
  if (elapsedTimes.length === 0) {
    return null;
  }
  const times = formatList(uniq(elapsedTimes).sort().map(formatClockTime));
  return (
    <SwitchField
      name="startsWithNextDose"
      title="Start with the next dose"
      subtitle={`Doesn’t add ${times} today, as on the day of a discharge`}
    />
  );
}
