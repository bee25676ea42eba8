import { formatDoseAmount } from '../../domain/format/doseFormats';
import { joinDetails } from '../../domain/format/text';
import { findNextDose } from '../../domain/medications/medications';
import { useFormatters } from '../../hooks/useFormatters';
import { useNow } from '../../hooks/useNow';
import { useRecords, useRecordsInRange } from '../../hooks/useRecords';
import { InlineNote } from '../doses/InlineNote';

/** A medication's first dose from today on that is neither logged nor held. */
export function NextDoseNote({ medication }) {
  const formatters = useFormatters();
  const dose = findNextDose({
    medication,
    medicationHolds: useRecords('medicationHold'),
    hospitalStays: useRecords('hospitalStay'),
    doseLogs: useRecordsInRange('doseLog', formatters.today, null),
    timeZone: formatters.timeZone,
    now: useNow(),
  });
  if (!dose) {
    return null;
  }
  const details = joinDetails([
    formatters.formatDayAndTime(dose.scheduledAt),
    formatDoseAmount(dose),
  ]);
  const isLate = dose.status === 'late';
  return (
    <InlineNote
      icon={isLate ? 'clock-alert-outline' : 'clock-outline'}
      color={isLate ? 'onWarningContainer' : undefined}
    >{`${isLate ? 'Not logged yet' : 'Next dose'}: ${details}`}</InlineNote>
  );
}
