import { useNavigation } from '@react-navigation/native';
import { MEDICATION_ROUTES } from '../../config/labels';
import {
  DOSE_STATUSES,
  describeDoseLog,
  formatDoseDayAndTime,
} from '../../domain/doses/doseDescriptions';
import { findPrimaryLog } from '../../domain/doses/doseLogs';
import { getDoseReference } from '../../domain/doses/doses';
import { formatDose } from '../../domain/format/doseFormats';
import { joinDetails } from '../../domain/format/text';
import { useCaregiverName } from '../../hooks/useCaregiverName';
import { useFormatters } from '../../hooks/useFormatters';
import { useRecord } from '../../hooks/useRecords';
import { AppText } from '../common/AppText';
import { ListRow } from '../common/ListRow';
import { StatusChip } from '../common/StatusChip';
import { DoseFlags } from './DoseFlags';

/**
 * A dose with its status; a press opens its detail. `details` follow the amount and default to the
 * dose's day and time. Other props go to the `ListRow`.
 */
export function DoseRow({ dose, details, hasDueChip = true, ...props }) {
  const navigation = useNavigation();
  const formatters = useFormatters();
  const getCaregiverName = useCaregiverName();
  const medication = useRecord('medication', dose.medicationId);
  const status = DOSE_STATUSES[dose.status];
  const log = findPrimaryLog(dose.doseLogs);
  const hasChip = !log && (hasDueChip || dose.status !== 'due');
  const routeIcon = MEDICATION_ROUTES[medication?.route ?? 'other'].icon;

  return (
    <ListRow
      icon={log ? status.icon : routeIcon}
      tone={status.tone}
      title={dose.medicationName}
      subtitle={joinDetails([
        formatDose(dose.doseAmount, dose.doseUnit),
        ...(details ?? [formatDoseDayAndTime(dose, formatters)]),
      ])}
      badge={hasChip && <StatusChip {...status} />}
      hasChevron={!hasChip}
      accessibilityHint="Opens the details of this dose"
      onPress={() => navigation.navigate('DoseDetail', getDoseReference(dose))}
      {...props}
    >
      {log && (
        <AppText variant="secondary">
          {describeDoseLog(log, getCaregiverName(log.loggedBy), formatters)}
        </AppText>
      )}
      <DoseFlags dose={dose} />
    </ListRow>
  );
}
