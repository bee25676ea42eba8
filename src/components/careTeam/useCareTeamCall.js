import { useNavigation } from '@react-navigation/native';
import { findOnCallProvider } from '../../domain/team/careTeam';
import { useDialogs } from '../../hooks/useDialogs';
import { useRecords } from '../../hooks/useRecords';
import { usePhoneCall } from './usePhoneCall';

/**
 * Returns `{label, icon, onPress}` for a button that calls the on-call number. Without one it
 * offers the providers that have a number, and without any it opens the provider form.
 */
export function useCareTeamCall() {
  const navigation = useNavigation();
  const { chooseOption } = useDialogs();
  const callPhoneNumber = usePhoneCall();
  const providers = useRecords('provider').filter(provider => provider.phone);

  async function callCareTeam() {
    const phoneNumber =
      findOnCallProvider(providers)?.phone ??
      (await chooseOption({
        title: 'Who do you want to call?',
        options: providers.map(({ name, phone }) => ({
          value: phone,
          label: name,
          description: phone,
          icon: 'phone',
        })),
      }));
    if (phoneNumber) {
      await callPhoneNumber(phoneNumber);
    }
  }

  if (providers.length === 0) {
    return {
      label: 'Add a number to call',
      icon: 'phone-plus',
      onPress: () => navigation.navigate('ProviderForm', { isOnCall: true }),
    };
  }
  return { label: 'Call the care team', icon: 'phone', onPress: callCareTeam };
}
