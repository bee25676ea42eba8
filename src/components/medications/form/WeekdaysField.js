import xor from 'lodash/xor';
import { useController } from 'react-hook-form';
import { StyleSheet, View, useWindowDimensions } from 'react-native';
import { RADII, SPACING, TOUCH_TARGET_SIZE } from '../../../config/theme';
import { WEEKDAY_NAMES } from '../../../domain/format/doseFormats';
import { ChoiceChip } from '../../common/ChoiceChip';
import { Field } from '../../forms/Field';

const WEEKDAYS_FROM_SUNDAY = [7, 1, 2, 3, 4, 5, 6];

/** Picks the ISO weekdays of the form value `name`. */
export function WeekdaysField({ name }) {
  const { field, fieldState } = useController({ name });
  const { width, fontScale } = useWindowDimensions();
  const fitsOneRow =
    width - 2 * SPACING.lg >=
    WEEKDAYS_FROM_SUNDAY.length * TOUCH_TARGET_SIZE * Math.max(1, fontScale);
  return (
    <Field error={fieldState.error?.message}>
      <View
        role="group"
        aria-label="Days of the week"
        style={fitsOneRow ? styles.row : styles.grid}
      >
        {WEEKDAYS_FROM_SUNDAY.map(weekday => (
          <ChoiceChip
            key={weekday}
            role="checkbox"
            label={WEEKDAY_NAMES[weekday].slice(0, 3)}
            aria-label={WEEKDAY_NAMES[weekday]}
            isSelected={field.value.includes(weekday)}
            onPress={() => field.onChange(xor(field.value, [weekday]))}
            style={[styles.day, !fitsOneRow && styles.gridDay]}
            contentStyle={styles.dayContent}
          />
        ))}
      </View>
    </Field>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', justifyContent: 'space-between' },
  grid: { flexDirection: 'row', flexWrap: 'wrap', gap: SPACING.sm },
  gridDay: { minWidth: '22%' },
  day: { borderRadius: RADII.pill },
  dayContent: {
    alignItems: 'center',
    justifyContent: 'center',
    paddingHorizontal: SPACING.xs,
  },
});
