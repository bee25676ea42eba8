import { StyleSheet, View } from 'react-native';
import { RADII } from '../../config/theme';
import { useAppTheme } from '../../hooks/useAppTheme';

/** A determinate bar. `progress` is 0 to 1; `label` is its accessible name; `color` is a theme color token. */
export function ProgressBar({ progress, label, color = 'primary' }) {
  const { colors } = useAppTheme();
  const percent = Math.round(progress * 100);
  return (
    <View
      accessible
      role="progressbar"
      aria-label={label}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={percent}
      style={[styles.track, { backgroundColor: colors.surfaceVariant }]}
    >
      <View
        style={[
          styles.track,
          { width: `${percent}%`, backgroundColor: colors[color] },
        ]}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  track: { height: 6, borderRadius: RADII.pill },
});
