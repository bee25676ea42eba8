import { StyleSheet, View } from 'react-native';
import { RADII, SPACING, TOUCH_TARGET_SIZE } from '../../config/theme';
import { useAdapters } from '../../hooks/useAdapters';
import { useAppTheme } from '../../hooks/useAppTheme';
import { AppText } from './AppText';
import { Touchable } from './Touchable';

const SEGMENT_PADDING = 3;

/** A choice of one of a few `options` (`{value, label}`). `label` names the group for screen readers. */
export function SegmentedControl({ label, options, value, onChange }) {
  const { colors } = useAppTheme();
  const { hapticFeedback } = useAdapters();
  const selectedStyle = {
    backgroundColor: colors.surface,
    borderColor: colors.primary,
  };

  return (
    <View
      role="radiogroup"
      aria-label={label}
      style={[styles.track, { backgroundColor: colors.surfaceVariant }]}
    >
      {options.map(option => {
        const isSelected = option.value === value;
        return (
          <Touchable
            key={option.value}
            role="radio"
            aria-checked={isSelected}
            onPress={() => {
              hapticFeedback.notifySelection();
              onChange(option.value);
            }}
            style={styles.segment}
            contentStyle={[
              styles.content,
              { borderColor: colors.surfaceVariant },
              isSelected && selectedStyle,
            ]}
          >
            <AppText
              variant="label"
              color={isSelected ? 'primary' : 'onSurfaceVariant'}
              style={styles.label}
            >
              {option.label}
            </AppText>
          </Touchable>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  track: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    borderRadius: RADII.control,
  },
  segment: {
    flexGrow: 1,
    minWidth: TOUCH_TARGET_SIZE,
    maxWidth: '100%',
    padding: SEGMENT_PADDING,
    borderRadius: RADII.control,
  },
  content: {
    minHeight: TOUCH_TARGET_SIZE - 2 * SEGMENT_PADDING,
    justifyContent: 'center',
    padding: SPACING.xs,
    borderWidth: 1.5,
    borderRadius: RADII.control - SEGMENT_PADDING,
  },
  label: { textAlign: 'center' },
});
