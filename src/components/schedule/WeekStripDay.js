import { StyleSheet, View } from 'react-native';
import { RADII } from '../../config/theme';
import { formatDate } from '../../domain/format/dateFormats';
import { formatCount } from '../../domain/format/text';
import { useAppTheme } from '../../hooks/useAppTheme';
import { useToday } from '../../hooks/useToday';
import { AppText } from '../common/AppText';
import { Touchable } from '../common/Touchable';
import { useAppointmentsOnDate } from './useAppointmentsOnDate';

export const WEEK_STRIP_HEIGHT = 68;
const MAXIMUM_TEXT_SCALE = 1.2;

/** A day of the week strip. A dot marks a day with an appointment. */
export function WeekStripDay({ date, isSelected, onSelect }) {
  const { colors } = useAppTheme();
  const today = useToday();
  const count = useAppointmentsOnDate(date).length;
  const isToday = date === today;
  const label = [
    formatDate(date, 'ddd D MMMM'),
    isToday && 'today',
    count > 0 && formatCount(count, 'appointment'),
    isSelected && 'selected',
  ];
  const accentColor = isToday ? 'onPrimaryContainer' : undefined;
  const textProps = {
    color: isSelected ? 'onPrimary' : accentColor,
    maxFontSizeMultiplier: MAXIMUM_TEXT_SCALE,
  };

  return (
    <Touchable
      aria-label={label.filter(Boolean).join(', ')}
      onPress={() => onSelect(date)}
      style={styles.day}
      contentStyle={[
        styles.content,
        isToday && { backgroundColor: colors.primaryContainer },
        isSelected && { backgroundColor: colors.primary },
      ]}
    >
      <AppText variant="secondary" {...textProps}>
        {formatDate(date, 'ddd')}
      </AppText>
      <AppText variant="rowTitle" {...textProps}>
        {formatDate(date, 'D')}
      </AppText>
      <View
        style={[styles.dot, count > 0 && { backgroundColor: colors.accent }]}
      />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  day: {
    flex: 1,
    height: WEEK_STRIP_HEIGHT,
    borderRadius: RADII.card,
  },
  content: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    marginHorizontal: 2,
    paddingTop: 4,
    borderRadius: RADII.card,
    overflow: 'hidden',
  },
  dot: { width: 6, height: 6, marginTop: 2, borderRadius: RADII.pill },
});
