import { isAwaitingLog } from '../../domain/doses/doses';
import { useDoses } from '../../hooks/useDoses';
import { useNow } from '../../hooks/useNow';
import { useToday } from '../../hooks/useToday';

/** Returns today's doses of a medication whose time has passed without a log, in time order. */
export function useEarlierUnloggedDoses(medicationId) {
  const today = useToday();
  const now = useNow();
  return useDoses(today, today).filter(
    dose =>
      dose.medicationId === medicationId &&
      dose.scheduledAt <= now &&
      isAwaitingLog(dose),
  );
}
