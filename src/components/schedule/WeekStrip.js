import { StyleSheet, View, useWindowDimensions } from 'react-native';
import { CalendarProvider, WeekCalendar } from 'react-native-calendars';
import { LIMITS } from '../../config/limits';
import { RADII, SPACING, TOUCH_TARGET_SIZE } from '../../config/theme';
import { formatDate } from '../../domain/format/dateFormats';
import { addDays, countDaysBetween } from '../../domain/time/dates';
import { useAppTheme } from '../../hooks/useAppTheme';
import { useDialogs } from '../../hooks/useDialogs';
import { useToday } from '../../hooks/useToday';
import { AppText } from '../common/AppText';
import { Icon } from '../common/Icon';
import { IconButton } from '../common/IconButton';
import { Touchable } from '../common/Touchable';
import { WEEK_STRIP_HEIGHT, WeekStripDay } from './WeekStripDay';

// `WeekCalendar` holds 50 weeks on either side of its first date and reads its width and theme
// once, so it is remounted for each period of this length, and for a new width or theme.
const PERIOD_DAY_COUNT = 26 * 7;
const MAXIMUM_TEXT_SCALE = 1.3;

function WeekControls({ selectedDate, onSelect }) {
  const { pickDate } = useDialogs();
  const today = useToday();
  const month = formatDate(selectedDate, 'MMM YYYY');

  async function goToDate() {
    const date = await pickDate({
      title: 'Go to a date',
      value: selectedDate,
      minimumDate: LIMITS.minimumDate,
      maximumDate: LIMITS.maximumDate,
    });
    if (date) {
      onSelect(date);
    }
  }

  return (
    <View style={styles.controls}>
      <Touchable
        aria-label={`${month}. Go to a date`}
        onPress={goToDate}
        style={[styles.textButton, styles.month]}
        contentStyle={styles.textButtonContent}
      >
        <AppText variant="rowTitle" maxFontSizeMultiplier={MAXIMUM_TEXT_SCALE}>
          {month}
        </AppText>
        <Icon name="chevron-down" size={20} />
      </Touchable>
      {selectedDate !== today && (
        <Touchable
          aria-label="Go to today"
          onPress={() => onSelect(today)}
          style={styles.textButton}
          contentStyle={styles.textButtonContent}
        >
          <AppText
            variant="button"
            color="primary"
            maxFontSizeMultiplier={MAXIMUM_TEXT_SCALE}
          >
            Today
          </AppText>
        </Touchable>
      )}
      <IconButton
        icon="chevron-left"
        label="Previous week"
        onPress={() => onSelect(addDays(selectedDate, -7))}
      />
      <IconButton
        icon="chevron-right"
        label="Next week"
        onPress={() => onSelect(addDays(selectedDate, 7))}
      />
    </View>
  );
}

/** The week of `selectedDate`. A press, a swipe, an arrow, Today or the date picker calls `onSelect`. */
export function WeekStrip({ selectedDate, onSelect }) {
  const { colors, dark } = useAppTheme();
  const { width } = useWindowDimensions();
  const today = useToday();
  const period = Math.round(
    countDaysBetween(today, selectedDate) / PERIOD_DAY_COUNT,
  );
  // The margins shrink before a day becomes narrower than a touch target.
  const margin = Math.min(
    SPACING.lg,
    Math.max(0, (width - 7 * TOUCH_TARGET_SIZE) / 2),
  );

  function handleDateChange(date, updateSource) {
    if (updateSource !== 'propUpdate') {
      onSelect(date);
    }
  }

  return (
    <View>
      <WeekControls selectedDate={selectedDate} onSelect={onSelect} />
      <CalendarProvider
        key={`${period} ${width} ${dark}`}
        date={selectedDate}
        onDateChanged={handleDateChange}
        style={styles.calendar}
      >
        <WeekCalendar
          hideDayNames
          allowShadow={false}
          calendarWidth={width}
          calendarHeight={WEEK_STRIP_HEIGHT}
          dayComponent={WeekStripDay}
          theme={{ calendarBackground: colors.background }}
          style={[styles.week, { paddingLeft: margin, paddingRight: margin }]}
        />
      </CalendarProvider>
    </View>
  );
}

const styles = StyleSheet.create({
  controls: {
    flexDirection: 'row',
    alignItems: 'center',
    marginTop: -SPACING.xs,
    paddingLeft: SPACING.md,
    paddingRight: SPACING.xs,
  },
  month: { marginRight: 'auto' },
  textButton: { height: TOUCH_TARGET_SIZE, borderRadius: RADII.control },
  textButtonContent: {
    flexDirection: 'row',
    alignItems: 'center',
    paddingHorizontal: SPACING.sm,
  },
  calendar: {
    flex: 0,
    flexBasis: WEEK_STRIP_HEIGHT,
    marginBottom: SPACING.xs,
  },
  week: { marginTop: 0, marginBottom: 0 },
});
