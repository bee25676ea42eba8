import { useNavigation } from '@react-navigation/native';
import { MEDICATION_ROUTES } from '../../config/labels';
import {
  DOSE_STATUSES,
  formatNameAndAmount,
} from '../../domain/doses/doseDescriptions';
import { getLogReference } from '../../domain/doses/doses';
import { formatElapsedTime } from '../../domain/format/dateFormats';
import { formatDose } from '../../domain/format/doseFormats';
import { formatCount, joinDetails } from '../../domain/format/text';
import { useCaregiverName } from '../../hooks/useCaregiverName';
import { usePatient } from '../../hooks/usePatient';
import { usePressGuard } from '../../hooks/usePressGuard';
import { useRecord } from '../../hooks/useRecords';
import { AppButton } from '../common/AppButton';
import { AppText } from '../common/AppText';
import { ListRow } from '../common/ListRow';
import { StatusChip } from '../common/StatusChip';
import { DoseSyncNote } from '../sync/DoseSyncNote';
import { DoseCardFrame } from './DoseCardFrame';
import { DoseFlags } from './DoseFlags';
import { useAsNeededStatus } from './useAsNeededStatus';

/** An as-needed medication: its last dose, its count in 24 hours, and a button that calls `onLog`. */
export function AsNeededCard({ dose, onLog, isDisabled }) {
  const { medicationId } = dose;
  const navigation = useNavigation();
  const patient = usePatient();
  const getCaregiverName = useCaregiverName();
  const medication = useRecord('medication', medicationId);
  const { lastLog, elapsedMinutes, recentCount, hold } =
    useAsNeededStatus(medication);
  const isGuarded = usePressGuard(lastLog?.id);

  function describeLastLog() {
    return `Last given ${formatElapsedTime(elapsedMinutes)} by ${getCaregiverName(lastLog.loggedBy)}`;
  }

  function openDetail() {
    if (lastLog) {
      const reference = getLogReference(lastLog, patient.timeZone);
      navigation.navigate('DoseDetail', reference);
    } else {
      navigation.navigate('MedicationDetail', { medicationId });
    }
  }

  const row = (
    <ListRow
      icon={MEDICATION_ROUTES[medication?.route ?? 'other'].icon}
      tone="info"
      title={dose.medicationName}
      subtitle={joinDetails([
        formatDose(dose.doseAmount, dose.doseUnit),
        lastLog ? describeLastLog() : 'Not given this week',
      ])}
      badge={hold && <StatusChip {...DOSE_STATUSES.held} />}
      hasChevron={false}
      accessibilityHint={`Opens ${lastLog ? 'the last dose' : 'the medication'}`}
      onPress={openDetail}
    >
      {lastLog && (
        <>
          <AppText variant="secondary">
            {`${formatCount(recentCount, 'dose')} in the last 24 hours`}
          </AppText>
          <DoseFlags dose={{ doseLogs: [lastLog] }} />
        </>
      )}
    </ListRow>
  );

  return (
    <DoseCardFrame medicationId={medicationId} row={row}>
      <DoseSyncNote dose={{ medicationId: medication.id }} />
      <AppButton
        label="Log a dose"
        accessibilityLabel={`Log a dose: ${formatNameAndAmount(dose)}`}
        variant="tonal"
        isDisabled={isDisabled || isGuarded}
        onPress={() => onLog(medication)}
      />
    </DoseCardFrame>
  );
}
