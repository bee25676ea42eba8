import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { SPACING } from '../../config/theme';
import { ScreenHeader } from './ScreenHeader';
import { ScrollContent } from './ScrollContent';

/** A pushed screen. With `isScrollable` false, `children` bring their own list and bottom inset. */
export function Screen({ title, action, isScrollable = true, children }) {
  const insets = useSafeAreaInsets();
  return (
    <View style={styles.screen}>
      <ScreenHeader title={title} action={action} />
      {isScrollable ? (
        <ScrollContent bottomPadding={insets.bottom + SPACING.xl}>
          {children}
        </ScrollContent>
      ) : (
        children
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1 },
});
