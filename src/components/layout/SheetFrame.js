import { useMemo, useState } from 'react';
import {
  Animated,
  PanResponder,
  Pressable,
  StyleSheet,
  View,
} from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { RADII, SPACING, TOUCH_TARGET_SIZE } from '../../config/theme';
import { useAppTheme } from '../../hooks/useAppTheme';

const CLOSE_DRAG_DISTANCE = 64;

/** A bottom sheet's surface. A press above it or a drag down on its handle calls `onClose`. */
export function SheetFrame({ onClose, children }) {
  const { colors } = useAppTheme();
  const insets = useSafeAreaInsets();
  const [dragOffset] = useState(() => new Animated.Value(0));
  const panResponder = useMemo(
    () =>
      PanResponder.create({
        onStartShouldSetPanResponder: () => true,
        onPanResponderMove: (_, { dy }) => dragOffset.setValue(Math.max(0, dy)),
        onPanResponderEnd: (_, { dy }) => {
          Animated.spring(dragOffset, {
            toValue: 0,
            useNativeDriver: true,
          }).start();
          if (dy > CLOSE_DRAG_DISTANCE) {
            onClose();
          }
        },
      }),
    [dragOffset, onClose],
  );

  return (
    <View
      // A flattened view does not receive VoiceOver's escape gesture.
      collapsable={false}
      onAccessibilityEscape={onClose}
      style={styles.container}
    >
      <Pressable
        role="button"
        aria-label="Close"
        onPress={() => onClose()}
        style={[styles.backdrop, { minHeight: insets.top + TOUCH_TARGET_SIZE }]}
      />
      <Animated.View
        style={[
          styles.sheet,
          {
            backgroundColor: colors.surface,
            transform: [{ translateY: dragOffset }],
          },
        ]}
      >
        <View style={styles.handleArea} {...panResponder.panHandlers}>
          <View
            style={[styles.handle, { backgroundColor: colors.outlineVariant }]}
          />
        </View>
        {children}
      </Animated.View>
    </View>
  );
}

const styles = StyleSheet.create({
  container: { flex: 1 },
  backdrop: { flexGrow: 1 },
  sheet: {
    flexShrink: 1,
    borderTopLeftRadius: RADII.sheet,
    borderTopRightRadius: RADII.sheet,
  },
  handleArea: {
    alignItems: 'center',
    paddingTop: SPACING.md,
    paddingBottom: SPACING.lg,
  },
  handle: { width: 40, height: 4, borderRadius: RADII.pill },
});
