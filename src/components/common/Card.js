import { StyleSheet, View } from 'react-native';
import { RADII, SPACING, TONES } from '../../config/theme';
import { useAppTheme } from '../../hooks/useAppTheme';
import { Touchable } from './Touchable';

/**
 * A rounded surface that spaces its children. `tone` tints it; `onPress` makes it one button.
 * `style` lays out the children, and `frameStyle` positions the card.
 */
export function Card({
  tone,
  onPress,
  isPadded = true,
  frameStyle: extraFrameStyle,
  style,
  children,
  ...props
}) {
  const { colors } = useAppTheme();
  const backgroundColor = colors[TONES[tone]?.background ?? 'surface'];
  const borderColor = tone ? backgroundColor : colors.outlineVariant;
  const frameStyle = [
    styles.card,
    { backgroundColor, borderColor },
    extraFrameStyle,
  ];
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
