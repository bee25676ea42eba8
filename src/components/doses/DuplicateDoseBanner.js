import { useNavigation } from '@react-navigation/native';
import { describeDose } from '../../domain/doses/doseDescriptions';
import { getLogReference } from '../../domain/doses/doses';
import { useFormatters } from '../../hooks/useFormatters';
import { AppButton } from '../common/AppButton';
import { Banner } from '../common/Banner';

/** The alert for the unanswered duplicate `doseLog`, with a button that opens its sheet. */
export function DuplicateDoseBanner({ doseLog }) {
  const navigation = useNavigation();
  const formatters = useFormatters();
  const description = describeDose(doseLog, formatters);
  const reference = getLogReference(doseLog, formatters.timeZone);
  return (
    <Banner
      tone="warning"
      title="A dose was logged twice"
      message={description}
    >
      <AppButton
        label="Check it now"
        accessibilityLabel={`Check it now: ${description}`}
        onPress={() => navigation.navigate('DuplicateDose', reference)}
      />
    </Banner>
  );
}
