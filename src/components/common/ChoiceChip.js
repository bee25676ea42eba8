import { StyleSheet } from 'react-native';
import { RADII, SPACING, TOUCH_TARGET_SIZE } from '../../config/theme';
import { useAppTheme } from '../../hooks/useAppTheme';
import { AppText } from './AppText';
import { Icon } from './Icon';
import { Touchable } from './Touchable';

/** A selectable chip. `role` is radio in a single choice and checkbox in a multiple one. */
export function ChoiceChip({
  label,
  icon,
  isSelected,
  onPress,
  role = 'radio',
  style,
  ...props
}) {
  const { colors } = useAppTheme();
  const foreground = isSelected ? 'onPrimary' : 'onSurface';
  return (
    <Touchable
      role={role}
      aria-checked={isSelected}
      aria-label={label}
      onPress={() => onPress()}
      style={[
        styles.chip,
        {
          backgroundColor: isSelected ? colors.primary : colors.surfaceVariant,
        },
        style,
      ]}
      contentStyle={styles.content}
      {...props}
    >
      {icon && <Icon name={icon} size={18} color={foreground} />}
      <AppText variant="label" color={foreground} style={styles.label}>
        {label}
      </AppText>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  chip: {
    minHeight: TOUCH_TARGET_SIZE,
    minWidth: TOUCH_TARGET_SIZE,
    maxWidth: '100%',
    borderRadius: RADII.control,
  },
  content: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 6,
    paddingHorizontal: SPACING.md,
  },
  label: { flexShrink: 1 },
});
