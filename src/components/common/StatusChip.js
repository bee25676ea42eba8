import { StyleSheet, View } from 'react-native';
import { RADII, SPACING, TONES } from '../../config/theme';
import { useAppTheme } from '../../hooks/useAppTheme';
import { AppText } from './AppText';
import { Icon } from './Icon';

/** A status as word, icon and color together. It is not pressable. */
export function StatusChip({ label, icon, tone = 'neutral', style }) {
  const { colors } = useAppTheme();
  const { background, foreground } = TONES[tone];
  return (
    <View style={[styles.chip, { backgroundColor: colors[background] }, style]}>
      {icon && <Icon name={icon} size={15} color={foreground} />}
      <AppText variant="chip" color={foreground} style={styles.label}>
        {label}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  chip: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.xs,
    maxWidth: '100%',
    pointerEvents: 'none',
    paddingHorizontal: 10,
    paddingVertical: SPACING.xs,
    borderRadius: RADII.control,
  },
  label: { flexShrink: 1 },
});
