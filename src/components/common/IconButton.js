import { StyleSheet } from 'react-native';
import { RADII, TONES, TOUCH_TARGET_SIZE } from '../../config/theme';
import { useAppTheme } from '../../hooks/useAppTheme';
import { Icon } from './Icon';
import { Touchable } from './Touchable';

/** A round icon-only button. `label` is its accessible name; `tone` adds a tinted background. */
export function IconButton({
  icon,
  label,
  onPress,
  isDisabled = false,
  tone,
  color,
  style,
}) {
  const { colors } = useAppTheme();
  const { background, foreground } = TONES[tone] ?? {};
  return (
    <Touchable
      onPress={() => onPress()}
      disabled={isDisabled}
      aria-label={label}
      style={[
        styles.button,
        { backgroundColor: colors[background] },
        isDisabled && styles.disabled,
        style,
      ]}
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
  disabled: { opacity: 0.35 },
  content: { alignItems: 'center', justifyContent: 'center' },
});
