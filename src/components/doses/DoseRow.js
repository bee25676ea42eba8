import { useNavigation } from '@react-navigation/native';
import isEqual from 'lodash/isEqual';
import { memo } from 'react';
import { TONES } from '../../config/theme';
import {
  DOSE_STATUSES,
  describeDoseLog,
  formatDoseDayAndTime,
} from '../../domain/doses/doseDescriptions';
import { findPrimaryLog } from '../../domain/doses/doseLogs';
import { DOSE_RESULTS, getDoseResult } from '../../domain/doses/doseResults';
import { getDoseReference } from '../../domain/doses/doses';
import { joinDetails } from '../../domain/format/text';
import { useCaregiverName } from '../../hooks/useCaregiverName';
import { useFormatters } from '../../hooks/useFormatters';
import { AppText } from '../common/AppText';
import { Icon } from '../common/Icon';
import { ListRow } from '../common/ListRow';
import { StatusChip } from '../common/StatusChip';
import { MedicationIcon } from '../medications/MedicationIcon';
import { DoseFlags } from './DoseFlags';
import { DoseTitle } from './DoseTitle';

function DoseRowContent({ dose, details, hasDueChip = true }) {
  const navigation = useNavigation();
  const formatters = useFormatters();
  const getCaregiverName = useCaregiverName();
  const status = DOSE_STATUSES[dose.status];
  const result = DOSE_RESULTS[getDoseResult(dose)];
  const log = findPrimaryLog(dose.doseLogs);
  const hasChip = !log && (hasDueChip || dose.status !== 'due');
  const detailText = joinDetails(
    details ?? [formatDoseDayAndTime(dose, formatters)],
  );
  const logText = log && (
    <>
      {detailText && `${detailText} · `}
      <AppText variant="secondary">
        {describeDoseLog(log, getCaregiverName(log.loggedBy), formatters)}
      </AppText>
    </>
  );

  return (
    <ListRow
      leading={<MedicationIcon medicationId={dose.medicationId} />}
      title={<DoseTitle dose={dose} />}
      subtitle={logText ?? detailText}
      badge={hasChip && <StatusChip {...status} />}
      trailing={
        log && <Icon name={result.icon} color={TONES[result.tone].foreground} />
      }
      hasChevron={false}
      accessibilityHint="Opens the details of this dose"
      onPress={() => navigation.navigate('DoseDetail', getDoseReference(dose))}
    >
      {log && <DoseFlags dose={dose} />}
    </ListRow>
  );
}

/** A dose with its status; a press opens its detail. `details` default to the dose's day and time. */
export const DoseRow = memo(DoseRowContent, isEqual);
