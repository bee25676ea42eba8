import { StyleSheet, View } from 'react-native';
import { TouchableRipple } from 'react-native-paper';

/**
 * A pressable area with the platform's press feedback. `style` shapes the area and
 * `contentStyle` lays out its children, which are centered vertically in it.
 */
export function Touchable({
  style,
  contentStyle,
  children,
  role = 'button',
  ...props
}) {
  return (
    <TouchableRipple
      // Android then draws the ripple above the children and clips it to the rounded corners.
      borderless
      role={role}
      style={[styles.area, style]}
      {...props}
    >
      <View style={contentStyle}>{children}</View>
    </TouchableRipple>
  );
}

const styles = StyleSheet.create({
  // Centered, not stretched: inside a row, Yoga gives the parent of a `flexGrow` child all the
  // available height.
  area: { justifyContent: 'center', overflow: 'hidden' },
});
