import { formatList } from '../../domain/format/text';
import { useRecords } from '../../hooks/useRecords';
import { Banner } from '../common/Banner';

const RECURRENCE_TYPES = ['daily', 'weekly', 'cycle'];

function hasUnknownRecurrence({ active, schedules }) {
  return (
    active &&
    schedules.some(
      ({ recurrence }) =>
        recurrence && !RECURRENCE_TYPES.includes(recurrence.type),
    )
  );
}

/** Names the medications whose doses this app version cannot calculate. */
export function UnknownScheduleBanner() {
  const names = useRecords('medication')
    .filter(hasUnknownRecurrence)
    .map(({ name }) => name);
  return names.length > 0 ? (
    <Banner
      tone="error"
      icon="cellphone-arrow-down"
      title={`Doses of ${formatList(names)} aren’t shown`}
      message="This version of Goldcrest can’t read the schedule, so it has no doses or reminders here. Update Goldcrest, and until then check with the other caregivers."
      isAnnounced
    />
  ) : null;
}
