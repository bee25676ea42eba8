import { formatTimeZone } from '../../domain/format/dateFormats';
import { hasSameOffset } from '../../domain/time/timeZones';
import { useAdapters } from '../../hooks/useAdapters';
import { useFormatters } from '../../hooks/useFormatters';
import { useNow } from '../../hooks/useNow';
import { InlineNote } from './InlineNote';

/** Names the patient's time zone on a phone whose clock shows another time. */
export function TimeZoneNote() {
  const { clock } = useAdapters();
  const { timeZone, formatTime } = useFormatters();
  const now = useNow();
  if (hasSameOffset(now, timeZone, clock.getTimeZone())) {
    return null;
  }
  return (
    <InlineNote icon="earth">
      {`Times are in ${formatTimeZone(timeZone)}. It is ${formatTime(now)} there.`}
    </InlineNote>
  );
}
