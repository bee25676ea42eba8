import { joinDetails } from '../../domain/format/text';
import { describeExpiry } from '../../domain/team/invitations';
import { useDialogs } from '../../hooks/useDialogs';
import { useFontScale } from '../../hooks/useFontScale';
import { useNow } from '../../hooks/useNow';
import { usePatient } from '../../hooks/usePatient';
import { useServices } from '../../hooks/useServices';
import { useSnackbar } from '../../hooks/useSnackbar';
import { IconTile } from '../common/IconTile';
import { ListRow } from '../common/ListRow';
import { RowMenuButton } from './RowMenuButton';

/** An unanswered invitation, which the owner can send again or revoke. */
export function SentInvitationRow({ invitation }) {
  const { id: invitationId, patientId, email } = invitation;
  const { team } = useServices();
  const { confirm } = useDialogs();
  const { showSnackbar } = useSnackbar();
  const { isLargeText } = useFontScale();
  const isOwner = usePatient().role === 'owner';

  async function resendInvitation() {
    await team.resendInvitation({ patientId, invitationId });
    showSnackbar(`Invitation sent again to ${email}`);
  }

  async function revokeInvitation() {
    const isConfirmed = await confirm({
      title: 'Withdraw this invitation?',
      message: `${email} will no longer be able to join.`,
      confirmLabel: 'Withdraw',
      isDestructive: true,
    });
    if (isConfirmed) {
      await team.revokeInvitation({ patientId, invitationId });
      showSnackbar('Invitation withdrawn');
    }
  }

  const options = [
    {
      value: resendInvitation,
      label: 'Send again',
      icon: 'email-sync-outline',
    },
    {
      value: revokeInvitation,
      label: 'Withdraw invitation',
      icon: 'email-remove-outline',
      isDestructive: true,
    },
  ];
  return (
    <ListRow
      accessible
      leading={!isLargeText && <IconTile icon="email-outline" isRound />}
      title={email}
      subtitle={joinDetails(['Invited', describeExpiry(invitation, useNow())])}
      action={isOwner && <RowMenuButton title={email} options={options} />}
    />
  );
}
