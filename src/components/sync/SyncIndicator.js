import { useNavigation } from '@react-navigation/native';
import { StyleSheet } from 'react-native';
import { RADII, SPACING, TOUCH_TARGET_SIZE } from '../../config/theme';
import { CONNECTION_PROBLEMS } from '../../domain/records/syncStatus';
import { useAnnouncement } from '../../hooks/useAnnouncement';
import { AppText } from '../common/AppText';
import { Icon } from '../common/Icon';
import { Touchable } from '../common/Touchable';
import { useSyncSummary } from './useSyncSummary';

/** The sync status on the header color, as a button that opens the details. */
export function SyncIndicator() {
  const navigation = useNavigation();
  const { state, label, icon } = useSyncSummary();
  const hasProblem = ['offline', 'failing', 'behind'].includes(state);
  const color = hasProblem ? 'accent' : 'onHeaderVariant';
  useAnnouncement(
    hasProblem ? (CONNECTION_PROBLEMS[state]?.title ?? label) : null,
  );
  return (
    <Touchable
      onPress={() => navigation.navigate('SyncStatus')}
      aria-label={`Sync status: ${label}`}
      style={styles.button}
      contentStyle={styles.content}
    >
      <Icon name={icon} size={16} color={color} />
      <AppText variant="secondary" color={color} maxFontSizeMultiplier={1.3}>
        {label}
      </AppText>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    alignSelf: 'flex-start',
    justifyContent: 'flex-start',
    minHeight: TOUCH_TARGET_SIZE,
    borderRadius: RADII.control,
  },
  content: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.xs,
    paddingRight: SPACING.sm,
  },
});
