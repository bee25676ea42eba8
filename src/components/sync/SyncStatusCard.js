import { StyleSheet, View } from 'react-native';
import { useSelector } from 'react-redux';
import { SPACING } from '../../config/theme';
import { useAction } from '../../hooks/useAction';
import { useAnnouncement } from '../../hooks/useAnnouncement';
import { useFormatters } from '../../hooks/useFormatters';
import { useServices } from '../../hooks/useServices';
import { selectSyncStatus } from '../../store/selectors';
import { AppButton } from '../common/AppButton';
import { AppText } from '../common/AppText';
import { Card } from '../common/Card';
import { IconTile } from '../common/IconTile';
import { useSyncSummary } from './useSyncSummary';

const STATES = {
  current: {
    tone: 'primary',
    title: 'Up to date',
    message:
      'Everything you entered has been sent, and you have what the others have sent.',
  },
  checking: {
    tone: 'info',
    title: 'Checking for updates',
    message: 'Another caregiver may have logged something that isn’t here yet.',
  },
  sending: {
    tone: 'info',
    title: 'Sending your changes',
    message:
      'They’re saved on this phone, and Goldcrest keeps trying until they arrive.',
  },
  offline: {
    tone: 'warning',
    title: 'You’re offline',
    message:
      'What you enter is saved on this phone and sent when you reconnect. Until then, check with the other caregivers before you give a dose.',
  },
};

/** The state of the connection, the time of the last sync, and a button that syncs now. */
export function SyncStatusCard() {
  const { sync } = useServices();
  const { formatDayAndTime } = useFormatters();
  const [runAction, isSyncing] = useAction();
  const { lastSyncedAt } = useSelector(selectSyncStatus);
  const { state, icon } = useSyncSummary();
  const { tone, title, message } = STATES[state];
  useAnnouncement(isSyncing ? null : title);
  return (
    <Card>
      <View style={styles.row}>
        <IconTile icon={icon} tone={tone} size={56} />
        <View style={styles.text}>
          <AppText variant="sectionTitle">{title}</AppText>
          <AppText variant="secondary">
            {lastSyncedAt
              ? `Last synced: ${formatDayAndTime(lastSyncedAt)}`
              : 'Not synced yet'}
          </AppText>
        </View>
      </View>
      <AppText>{message}</AppText>
      <AppButton
        label={state === 'offline' ? 'Try again' : 'Sync now'}
        icon="refresh"
        variant={state === 'current' ? 'tonal' : 'filled'}
        isLoading={isSyncing}
        onPress={() => runAction(sync.syncNow)}
      />
    </Card>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: SPACING.md },
  text: { flex: 1 },
});
