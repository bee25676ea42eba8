import { useNavigation } from '@react-navigation/native';
import { ENTRY_TYPES } from '../../config/entryTypes';
import { getFirstName } from '../../domain/team/people';
import { useDialogs } from '../../hooks/useDialogs';
import { usePatient } from '../../hooks/usePatient';
import { FloatingButton } from '../common/FloatingButton';

const OPTIONS = Object.values(ENTRY_TYPES).map(
  ({ routeName, label, description, icon }) => ({
    value: routeName,
    label,
    description,
    icon,
    tone: 'primary',
  }),
);

/** Home's floating button, which offers the mood, side effect and blood count forms. */
export function LogShortcutButton() {
  const navigation = useNavigation();
  const { chooseOption } = useDialogs();
  const patient = usePatient();

  async function openChosenForm() {
    const routeName = await chooseOption({
      title: `Log for ${getFirstName(patient.name)}`,
      options: OPTIONS,
    });
    if (routeName) {
      navigation.navigate(routeName);
    }
  }

  return <FloatingButton label="Log" onPress={openChosenForm} />;
}
