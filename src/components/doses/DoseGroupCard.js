import isEqual from 'lodash/isEqual';
import { memo } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSelector } from 'react-redux';
import { SPACING, TONES } from '../../config/theme';
import {
  DOSE_STATUSES,
  formatDoseDayAndTime,
} from '../../domain/doses/doseDescriptions';
import { isAwaitingLog } from '../../domain/doses/doses';
import { formatRelativeTime } from '../../domain/format/dateFormats';
import { MINUTES_PER_DAY, countMinutesBetween } from '../../domain/time/dates';
import { useFormatters } from '../../hooks/useFormatters';
import { selectNow } from '../../store/selectors';
import { AppButton } from '../common/AppButton';
import { AppText } from '../common/AppText';
import { Card } from '../common/Card';
import { Icon } from '../common/Icon';
import { DoseGroupHeader } from './DoseGroupHeader';
import { DoseGroupRows } from './DoseGroupRows';
import { useDoseLogging } from './useDoseLogging';

function GroupStatus({ dose, color }) {
  const { label, icon } = DOSE_STATUSES[dose.status];
  const isLate = dose.status === 'late';
  const relativeTime = useSelector(state => {
    const now = selectNow(state);
    return countMinutesBetween(dose.scheduledAt, now) < MINUTES_PER_DAY
      ? `${isLate ? ',' : ''} ${formatRelativeTime(dose.scheduledAt, now)}`
      : '';
  });
  return (
    <View style={styles.status}>
      {isLate && <Icon name={icon} size={16} color={color} />}
      <AppText variant="secondary" color={color} style={styles.statusText}>
        <AppText variant="label" color={color}>
          {label}
        </AppText>
        {relativeTime}
      </AppText>
    </View>
  );
}

function LogAllButton({ doses, time }) {
  const { logAllGiven } = useDoseLogging();
  const label = `Log all ${doses.length}`;
  return (
    <AppButton
      label={label}
      accessibilityLabel={`${label} as given, ${time}`}
      variant="text"
      onPress={() => logAllGiven(doses)}
    />
  );
}

function DoseGroupCardContent({ doses }) {
  const unloggedDoses = doses.filter(isAwaitingLog);
  const [firstDose] = unloggedDoses;
  const time = formatDoseDayAndTime(firstDose, useFormatters());
  const tone = firstDose.status === 'late' ? 'warning' : 'primary';

  return (
    <Card isPadded={false}>
      <DoseGroupHeader
        title={time}
        tone={tone}
        action={
          unloggedDoses.length > 1 && (
            <LogAllButton doses={unloggedDoses} time={time} />
          )
        }
      >
        <GroupStatus dose={firstDose} color={TONES[tone].foreground} />
      </DoseGroupHeader>
      <DoseGroupRows doses={doses} />
    </Card>
  );
}

/** The `doses` of one time, at least one of them unlogged, below their time and "Log all". */
export const DoseGroupCard = memo(DoseGroupCardContent, isEqual);

const styles = StyleSheet.create({
  status: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.xs,
    maxWidth: '100%',
  },
  statusText: { flexShrink: 1 },
});
