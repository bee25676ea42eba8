import upperFirst from 'lodash/upperFirst';
import { describeExpiry } from '../../domain/team/invitations';
import { useAction } from '../../hooks/useAction';
import { useDialogs } from '../../hooks/useDialogs';
import { useNow } from '../../hooks/useNow';
import { useServices } from '../../hooks/useServices';
import { useSnackbar } from '../../hooks/useSnackbar';
import { AppButton } from '../common/AppButton';
import { Banner } from '../common/Banner';
import { ButtonRow } from '../common/ButtonRow';

/** An invitation that the user received, with Decline and Accept. */
export function InvitationCard({ invitation }) {
  const { id, inviterName, patientName } = invitation;
  const { team } = useServices();
  const { confirm } = useDialogs();
  const { showSnackbar } = useSnackbar();
  const now = useNow();
  const [runAccept, isAccepting] = useAction();
  const [runDecline, isDeclining] = useAction();

  async function acceptInvitation() {
    await team.acceptInvitation(id);
    showSnackbar(`You joined ${patientName}’s team`);
  }

  async function declineInvitation() {
    const isConfirmed = await confirm({
      title: 'Decline this invitation?',
      message: `To help care for ${patientName} later, you would need a new invitation from ${inviterName ?? 'the team’s owner'}.`,
      confirmLabel: 'Decline invitation',
      isDestructive: true,
    });
    if (isConfirmed) {
      await team.declineInvitation(id);
    }
  }

  return (
    <Banner
      tone="warning"
      icon="email-heart-outline"
      title={
        inviterName
          ? `${inviterName} invited you to help care for ${patientName}`
          : `You’re invited to help care for ${patientName}`
      }
      message={upperFirst(describeExpiry(invitation, now))}
    >
      <ButtonRow>
        <AppButton
          label="Decline"
          accessibilityLabel={`Decline the invitation for ${patientName}`}
          variant="outlined"
          isLoading={isDeclining}
          isDisabled={isAccepting}
          onPress={() => runDecline(declineInvitation)}
        />
        <AppButton
          label="Accept"
          accessibilityLabel={`Accept the invitation for ${patientName}`}
          isLoading={isAccepting}
          isDisabled={isDeclining}
          onPress={() => runAccept(acceptInvitation)}
        />
      </ButtonRow>
    </Banner>
  );
}
