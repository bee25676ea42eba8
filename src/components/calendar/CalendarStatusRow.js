import { StyleSheet, View } from 'react-native';
import { SPACING } from '../../config/theme';
import { formatElapsedTime } from '../../domain/format/dateFormats';
import { countMinutesBetween } from '../../domain/time/dates';
import { useNow } from '../../hooks/useNow';
import { AppText } from '../common/AppText';
import { Icon } from '../common/Icon';
import { ProgressBar } from '../common/ProgressBar';

/** The progress of a long calendar run, or else when the calendar was last up to date. */
export function CalendarStatusRow({ progress, syncedAt, hasProblem }) {
  const now = useNow();
  if (progress) {
    const { completedCount, totalCount } = progress;
    return (
      <View style={styles.container}>
        <AppText variant="secondary">
          Updating your calendar: {completedCount} of {totalCount}
        </AppText>
        <ProgressBar
          label="Updating your calendar"
          progress={completedCount / totalCount}
        />
      </View>
    );
  }
  return (
    <View style={[styles.container, styles.row]}>
      <Icon
        name={hasProblem ? 'clock-outline' : 'check-circle-outline'}
        size={18}
        color={hasProblem ? 'onSurfaceVariant' : 'primary'}
      />
      <AppText variant="secondary" style={styles.text}>
        Last synced {formatElapsedTime(countMinutesBetween(syncedAt, now))}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  container: {
    gap: SPACING.sm,
    paddingHorizontal: SPACING.lg,
    paddingVertical: SPACING.md,
  },
  row: { flexDirection: 'row', alignItems: 'center' },
  text: { flex: 1 },
});
