import { StyleSheet, View } from 'react-native';
import { usePressGuard } from '../../hooks/usePressGuard';

/**
 * Ignores touches for a moment after `layoutKey` changes, so that the second tap of a double tap
 * cannot reach a control that moved. An enclosing scroll view still scrolls.
 */
export function PressGuard({ layoutKey, isInitiallyGuarded, style, children }) {
  const isGuarded = usePressGuard(layoutKey, { isInitiallyGuarded });
  return (
    <View
      collapsable={false}
      style={[style, isGuarded ? styles.guarded : styles.unguarded]}
    >
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  guarded: { pointerEvents: 'box-only' },
  unguarded: { pointerEvents: 'auto' },
});
