import { useStore } from 'react-redux';
import { formatTimeZone } from '../../domain/format/dateFormats';
import { previewTimeZoneChange } from '../../domain/time/timeZoneChange';
import { toLocalDate } from '../../domain/time/timeZones';
import { useAdapters } from '../../hooks/useAdapters';
import { useDialogs } from '../../hooks/useDialogs';
import { usePatient } from '../../hooks/usePatient';
import { selectRecords } from '../../store/selectors';
import { TimeZonePreview } from './TimeZonePreview';

/** Returns `confirmTimeZone(nextTimeZone)`, which shows the doses and holds before and after. */
export function useTimeZoneConfirmation() {
  const store = useStore();
  const { clock } = useAdapters();
  const { confirm } = useDialogs();
  const { id: patientId, timeZone } = usePatient();

  return nextTimeZone => {
    const now = clock.getNow();
    const listRecords = entityType =>
      selectRecords(store.getState(), patientId, entityType);
    const preview = previewTimeZoneChange({
      medications: listRecords('medication'),
      medicationHolds: listRecords('medicationHold'),
      hospitalStays: listRecords('hospitalStay'),
      doseLogs: listRecords('doseLog'),
      timeZone,
      nextTimeZone,
      now,
    });
    const contexts = [timeZone, nextTimeZone].map(zone => ({
      timeZone: zone,
      today: toLocalDate(now, zone),
      uses24HourClock: clock.uses24HourClock(),
    }));
    return confirm({
      title: `Switch to ${formatTimeZone(nextTimeZone)}?`,
      message:
        'On every caregiver’s phone, doses keep their clock times in the new zone. Whole-day holds keep their days. Other holds and appointments stay at the same moment.',
      icon: 'earth',
      content: <TimeZonePreview preview={preview} contexts={contexts} />,
      confirmLabel: 'Change time zone',
      cancelLabel: 'Keep editing',
    });
  };
}
