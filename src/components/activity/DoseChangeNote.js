import { StyleSheet, View } from 'react-native';
import { shallowEqual, useSelector } from 'react-redux';
import { SPACING } from '../../config/theme';
import { describeFormerDose } from '../../domain/activity/doseChanges';
import { formatEventDay } from '../../domain/activity/eventDescriptions';
import { joinDetails } from '../../domain/format/text';
import { useCaregiverName } from '../../hooks/useCaregiverName';
import { useFormatters } from '../../hooks/useFormatters';
import { usePatient } from '../../hooks/usePatient';
import { selectDoseChange } from '../../store/selectors/activitySelectors';
import { AppText } from '../common/AppText';
import { StatusChip } from '../common/StatusChip';

/**
 * "Changed", with the former value and the author, for an unlogged dose that another caregiver
 * changed unseen. A dose with two versions has no single new value, so it gets none.
 */
export function DoseChangeNote({ dose }) {
  const { id: patientId } = usePatient();
  const context = useFormatters();
  const getCaregiverName = useCaregiverName();
  const datedDose = {
    ...dose,
    scheduledDate: dose.scheduledDate ?? context.today,
  };
  const canBeChanged = !dose.versions && !dose.doseLogs?.length;
  const change = useSelector(
    state =>
      canBeChanged ? selectDoseChange(state, patientId, datedDose) : null,
    shallowEqual,
  );
  if (!change) {
    return null;
  }
  const { event } = change;
  return (
    <View style={styles.note}>
      <StatusChip label="Changed" icon="swap-horizontal" tone="info" />
      <AppText variant="secondary" style={styles.text}>
        {joinDetails([
          describeFormerDose(change, datedDose, context),
          `${getCaregiverName(event.by)}, ${formatEventDay(event, context)}`,
        ])}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  note: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    columnGap: SPACING.sm,
    rowGap: SPACING.xs,
  },
  text: { maxWidth: '100%' },
});
