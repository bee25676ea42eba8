import { useNavigation } from '@react-navigation/native';
import { AppButton } from '../common/AppButton';
import { Sheet } from '../layout/Sheet';

/** The sheet in place of an appointment that has been deleted. */
export function MissingAppointmentSheet() {
  const navigation = useNavigation();
  return (
    <Sheet
      icon="calendar-remove-outline"
      title="This appointment was deleted"
      message="It is no longer on the schedule."
    >
      <AppButton label="OK" onPress={navigation.goBack} />
    </Sheet>
  );
}
