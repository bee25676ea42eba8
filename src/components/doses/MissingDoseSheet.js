import { useNavigation } from '@react-navigation/native';
import { AppButton } from '../common/AppButton';
import { Sheet } from '../layout/Sheet';

/** Replaces a sheet whose dose or log has been removed while it was open. */
export function MissingDoseSheet() {
  const navigation = useNavigation();
  return (
    <Sheet
      icon="calendar-remove-outline"
      title="This dose is no longer here"
      message="Its log was removed, or its schedule was changed."
    >
      <AppButton label="Done" variant="tonal" onPress={navigation.goBack} />
    </Sheet>
  );
}
