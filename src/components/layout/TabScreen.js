import { StyleSheet, View, useWindowDimensions } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { SPACING } from '../../config/theme';
import { AppText } from '../common/AppText';
import { HeaderButton } from '../common/HeaderButton';
import { FeverStrip } from '../track/FeverStrip';
import { PatientSwitcher } from './PatientSwitcher';

// The window width, in points at the default text size, from which Add has room for its word.
const ADD_LABEL_WINDOW_WIDTH = 360;

/**
 * A dashboard tab: its title, the patient switcher, any active fever and pinned `controls`.
 * `addAction` is `{label, onPress}` of its Add button. `children` are a `ScrollContent` or a list.
 */
export function TabScreen({
  title,
  addAction,
  controls,
  hasFeverStrip = true,
  children,
}) {
  const insets = useSafeAreaInsets();
  const { width, fontScale } = useWindowDimensions();
  const hasAddLabel = width / fontScale >= ADD_LABEL_WINDOW_WIDTH;
  return (
    <View style={styles.screen}>
      <View style={[styles.header, { paddingTop: insets.top + SPACING.sm }]}>
        <View style={styles.titleRow}>
          <AppText variant="screenTitle" style={styles.title}>
            {title}
          </AppText>
          <PatientSwitcher />
          {addAction && (
            <HeaderButton
              label={hasAddLabel ? 'Add' : null}
              accessibilityLabel={addAction.label}
              onPress={addAction.onPress}
            />
          )}
        </View>
        {hasFeverStrip && <FeverStrip />}
        {controls}
      </View>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1 },
  header: {
    gap: SPACING.sm,
    paddingHorizontal: SPACING.lg,
    paddingBottom: SPACING.sm,
  },
  titleRow: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.sm,
  },
  title: { flexGrow: 1 },
});
