import { useStore } from 'react-redux';
import { joinSentences } from '../../domain/format/text';
import { describeUnsentLoss } from '../../domain/records/syncStatus';
import { listActiveMemberships } from '../../domain/team/careTeam';
import { getFirstName } from '../../domain/team/people';
import { useDialogs } from '../../hooks/useDialogs';
import { usePatient } from '../../hooks/usePatient';
import { useRecords } from '../../hooks/useRecords';
import { useServices } from '../../hooks/useServices';
import { useSnackbar } from '../../hooks/useSnackbar';
import { selectUnsentCounts } from '../../store/selectors/unsentSelectors';

/** Returns the changes to the patient's team. Each requires confirmation, and rejects if the server refuses. */
export function useMembershipActions() {
  const store = useStore();
  const { team } = useServices();
  const { confirm, chooseOption } = useDialogs();
  const { showSnackbar } = useSnackbar();
  const { id: patientId, name, role } = usePatient();
  const memberships = listActiveMemberships(useRecords('membership'));
  const childName = getFirstName(name);

  async function removeCaregiver({ userId, displayName }) {
    const isConfirmed = await confirm({
      title: `Remove ${displayName}?`,
      message: `${displayName} loses access to ${childName}’s information at once, and anything they haven’t sent yet is lost. Their past entries stay.`,
      icon: 'account-remove-outline',
      confirmLabel: 'Remove',
      isDestructive: true,
    });
    if (isConfirmed) {
      await team.removeCaregiver({ patientId, userId });
      showSnackbar(`${displayName} was removed`);
    }
  }

  /** Resolves to whether the ownership changed. */
  async function transferOwnership({ userId, displayName }) {
    const isConfirmed = await confirm({
      title: `Make ${displayName} the owner?`,
      message: `You become a caregiver. Only ${displayName} will be able to invite or remove people, delete ${childName}’s information, or make you the owner again.`,
      icon: 'account-star-outline',
      confirmLabel: 'Make owner',
    });
    if (isConfirmed) {
      await team.transferOwnership({ patientId, userId });
      showSnackbar(`${displayName} is now the owner`);
    }
    return isConfirmed;
  }

  async function chooseNextOwner() {
    const membership = await chooseOption({
      title: 'Choose a new owner first',
      message: `${childName}’s team needs an owner after you leave.`,
      options: memberships
        .filter(candidate => candidate.role !== 'owner')
        .map(candidate => ({
          value: candidate,
          label: candidate.displayName,
          description: candidate.email,
          avatarName: candidate.displayName,
        })),
    });
    return membership !== null && transferOwnership(membership);
  }

  async function leaveTeam() {
    if (role === 'owner' && !(await chooseNextOwner())) {
      return;
    }
    const unsentLoss = describeUnsentLoss(
      selectUnsentCounts(store.getState(), patientId),
    );
    const isConfirmed = await confirm({
      title: `Leave ${childName}’s team?`,
      message: joinSentences([
        unsentLoss,
        `${childName}’s information and reminders are removed from this phone, and you would need a new invitation to return. Entries you have sent stay.`,
      ]),
      icon: 'account-arrow-right-outline',
      confirmLabel: 'Leave',
      isDestructive: true,
    });
    if (isConfirmed) {
      await team.leaveTeam(patientId);
      showSnackbar(`You left ${childName}’s team`);
    }
  }

  return { removeCaregiver, transferOwnership, leaveTeam };
}
