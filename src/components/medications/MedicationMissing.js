import { useNavigation } from '@react-navigation/native';
import { AppButton } from '../common/AppButton';
import { EmptyState } from '../common/EmptyState';
import { Screen } from '../layout/Screen';

/** The fallback screen for a deleted medication. */
export function MedicationMissing() {
  const navigation = useNavigation();
  return (
    <Screen title="Medication">
      <EmptyState
        title="This medication was deleted"
        message="Doses that were logged for it stay in the agenda."
      >
        <AppButton label="Go back" onPress={navigation.goBack} />
      </EmptyState>
    </Screen>
  );
}
