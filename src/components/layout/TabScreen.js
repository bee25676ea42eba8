import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { SPACING } from '../../config/theme';
import { AppText } from '../common/AppText';
import { FeverStrip } from '../track/FeverStrip';
import { PatientSwitcher } from './PatientSwitcher';

/**
 * A dashboard tab: its title, the patient switcher, any active fever and pinned `controls`.
 * `children` are a `ScrollContent` or a virtualized list, then an optional `FloatingButton`.
 */
export function TabScreen({ title, controls, hasFeverStrip = true, children }) {
  const insets = useSafeAreaInsets();
  return (
    <View style={styles.screen}>
      <View style={[styles.header, { paddingTop: insets.top + SPACING.sm }]}>
        <View style={styles.titleRow}>
          <AppText variant="screenTitle">{title}</AppText>
          <PatientSwitcher />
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
    justifyContent: 'space-between',
    gap: SPACING.sm,
  },
});
