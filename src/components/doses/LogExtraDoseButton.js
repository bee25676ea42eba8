import { useNavigation } from '@react-navigation/native';
import { useDoses } from '../../hooks/useDoses';
import { useToday } from '../../hooks/useToday';
import { AppButton } from '../common/AppButton';

/** Opens the log form for a medication that has no planned dose today. */
export function LogExtraDoseButton({ medicationId }) {
  const navigation = useNavigation();
  const today = useToday();
  const hasPlannedDose = useDoses(today, today).some(
    dose => dose.medicationId === medicationId && !dose.isUnscheduled,
  );
  if (hasPlannedDose) {
    return null;
  }
  return (
    <AppButton
      label="Log a dose"
      icon="plus"
      variant="outlined"
      onPress={() => navigation.navigate('ExtraDose', { medicationId })}
    />
  );
}
