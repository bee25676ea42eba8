import { useNavigation } from '@react-navigation/native';
import { useSelector } from 'react-redux';
import { MEDICATION_ROUTES } from '../../config/labels';
import {
  DOSE_STATUSES,
  formatNameAndAmount,
} from '../../domain/doses/doseDescriptions';
import { findHoldAt, getLogReference } from '../../domain/doses/doses';
import { formatElapsedTime } from '../../domain/format/dateFormats';
import { formatDose } from '../../domain/format/doseFormats';
import { formatCount, joinDetails } from '../../domain/format/text';
import { addMinutes, countMinutesBetween } from '../../domain/time/dates';
import { useCaregiverName } from '../../hooks/useCaregiverName';
import { useNow } from '../../hooks/useNow';
import { usePatient } from '../../hooks/usePatient';
import { usePressGuard } from '../../hooks/usePressGuard';
import { useRecord, useRecords } from '../../hooks/useRecords';
import { selectAdministrations } from '../../store/selectors/doseSelectors';
import { AppButton } from '../common/AppButton';
import { AppText } from '../common/AppText';
import { ListRow } from '../common/ListRow';
import { StatusChip } from '../common/StatusChip';
import { DoseCardFrame } from './DoseCardFrame';
import { DoseFlags } from './DoseFlags';
import { SameDrugNote } from './SameDrugNote';

const COUNTED_MINUTES = 24 * 60;

/** An as-needed medication: its last dose, its count in 24 hours, and a button that calls `onLog`. */
export function AsNeededCard({ dose, onLog, isDisabled }) {
  const { medicationId } = dose;
  const navigation = useNavigation();
  const patient = usePatient();
  const now = useNow();
  const getCaregiverName = useCaregiverName();
  const medication = useRecord('medication', medicationId);
  const hold = findHoldAt(useRecords('medicationHold'), medicationId, now);
  const doseLogs = useSelector(state =>
    selectAdministrations(state, patient.id, medicationId),
  );
  const lastLog = doseLogs.at(-1);
  const isGuarded = usePressGuard(lastLog?.id);
  const countedFrom = addMinutes(now, -COUNTED_MINUTES);
  const recentCount = doseLogs.filter(log => log.givenAt > countedFrom).length;

  function describeLastLog() {
    const minuteCount = countMinutesBetween(lastLog.givenAt, now);
    return `Last given ${formatElapsedTime(minuteCount)} by ${getCaregiverName(lastLog.loggedBy)}`;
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
        lastLog ? describeLastLog() : 'No dose logged yet',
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
          <DoseFlags doseLogs={[lastLog]} />
        </>
      )}
    </ListRow>
  );

  return (
    <DoseCardFrame medicationId={medicationId} row={row}>
      <SameDrugNote dose={dose} givenAfter={countedFrom} />
      <AppButton
        label="Log a dose"
        accessibilityLabel={`Log a dose: ${formatNameAndAmount(dose)}`}
        variant="tonal"
        isDisabled={isDisabled || isGuarded}
        onPress={onLog}
      />
    </DoseCardFrame>
  );
}
