import { useSelector } from 'react-redux';
import { useNow } from '../../hooks/useNow';
import { useServices } from '../../hooks/useServices';
import { selectUnsnoozedNotificationProblem } from '../../store/selectors/reminderSelectors';
import { NotificationProblemBanner } from './NotificationProblemBanner';

/** Home's request for notification permission, and its warning when reminders cannot arrive. */
export function ReminderPermissionBanner() {
  const { reminders } = useServices();
  const now = useNow();
  const problem = useSelector(state =>
    selectUnsnoozedNotificationProblem(state, now),
  );
  if (!problem) {
    return null;
  }
  return (
    <NotificationProblemBanner
      problem={problem}
      onSnooze={() => reminders.snoozeBanner(problem)}
    />
  );
}
