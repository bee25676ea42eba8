import chunk from 'lodash/chunk';
import { StyleSheet, View } from 'react-native';
import { SPACING, TONES, TOUCH_TARGET_SIZE } from '../../../config/theme';
import {
  DOSE_RESULTS,
  countDoseResults,
  describeTotals,
} from '../../../domain/doses/doseResults';
import { formatDate } from '../../../domain/format/dateFormats';
import { listDates } from '../../../domain/time/dates';
import { useAppTheme } from '../../../hooks/useAppTheme';
import { useToday } from '../../../hooks/useToday';
import { AppText } from '../../common/AppText';
import { Icon } from '../../common/Icon';
import { Touchable } from '../../common/Touchable';

const MAXIMUM_TEXT_SCALE = 1.3;
const CELL_RADIUS = 14;

function describeDay(date, { status, doses }) {
  const totals = doses.length > 1 && describeTotals(countDoseResults(doses));
  return [formatDate(date, 'D MMMM, dddd'), DOSE_RESULTS[status].label, totals]
    .filter(Boolean)
    .join('. ');
}

function DayNumber({ date, color }) {
  return (
    <AppText
      variant="chip"
      color={color}
      maxFontSizeMultiplier={MAXIMUM_TEXT_SCALE}
    >
      {formatDate(date, 'D')}
    </AppText>
  );
}

function DayCell({ date, day, isSelected, onSelect }) {
  const { colors } = useAppTheme();
  const frameStyle = {
    borderColor: date === useToday() ? colors.accent : colors.surface,
  };
  if (!day) {
    return (
      <View aria-hidden style={styles.cell}>
        <View style={[styles.tile, frameStyle]}>
          <DayNumber date={date} color="onSurfaceVariant" />
        </View>
      </View>
    );
  }
  const { icon, tone } = DOSE_RESULTS[day.status];
  const { background, foreground } = TONES[tone];
  const isFilled = day.status !== 'due' && day.status !== 'untracked';
  return (
    <Touchable
      aria-label={describeDay(date, day)}
      aria-expanded={isSelected}
      onPress={() => onSelect(isSelected ? null : date)}
      style={styles.cell}
      contentStyle={[
        styles.tile,
        isFilled && { backgroundColor: colors[background] },
        frameStyle,
        isSelected && { borderColor: colors.onSurface },
      ]}
    >
      <DayNumber date={date} color={foreground} />
      <Icon name={icon} size={17} color={foreground} />
    </Touchable>
  );
}

/** Whole weeks of a `MedicationHistory`'s `days`. A press on a day with doses calls `onSelect`. */
export function DayGrid({ fromDate, toDate, days, selectedDate, onSelect }) {
  const weeks = chunk(listDates(fromDate, toDate), 7);
  return (
    <View style={styles.grid}>
      <View aria-hidden style={styles.week}>
        {weeks[0].map(date => (
          <AppText
            key={date}
            variant="secondary"
            maxFontSizeMultiplier={MAXIMUM_TEXT_SCALE}
            style={styles.weekday}
          >
            {formatDate(date, 'dd')[0]}
          </AppText>
        ))}
      </View>
      {weeks.map(dates => (
        <View key={dates[0]} style={styles.week}>
          {dates.map(date => (
            <DayCell
              key={date}
              date={date}
              day={days[date]}
              isSelected={date === selectedDate}
              onSelect={onSelect}
            />
          ))}
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  grid: { paddingHorizontal: SPACING.sm },
  week: { flexDirection: 'row' },
  weekday: { flex: 1, paddingBottom: 2, textAlign: 'center' },
  cell: { flex: 1, borderRadius: CELL_RADIUS },
  tile: {
    alignItems: 'center',
    height: TOUCH_TARGET_SIZE,
    margin: 1,
    paddingTop: 3,
    borderRadius: CELL_RADIUS,
    borderWidth: 2,
  },
});
