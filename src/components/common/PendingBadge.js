import { StyleSheet, View } from 'react-native';
import { SPACING } from '../../config/theme';
import { AppText } from './AppText';
import { Icon } from './Icon';

/** Marks something that is saved on this phone and has not reached the other caregivers. */
export function PendingBadge({ label = 'Waiting to send' }) {
  return (
    <View style={styles.badge}>
      <Icon name="cloud-upload-outline" size={15} color="onInfoContainer" />
      <AppText variant="chip" color="onInfoContainer" style={styles.label}>
        {label}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  badge: { flexDirection: 'row', alignItems: 'center', gap: SPACING.xs },
  label: { flexShrink: 1 },
});
