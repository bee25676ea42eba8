import { formatDoseDayAndTime } from '../../domain/doseDescriptions';
import { formatDose } from '../../domain/doseFormats';
import { findNextDose } from '../../domain/medications';
import { joinDetails } from '../../domain/text';
import { useFormatters } from '../../hooks/useFormatters';
import { useNow } from '../../hooks/useNow';
import { useRecords, useRecordsInRange } from '../../hooks/useRecords';
import { Banner } from '../common/Banner';

/** When a medication's next scheduled dose is, after holds and early logs. */
export function NextDoseBanner({ medication }) {
  const formatters = useFormatters();
  const dose = findNextDose({
    medication,
    medicationHolds: useRecords('medicationHold'),
    doseLogs: useRecordsInRange('doseLog', formatters.today, null),
    timeZone: formatters.timeZone,
    now: useNow(),
  });
  if (!dose) {
    return null;
  }
  const details = joinDetails([
    formatDoseDayAndTime(dose, formatters),
    formatDose(dose.doseAmount, dose.doseUnit),
  ]);
  return (
    <Banner tone="primary" icon="clock-outline" message={`Next: ${details}`} />
  );
}
