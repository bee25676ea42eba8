import { StyleSheet, View } from 'react-native';
import { RADII, SPACING, TONES } from '../../config/theme';
import { useAppTheme } from '../../hooks/useAppTheme';
import { Touchable } from './Touchable';

/** A rounded surface that spaces its children. `tone` tints it; `onPress` makes it one button. */
export function Card({
  tone,
  onPress,
  isPadded = true,
  style,
  children,
  ...props
}) {
  const { colors } = useAppTheme();
  const backgroundColor = colors[TONES[tone]?.background ?? 'surface'];
  const borderColor = tone ? backgroundColor : colors.outlineVariant;
  const frameStyle = [styles.card, { backgroundColor, borderColor }];
  const contentStyle = [isPadded && styles.padded, style];
  if (onPress) {
    return (
      <Touchable
        onPress={() => onPress()}
        style={frameStyle}
        contentStyle={contentStyle}
        {...props}
      >
        {children}
      </Touchable>
    );
  }
  return (
    <View style={[frameStyle, contentStyle]} {...props}>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  card: { borderRadius: RADII.card, borderWidth: 1, overflow: 'hidden' },
  padded: { padding: SPACING.lg, gap: SPACING.md },
});
