import { useNavigation } from '@react-navigation/native';
import { useStore } from 'react-redux';
import { formatAge, getFirstName } from '../../domain/team/people';
import { useAction } from '../../hooks/useAction';
import { useDialogs } from '../../hooks/useDialogs';
import { usePatient } from '../../hooks/usePatient';
import { useServices } from '../../hooks/useServices';
import { useToday } from '../../hooks/useToday';
import { selectPatients } from '../../store/selectors';

const ALL_PATIENTS = 'allPatients';

/** Returns a function that offers the user's patients and switches to the chosen one. */
export function usePatientSwitcher() {
  const navigation = useNavigation();
  const store = useStore();
  const { patients } = useServices();
  const { chooseOption } = useDialogs();
  const [runAction] = useAction();
  const patient = usePatient();
  const today = useToday();

  return () =>
    runAction(async () => {
      const choice = await chooseOption({
        title: `Switch from ${getFirstName(patient.name)}`,
        selectedValue: patient.id,
        options: [
          ...selectPatients(store.getState()).map(
            ({ id, name, dateOfBirth }) => ({
              value: id,
              label: name,
              description: formatAge(dateOfBirth, today),
              avatarName: name,
            }),
          ),
          {
            value: ALL_PATIENTS,
            label: 'All patients',
            description: 'Add a child or see invitations',
            icon: 'account-multiple-outline',
          },
        ],
      });
      if (choice === ALL_PATIENTS) {
        navigation.navigate('Patients');
      } else if (choice) {
        await patients.openPatient(choice);
      }
    });
}
