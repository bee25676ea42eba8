import { listAdministrations } from '../../domain/doses/doseLogs';
import { useDoses } from '../../hooks/useDoses';
import { useToday } from '../../hooks/useToday';

/** Returns when the medication's last dose of today was given, or undefined. A new hold starts after it. */
export function useLastGivenAt(medicationId) {
  const today = useToday();
  const doseLogs = useDoses(today, today)
    .filter(dose => dose.medicationId === medicationId)
    .flatMap(dose => dose.doseLogs);
  return listAdministrations(doseLogs).at(-1)?.givenAt;
}
