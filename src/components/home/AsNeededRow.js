import { useNavigation } from '@react-navigation/native';
import isEqual from 'lodash/isEqual';
import { memo } from 'react';
import { StyleSheet, View } from 'react-native';
import { SPACING } from '../../config/theme';
import { describeAsNeededStatus } from '../../domain/doses/asNeededDescriptions';
import {
  DOSE_STATUSES,
  formatNameAndAmount,
} from '../../domain/doses/doseDescriptions';
import { getLogReference } from '../../domain/doses/doses';
import { useCaregiverName } from '../../hooks/useCaregiverName';
import { useFontScale } from '../../hooks/useFontScale';
import { useFormatters } from '../../hooks/useFormatters';
import { usePressGuard } from '../../hooks/usePressGuard';
import { useRecord } from '../../hooks/useRecords';
import { DoseChangeNote } from '../activity/DoseChangeNote';
import { AppButton } from '../common/AppButton';
import { AppText } from '../common/AppText';
import { ListRow } from '../common/ListRow';
import { ProgressBar } from '../common/ProgressBar';
import { StatusChip } from '../common/StatusChip';
import { DoseFlags } from '../doses/DoseFlags';
import { DoseTitle } from '../doses/DoseTitle';
import { useAsNeededStatus } from '../doses/useAsNeededStatus';
import { useDoseLogging } from '../doses/useDoseLogging';
import { MedicationIcon } from '../medications/MedicationIcon';
import { DoseSyncNote } from '../sync/DoseSyncNote';

const ICON_SIZE = 44;
const INSTRUCTION_LINE_COUNT = 2;

function LogButton({ dose, medication, lastLog }) {
  const { logAsNeeded } = useDoseLogging();
  const isGuarded = usePressGuard(lastLog?.id);
  return (
    <AppButton
      label="Log"
      accessibilityLabel={`Log a dose: ${formatNameAndAmount(dose)}`}
      variant="tonal"
      isDisabled={isGuarded}
      onPress={() => logAsNeeded(medication)}
      style={styles.button}
    />
  );
}

const StatusRow = memo(function StatusRowContent({
  dose,
  medication,
  lastLog,
  isHeld,
  description: { lastDose, recentDoses, limits, intervalProgress },
}) {
  const navigation = useNavigation();
  const { timeZone } = useFormatters();
  const { isLargeText } = useFontScale();
  const medicationId = medication.id;
  const openDetail = () =>
    lastLog
      ? navigation.navigate('DoseDetail', getLogReference(lastLog, timeZone))
      : navigation.navigate('MedicationDetail', { medicationId });

  return (
    <View>
      <ListRow
        leading={
          <MedicationIcon medicationId={medicationId} size={ICON_SIZE} />
        }
        title={<DoseTitle dose={dose} />}
        subtitle={lastDose}
        accessibilityHint={`Opens ${lastLog ? 'the last dose' : 'the medication'}`}
        onPress={openDetail}
        action={
          <LogButton dose={dose} medication={medication} lastLog={lastLog} />
        }
      >
        {isHeld && <StatusChip {...DOSE_STATUSES.held} style={styles.chip} />}
        <DoseChangeNote dose={dose} />
        {lastLog && <DoseFlags dose={{ doseLogs: [lastLog] }} />}
      </ListRow>
      <View style={[styles.facts, !isLargeText && styles.indented]}>
        {intervalProgress !== null && (
          <View style={styles.bar}>
            <ProgressBar
              progress={intervalProgress}
              color="onInfoContainer"
              label="Part of the label’s interval that has passed"
            />
          </View>
        )}
        {[recentDoses, limits].filter(Boolean).map(line => (
          <AppText key={line} variant="secondary">
            {line}
          </AppText>
        ))}
        {medication.instructions ? (
          <AppText variant="secondary" numberOfLines={INSTRUCTION_LINE_COUNT}>
            {medication.instructions}
          </AppText>
        ) : null}
        <DoseSyncNote dose={dose} />
      </View>
    </View>
  );
}, isEqual);

/** An as-needed `dose`: the last one, who gave it, the count in 24 hours, the label's limits and Log. */
export function AsNeededRow({ dose }) {
  const formatters = useFormatters();
  const getCaregiverName = useCaregiverName();
  const medication = useRecord('medication', dose.medicationId);
  const status = useAsNeededStatus(medication);
  return (
    <StatusRow
      dose={dose}
      medication={medication}
      lastLog={status.lastLog}
      isHeld={Boolean(status.hold)}
      description={describeAsNeededStatus(status, medication, {
        ...formatters,
        getCaregiverName,
      })}
    />
  );
}

const styles = StyleSheet.create({
  button: { marginRight: SPACING.sm },
  chip: { alignSelf: 'flex-start' },
  // Without facts, the negative margin cancels the padding.
  facts: {
    marginTop: -SPACING.sm,
    paddingHorizontal: SPACING.lg,
    paddingBottom: SPACING.sm,
  },
  indented: { paddingLeft: SPACING.lg + ICON_SIZE + SPACING.md },
  bar: { paddingVertical: SPACING.xs },
});
