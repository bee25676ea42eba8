import { StyleSheet, View } from 'react-native';
import { RADII, TONES } from '../../config/theme';
import { useAppTheme } from '../../hooks/useAppTheme';
import { Icon } from './Icon';

/** An icon on a tile tinted with a `TONES` key. */
export function IconTile({
  icon,
  tone = 'neutral',
  size = 44,
  isRound = false,
}) {
  const { colors } = useAppTheme();
  const { background, foreground } = TONES[tone];
  const borderRadius = isRound ? RADII.pill : RADII.control;
  return (
    <View
      style={[
        styles.tile,
        {
          width: size,
          height: size,
          borderRadius,
          backgroundColor: colors[background],
        },
      ]}
    >
      <Icon name={icon} size={size / 2} color={foreground} />
    </View>
  );
}

const styles = StyleSheet.create({
  tile: { alignItems: 'center', justifyContent: 'center' },
});
