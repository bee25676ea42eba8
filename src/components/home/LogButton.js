import { useNavigation } from '@react-navigation/native';
import { LOG_ENTRY_TYPES } from '../../config/entryTypes';
import { getFirstName } from '../../domain/team/people';
import { useDialogs } from '../../hooks/useDialogs';
import { usePatient } from '../../hooks/usePatient';
import { useCareMenuOptions } from '../care/useCareMenuOptions';
import { HeaderButton } from '../common/HeaderButton';

const OPTIONS = LOG_ENTRY_TYPES.map(
  ({ routeName, label, description, icon }) => ({
    value: routeName,
    label,
    description,
    icon,
    tone: 'primary',
  }),
);

/** The Log button of Home's header, which offers a menu of forms. */
export function LogButton() {
  const navigation = useNavigation();
  const { chooseOption } = useDialogs();
  const patient = usePatient();
  const careOptions = useCareMenuOptions();

  async function openChosenForm() {
    const routeName = await chooseOption({
      title: `Log for ${getFirstName(patient.name)}`,
      options: [...OPTIONS, ...careOptions],
    });
    if (routeName) {
      navigation.navigate(routeName);
    }
  }

  return <HeaderButton label="Log" onPress={openChosenForm} />;
}
