import clamp from 'lodash/clamp';
import { memo } from 'react';
import { FlatList, StyleSheet, View, useWindowDimensions } from 'react-native';
import { LIMITS } from '../../config/limits';
import { RADII, SPACING, TOUCH_TARGET_SIZE } from '../../config/theme';
import { getWeekStart } from '../../domain/doses/agenda';
import { formatDate } from '../../domain/format/dateFormats';
import { addDays, listDates } from '../../domain/time/dates';
import { useDialogs } from '../../hooks/useDialogs';
import { useToday } from '../../hooks/useToday';
import { AppText } from '../common/AppText';
import { Deferred } from '../common/Deferred';
import { Icon } from '../common/Icon';
import { IconButton } from '../common/IconButton';
import { Touchable } from '../common/Touchable';
import { WEEK_STRIP_HEIGHT, WeekStripDay } from './WeekStripDay';

// The pager holds the selected week and its neighbors, and is remounted for each selected week.
const PAGE_DAY_OFFSETS = [-7, 0, 7];
const SELECTED_PAGE_INDEX = 1;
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

const Week = memo(function WeekContent({
  startDate,
  selectedDate,
  onSelect,
  width,
}) {
  // The margins shrink before a day becomes narrower than a touch target.
  const paddingHorizontal = clamp(
    (width - 7 * TOUCH_TARGET_SIZE) / 2,
    0,
    SPACING.lg,
  );
  const isOffscreen = startDate !== getWeekStart(selectedDate);
  const days = listDates(startDate, addDays(startDate, 6)).map(date => (
    <WeekStripDay
      key={date}
      date={date}
      isSelected={date === selectedDate}
      onSelect={onSelect}
    />
  ));
  return (
    <View
      aria-hidden={isOffscreen}
      style={[styles.week, { width, paddingHorizontal }]}
    >
      {isOffscreen ? <Deferred>{days}</Deferred> : days}
    </View>
  );
});

/** The week of `selectedDate`. A press, a swipe, an arrow, Today or the date picker calls `onSelect`. */
export function WeekStrip({ selectedDate, onSelect }) {
  const { width } = useWindowDimensions();
  const weekStart = getWeekStart(selectedDate);

  function handleSwipeEnd({ nativeEvent }) {
    const dayOffset =
      PAGE_DAY_OFFSETS[Math.round(nativeEvent.contentOffset.x / width)];
    if (dayOffset) {
      onSelect(addDays(selectedDate, dayOffset));
    }
  }

  return (
    <View>
      <WeekControls selectedDate={selectedDate} onSelect={onSelect} />
      <FlatList
        key={`${weekStart} ${width}`}
        horizontal
        pagingEnabled
        showsHorizontalScrollIndicator={false}
        data={PAGE_DAY_OFFSETS.map(dayOffset => addDays(weekStart, dayOffset))}
        keyExtractor={startDate => startDate}
        renderItem={({ item }) => (
          <Week
            startDate={item}
            selectedDate={selectedDate}
            onSelect={onSelect}
            width={width}
          />
        )}
        getItemLayout={(_, index) => ({
          index,
          length: width,
          offset: width * index,
        })}
        initialScrollIndex={SELECTED_PAGE_INDEX}
        initialNumToRender={1}
        onMomentumScrollEnd={handleSwipeEnd}
        style={styles.pager}
      />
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
  pager: {
    flexGrow: 0,
    flexShrink: 0,
    height: WEEK_STRIP_HEIGHT,
    marginBottom: SPACING.xs,
  },
  week: { flexDirection: 'row' },
});
