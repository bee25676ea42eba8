import { useNavigation } from '@react-navigation/native';
import { useDialogs } from '../../hooks/useDialogs';

const ADD_OPTIONS = [
  {
    value: 'appointment',
    label: 'An appointment',
    description: 'Clinic, chemo, a scan or a lab visit',
    icon: 'calendar-plus',
    tone: 'info',
  },
  {
    value: 'medication',
    label: 'A medication',
    description: 'On a schedule or as needed',
    icon: 'pill',
    tone: 'primary',
  },
];

/** Returns `addToSchedule(date)`, which asks what to add and opens its form. */
export function useAddToSchedule() {
  const navigation = useNavigation();
  const { chooseOption } = useDialogs();
  return async date => {
    const choice = await chooseOption({
      title: 'What would you like to add?',
      options: ADD_OPTIONS,
    });
    if (choice === 'appointment') {
      navigation.navigate('AppointmentForm', { date });
    } else if (choice === 'medication') {
      navigation.navigate('MedicationForm');
    }
  };
}
