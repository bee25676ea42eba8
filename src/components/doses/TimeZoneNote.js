import { useSelector } from 'react-redux';
import { formatTimeZone } from '../../domain/format/dateFormats';
import { hasSameOffset } from '../../domain/time/timeZones';
import { useAdapters } from '../../hooks/useAdapters';
import { useFormatters } from '../../hooks/useFormatters';
import { selectNow } from '../../store/selectors';
import { InlineNote } from './InlineNote';

/** Names the patient's time zone on a phone whose clock shows another time. */
export function TimeZoneNote() {
  const { clock } = useAdapters();
  const { timeZone, formatTime } = useFormatters();
  const localTime = useSelector(state => {
    const now = selectNow(state);
    return hasSameOffset(now, timeZone, clock.getTimeZone())
      ? null
      : formatTime(now);
  });
  if (!localTime) {
    return null;
  }
  return (
    <InlineNote icon="earth">
      {`Times are in ${formatTimeZone(timeZone)}. It is ${localTime} there.`}
    </InlineNote>
  );
}
