import { StyleSheet } from 'react-native';
import { RADII, TONES, TOUCH_TARGET_SIZE } from '../../config/theme';
import { useAppTheme } from '../../hooks/useAppTheme';
import { Icon } from './Icon';
import { Touchable } from './Touchable';

/** A round icon-only button. `label` is its accessible name; `tone` adds a tinted background. */
export function IconButton({ icon, label, onPress, tone, color, style }) {
  const { colors } = useAppTheme();
  const { background, foreground } = TONES[tone] ?? {};
  return (
    <Touchable
      onPress={() => onPress()}
      aria-label={label}
      style={[styles.button, { backgroundColor: colors[background] }, style]}
      contentStyle={styles.content}
    >
      <Icon name={icon} size={24} color={color ?? foreground} />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    width: TOUCH_TARGET_SIZE,
    height: TOUCH_TARGET_SIZE,
    borderRadius: RADII.pill,
  },
  content: { alignItems: 'center', justifyContent: 'center' },
});
