import { useState } from 'react';
import { StyleSheet, View, useWindowDimensions } from 'react-native';
import { SPACING } from '../../config/theme';

// The screen's margin, the card's border and the rest of its padding, on both sides.
const ESTIMATED_HORIZONTAL_INSET = 2 * (SPACING.lg + 1 + SPACING.sm);

/** Calls `children(width)` with the width of a chart, whose own padding overlaps its card's. */
export function ChartFrame({ style, children }) {
  const { width: windowWidth } = useWindowDimensions();
  const [measuredWidth, setMeasuredWidth] = useState(0);
  return (
    <View
      onLayout={event => setMeasuredWidth(event.nativeEvent.layout.width)}
      style={[styles.frame, style]}
    >
      {children(measuredWidth || windowWidth - ESTIMATED_HORIZONTAL_INSET)}
    </View>
  );
}

const styles = StyleSheet.create({
  frame: { marginHorizontal: -SPACING.sm },
});
