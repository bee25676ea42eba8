import { StyleSheet, View } from 'react-native';
import { useSelector } from 'react-redux';
import { SPACING } from '../../config/theme';
import { listActiveMemberships } from '../../domain/team/careTeam';
import { isFeverAlertPending } from '../../domain/tracking/fever';
import { useAnnouncement } from '../../hooks/useAnnouncement';
import { useRecords } from '../../hooks/useRecords';
import { selectUser } from '../../store/selectors';
import { AppText } from '../common/AppText';
import { Icon } from '../common/Icon';

const PENDING_STATUS = {
  icon: 'cloud-upload-outline',
  message:
    'The alert has not left this phone yet. Tell the other caregivers yourself.',
};
const PENDING_EDIT_STATUS = {
  icon: 'cloud-upload-outline',
  message:
    'Your change has not left this phone yet. Tell the other caregivers yourself.',
};
const SENT_STATUS = {
  icon: 'check-circle-outline',
  message: 'Alert sent. The other caregivers may not have seen it yet.',
};

function findAlertStatus(fevers, userId, otherMemberships) {
  if (fevers.some(isFeverAlertPending)) {
    return PENDING_STATUS;
  }
  if (fevers.some(({ isPending }) => isPending)) {
    return PENDING_EDIT_STATUS;
  }
  const [{ feverReportedAt, by, updatedBy }] = fevers;
  const hasRecipient = otherMemberships.some(
    ({ joinedAt }) => joinedAt <= feverReportedAt,
  );
  return feverReportedAt && hasRecipient && [by, updatedBy].includes(userId)
    ? SENT_STATUS
    : null;
}

/** The alert's delivery status, shown to the author of `fevers` if the team has other caregivers. */
export function FeverAlertStatus({ fevers }) {
  const userId = useSelector(state => selectUser(state)?.id);
  const otherMemberships = listActiveMemberships(
    useRecords('membership'),
  ).filter(membership => membership.userId !== userId);
  const status =
    otherMemberships.length > 0
      ? findAlertStatus(fevers, userId, otherMemberships)
      : null;
  useAnnouncement(status?.message);
  if (!status) {
    return null;
  }
  return (
    <View style={styles.row}>
      <Icon name={status.icon} size={18} color="onAlert" />
      <AppText variant="label" color="onAlert" style={styles.message}>
        {status.message}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', gap: SPACING.sm },
  message: { flex: 1 },
});
