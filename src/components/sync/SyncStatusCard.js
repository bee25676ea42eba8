import { StyleSheet, View } from 'react-native';
import { useSelector } from 'react-redux';
import { SPACING } from '../../config/theme';
import { formatTimeZone } from '../../domain/format/dateFormats';
import { joinDetails } from '../../domain/format/text';
import { CONNECTION_PROBLEMS } from '../../domain/records/syncStatus';
import { hasSameOffset } from '../../domain/time/timeZones';
import { useAction } from '../../hooks/useAction';
import { useAnnouncement } from '../../hooks/useAnnouncement';
import { useFormatters } from '../../hooks/useFormatters';
import { useNow } from '../../hooks/useNow';
import { useServices } from '../../hooks/useServices';
import { selectPatients, selectSyncStatus } from '../../store/selectors';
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
  behind: {
    tone: 'warning',
    title: 'Missing updates',
    message:
      'This phone doesn’t have everything that the others entered. Goldcrest keeps trying. Until then, check with the other caregivers before you give a dose.',
  },
  failing: {
    tone: 'warning',
    title: CONNECTION_PROBLEMS.failing.title,
    message:
      'Your connection works, but Goldcrest has a problem. What you enter is saved on this phone and sent later. Until then, check with the other caregivers before you give a dose.',
  },
  offline: {
    tone: 'warning',
    title: CONNECTION_PROBLEMS.offline.title,
    message:
      'What you enter is saved on this phone and sent when you reconnect. Until then, check with the other caregivers before you give a dose.',
  },
};

/** The state of the connection, the time of the last sync, and a button that syncs now. */
export function SyncStatusCard() {
  const { sync } = useServices();
  const { formatDayAndTime, timeZone } = useFormatters();
  const now = useNow();
  // The patients' sections below show their own time zones.
  const hasOtherZone = useSelector(selectPatients).some(
    patient => !hasSameOffset(now, patient.timeZone, timeZone),
  );
  const zoneLabel = hasOtherZone && formatTimeZone(timeZone);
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
              ? `Last synced: ${joinDetails([formatDayAndTime(lastSyncedAt), zoneLabel])}`
              : 'Not synced yet'}
          </AppText>
        </View>
      </View>
      <AppText>{message}</AppText>
      <AppButton
        label={tone === 'warning' ? 'Try again' : 'Sync now'}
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
