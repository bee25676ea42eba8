import { useState } from 'react';
import { useController } from 'react-hook-form';
import { StyleSheet } from 'react-native';
import { RADII, SPACING, TOUCH_TARGET_SIZE } from '../../config/theme';
import { useFormatters } from '../../hooks/useFormatters';
import { AppText } from '../common/AppText';
import { Icon } from '../common/Icon';
import { Touchable } from '../common/Touchable';
import { DateTimeField } from '../forms/DateTimeField';

/** The instant `name` as one line, which becomes date and time pickers when it is pressed. */
export function EntryTimeField({ name }) {
  const { today, formatDayAndTime } = useFormatters();
  const { field, fieldState } = useController({ name });
  const [isExpanded, setIsExpanded] = useState(false);

  if (isExpanded || fieldState.invalid) {
    return <DateTimeField name={name} label="When" maximumDate={today} />;
  }
  const text = formatDayAndTime(field.value);
  return (
    <Touchable
      aria-label={`${text}, change the time`}
      onPress={() => setIsExpanded(true)}
      style={styles.button}
      contentStyle={styles.content}
    >
      <Icon name="clock-outline" size={20} />
      <AppText style={styles.text}>{text}</AppText>
      <AppText variant="label" color="primary">
        Change
      </AppText>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    minHeight: TOUCH_TARGET_SIZE,
    marginVertical: -SPACING.sm,
    borderRadius: RADII.control,
  },
  content: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.sm,
    paddingHorizontal: SPACING.xs,
  },
  text: { flex: 1 },
});
