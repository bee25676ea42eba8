import { useState } from 'react';
import { StyleSheet, View, useWindowDimensions } from 'react-native';
import { SPACING } from '../../config/theme';

// The screen's margin and the card's border on both sides.
const ESTIMATED_HORIZONTAL_INSET = 2 * (SPACING.lg + 1);

/** Spans a padded card from edge to edge and calls `children(width)`, since a chart needs a width. */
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
  frame: { marginHorizontal: -SPACING.lg },
});
