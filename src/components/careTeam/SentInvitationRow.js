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

/** A sent invitation. The owner can send it again, or revoke it while it is unanswered. */
export function SentInvitationRow({ invitation }) {
  const { id: invitationId, patientId, email } = invitation;
  const { team } = useServices();
  const { confirm } = useDialogs();
  const { showSnackbar } = useSnackbar();
  const { isLargeText } = useFontScale();
  const isOwner = usePatient().role === 'owner';
  const now = useNow();
  const isDeclined = invitation.status === 'declined';

  async function resendInvitation() {
    await (isDeclined
      ? team.inviteCaregiver({ patientId, email })
      : team.resendInvitation({ patientId, invitationId }));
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
    !isDeclined && {
      value: revokeInvitation,
      label: 'Withdraw invitation',
      icon: 'email-remove-outline',
      isDestructive: true,
    },
  ].filter(Boolean);
  return (
    <ListRow
      accessible
      leading={
        !isLargeText && (
          <IconTile
            icon={isDeclined ? 'email-remove-outline' : 'email-outline'}
            isRound
          />
        )
      }
      title={email}
      subtitle={
        isDeclined
          ? 'Declined the invitation'
          : joinDetails(['Invited', describeExpiry(invitation, now)])
      }
      action={isOwner && <RowMenuButton title={email} options={options} />}
    />
  );
}
