import { useNavigation } from '@react-navigation/native';
import { findOnCallProvider, sortProviders } from '../../domain/team/careTeam';
import { useRecords } from '../../hooks/useRecords';
import { AppButton } from '../common/AppButton';
import { AppText } from '../common/AppText';
import { ListCard } from '../common/ListCard';
import { ListRow } from '../common/ListRow';
import { PendingBadge } from '../common/PendingBadge';
import { SectionHeader } from '../common/SectionHeader';
import { CallButton } from './CallButton';

function ProviderRow({ provider, isOnCall }) {
  const { id: providerId, name, specialty, phone, notes, isPending } = provider;
  const navigation = useNavigation();
  return (
    <ListRow
      icon={isOnCall ? 'phone-alert-outline' : 'stethoscope'}
      tone={isOnCall ? 'error' : 'info'}
      title={name}
      subtitle={specialty}
      accessibilityHint="Edits this provider"
      onPress={() => navigation.navigate('ProviderForm', { providerId })}
      action={phone && <CallButton name={name} phone={phone} />}
    >
      {phone && <AppText variant="secondary">{phone}</AppText>}
      {isOnCall && (
        <AppText variant="chip" color="error">
          Shown with fever alerts
        </AppText>
      )}
      {notes && <AppText variant="secondary">{notes}</AppText>}
      {isPending && <PendingBadge />}
    </ListRow>
  );
}

/** The medical providers, the on-call number first. */
export function ProviderSection() {
  const navigation = useNavigation();
  const providers = useRecords('provider');
  const onCallProvider = findOnCallProvider(providers);
  return (
    <>
      <SectionHeader title="Medical providers" />
      <ListCard>
        {!onCallProvider && (
          <ListRow
            icon="phone-plus-outline"
            tone="warning"
            title="Add the on-call number"
            subtitle="Who to call about a fever"
            onPress={() =>
              navigation.navigate('ProviderForm', { isOnCall: true })
            }
          />
        )}
        {sortProviders(providers).map(provider => (
          <ProviderRow
            key={provider.id}
            provider={provider}
            isOnCall={provider === onCallProvider}
          />
        ))}
      </ListCard>
      <AppButton
        label="Add a provider"
        icon="plus"
        variant="text"
        onPress={() => navigation.navigate('ProviderForm')}
      />
    </>
  );
}
