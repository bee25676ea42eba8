import upperFirst from 'lodash/upperFirst';
import { StyleSheet, View } from 'react-native';
import { RADII, SPACING } from '../../config/theme';
import {
  formatDose,
  formatScheduleDates,
  formatTiming,
} from '../../domain/format/doseFormats';
import { joinDetails } from '../../domain/format/text';
import { describeVersionChange } from '../../domain/medications/versionDescriptions';
import { useAppTheme } from '../../hooks/useAppTheme';
import { useCaregiverName } from '../../hooks/useCaregiverName';
import { useFontScale } from '../../hooks/useFontScale';
import { useFormatters } from '../../hooks/useFormatters';
import { AppText } from '../common/AppText';
import { Avatar } from '../common/Avatar';
import { Icon } from '../common/Icon';
import { Touchable } from '../common/Touchable';

function ScheduleLines({ schedule }) {
  const formatters = useFormatters();
  const { today } = formatters;
  const hasNotableDates = schedule.endDate || schedule.startDate > today;
  return (
    <View>
      <AppText variant="figure">
        {formatDose(schedule.doseAmount, schedule.doseUnit)}
      </AppText>
      <AppText>
        {joinDetails([
          upperFirst(formatTiming(schedule, formatters)),
          schedule.recurrence?.anchorDate &&
            `Day 1 on ${formatters.formatShortDate(schedule.recurrence.anchorDate)}`,
          hasNotableDates && formatScheduleDates(schedule, today),
        ])}
      </AppText>
    </View>
  );
}

/** One result of `getScheduleVersions` as a radio button. `tone` tints its author's avatar. */
export function ScheduleVersionCard({ version, tone, isSelected, onPress }) {
  const { colors } = useAppTheme();
  const { isLargeText } = useFontScale();
  const formatters = useFormatters();
  const getCaregiverName = useCaregiverName();
  const selectedStyle = {
    borderColor: colors.primary,
    backgroundColor: colors.primaryContainer,
  };
  return (
    <Touchable
      role="radio"
      aria-checked={isSelected}
      onPress={onPress}
      style={[
        styles.card,
        { borderColor: colors.outline },
        isSelected && selectedStyle,
      ]}
      contentStyle={styles.content}
    >
      {!isLargeText && (
        <Avatar name={getCaregiverName(version.by)} tone={tone} size={32} />
      )}
      <View style={styles.text}>
        {version.schedules.map((schedule, index) => (
          <ScheduleLines key={index} schedule={schedule} />
        ))}
        {version.schedules.length === 0 && (
          <AppText variant="figure">No more doses</AppText>
        )}
        <AppText variant="secondary">
          {describeVersionChange(version, { ...formatters, getCaregiverName })}
        </AppText>
      </View>
      <Icon
        name={isSelected ? 'radiobox-marked' : 'radiobox-blank'}
        size={28}
        color={isSelected ? 'primary' : 'outline'}
      />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  card: { borderWidth: 1, borderRadius: RADII.card },
  content: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.md,
    padding: SPACING.lg,
  },
  text: { flex: 1, gap: SPACING.xs },
});
