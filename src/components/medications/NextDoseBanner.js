import { formatDose } from '../../domain/format/doseFormats';
import { joinDetails } from '../../domain/format/text';
import { findNextDose } from '../../domain/medications/medications';
import { useFormatters } from '../../hooks/useFormatters';
import { useNow } from '../../hooks/useNow';
import { useRecords, useRecordsInRange } from '../../hooks/useRecords';
import { Banner } from '../common/Banner';

/** A medication's first dose from today on that is neither logged nor held. */
export function NextDoseBanner({ medication }) {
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
    formatDose(dose.doseAmount, dose.doseUnit),
  ]);
  const isLate = dose.status === 'late';
  return (
    <Banner
      tone={isLate ? 'warning' : 'primary'}
      icon={isLate ? 'clock-alert-outline' : 'clock-outline'}
      title={isLate ? 'Not logged yet' : 'Next dose'}
      message={details}
    />
  );
}
