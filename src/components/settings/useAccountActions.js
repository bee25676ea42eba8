import { useNavigation } from '@react-navigation/native';
import { useStore } from 'react-redux';
import { describeSignOutRemoval } from '../../domain/calendar/calendarDescriptions';
import {
  joinSentences,
  formatCount,
  formatList,
} from '../../domain/format/text';
import { describeUnsentLoss } from '../../domain/records/syncStatus';
import { hasOtherCaregivers } from '../../domain/team/careTeam';
import { getFirstName } from '../../domain/team/people';
import { useDialogs } from '../../hooks/useDialogs';
import { useServices } from '../../hooks/useServices';
import { useSnackbar } from '../../hooks/useSnackbar';
import { selectPatients, selectRecords } from '../../store/selectors';
import { selectUnsentCounts } from '../../store/selectors/unsentSelectors';

/** Returns `signOut`, `signOutOtherPhones` and `deleteAccount`. Each first asks, naming what is lost. */
export function useAccountActions() {
  const navigation = useNavigation();
  const store = useStore();
  const { calendar, session, patients } = useServices();
  const { confirm } = useDialogs();
  const { showSnackbar } = useSnackbar();

  async function signOut() {
    const unsentLoss = describeUnsentLoss(selectUnsentCounts(store.getState()));
    const isConfirmed = await confirm({
      title: unsentLoss ? 'Sign out and lose what’s unsent?' : 'Sign out?',
      message: joinSentences([
        unsentLoss,
        unsentLoss && 'To keep everything, stay signed in until you’re online.',
        describeSignOutRemoval({
          canRemoveEvents: await calendar.canRemoveEvents(),
        }),
        'Everything you have sent will be here when you sign in again.',
      ]),
      icon: unsentLoss ? 'cloud-alert-outline' : 'logout',
      confirmLabel: unsentLoss ? 'Sign out anyway' : 'Sign out of this phone',
      cancelLabel: 'Stay signed in',
      isDestructive: Boolean(unsentLoss),
    });
    if (isConfirmed) {
      await session.signOut();
    }
  }

  async function signOutOtherPhones() {
    const isConfirmed = await confirm({
      title: 'Sign out your other phones?',
      message:
        'They lose access now, and erase Goldcrest’s information the next time they connect, including anything they haven’t sent. If a phone is lost, remove its passkey too.',
      icon: 'cellphone-remove',
      confirmLabel: 'Sign them out',
      isDestructive: true,
    });
    if (isConfirmed) {
      const phoneCount = await session.signOutOtherPhones();
      showSnackbar(
        phoneCount > 0
          ? `Signed out ${formatCount(phoneCount, 'other phone')}`
          : 'No other phone was signed in',
      );
    }
  }

  async function offerOwnershipTransfer({ id, name }) {
    const shouldOpen = await confirm({
      title: 'Choose a new owner first',
      message: `Other caregivers rely on ${getFirstName(name)}’s information. Make one of them the owner, then delete your account.`,
      icon: 'account-star-outline',
      confirmLabel: 'Open Care Team',
    });
    if (shouldOpen) {
      await patients.openPatient(id);
      navigation.navigate('CareTeam');
    }
  }

  async function deleteAccount() {
    const state = store.getState();
    const ownedPatients = selectPatients(state).filter(
      ({ role }) => role === 'owner',
    );
    const sharedPatient = ownedPatients.find(({ id }) =>
      hasOtherCaregivers(selectRecords(state, id, 'membership')),
    );
    if (sharedPatient) {
      await offerOwnershipTransfer(sharedPatient);
      return;
    }
    const isConfirmed = await confirm({
      title: 'Delete your account?',
      message: joinSentences([
        ownedPatients.length > 0 &&
          `You’re the only caregiver of ${formatList(ownedPatients.map(({ name }) => name))}, so all their records and photos are deleted too.`,
        describeUnsentLoss(selectUnsentCounts(state)),
        'Your name and e-mail address are erased. On other teams, your entries stay as “Former caregiver”. This can’t be undone.',
      ]),
      icon: 'delete-outline',
      confirmLabel: 'Delete my account',
      isDestructive: true,
    });
    if (isConfirmed) {
      await session.deleteAccount(ownedPatients.map(({ id }) => id));
      showSnackbar('Your account was deleted');
    }
  }

  return { signOut, signOutOtherPhones, deleteAccount };
}
