import { StyleSheet, View } from 'react-native';
import { RADII } from '../../config/theme';
import { useAdapters } from '../../hooks/useAdapters';
import { useAppTheme } from '../../hooks/useAppTheme';
import { ListRow } from './ListRow';

/** A `ListRow` that is one switch, so that the whole row is its touch target. */
export function SwitchRow({ value, onChange, isDisabled = false, ...props }) {
  const { colors } = useAppTheme();
  const { hapticFeedback } = useAdapters();

  function toggleValue() {
    hapticFeedback.notifySelection();
    onChange(!value);
  }

  return (
    <ListRow
      role="switch"
      aria-checked={value}
      aria-label={props.title}
      accessibilityHint={props.subtitle}
      disabled={isDisabled}
      onPress={toggleValue}
      trailing={
        <View
          style={[
            styles.track,
            value && styles.trackOn,
            isDisabled && styles.disabled,
            { backgroundColor: value ? colors.primary : colors.outline },
          ]}
        >
          <View
            style={[
              styles.thumb,
              {
                backgroundColor: value ? colors.onPrimary : colors.switchThumb,
              },
            ]}
          />
        </View>
      }
      {...props}
    />
  );
}

const styles = StyleSheet.create({
  track: { width: 50, height: 30, padding: 3, borderRadius: RADII.pill },
  trackOn: { alignItems: 'flex-end' },
  thumb: { width: 24, height: 24, borderRadius: RADII.pill },
  disabled: { opacity: 0.5 },
});
