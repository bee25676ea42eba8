import uniq from 'lodash/uniq';
import { StyleSheet, View } from 'react-native';
import { SPACING } from '../../config/theme';
import {
  ADMINISTRATION_OUTCOME_LABELS,
  formatRepetitionCount,
} from '../../domain/doses/doseDescriptions';
import {
  findUnansweredDuplicate,
  listAdministrations,
} from '../../domain/doses/doseLogs';
import { PendingBadge } from '../common/PendingBadge';
import { StatusChip } from '../common/StatusChip';
import { useSuspensionLabels } from './useSuspensionLabels';

function getRepetitionLabel(doseLogs) {
  const count = listAdministrations(doseLogs).length;
  if (count < 2) {
    return null;
  }
  const verb = findUnansweredDuplicate(doseLogs) ? 'Logged' : 'Given';
  return `${verb} ${formatRepetitionCount(count)}`;
}

/** The status chips of a logged `dose`: a hold or stop, a repetition, an incomplete dose or a pending mutation. */
export function DoseFlags({ dose: { doseLogs } }) {
  const labels = uniq([
    ...useSuspensionLabels(doseLogs),
    getRepetitionLabel(doseLogs),
    ...doseLogs.map(
      log => ADMINISTRATION_OUTCOME_LABELS[log.administrationOutcome],
    ),
  ]).filter(Boolean);
  const isPending = doseLogs.some(log => log.isPending);
  if (labels.length === 0 && !isPending) {
    return null;
  }
  return (
    <View style={styles.flags}>
      {labels.map(label => (
        <StatusChip
          key={label}
          label={label}
          icon="alert-outline"
          tone="warning"
        />
      ))}
      {isPending && <PendingBadge />}
    </View>
  );
}

const styles = StyleSheet.create({
  flags: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    gap: SPACING.xs,
    marginTop: 2,
  },
});
