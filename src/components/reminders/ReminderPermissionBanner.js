import { useSelector } from 'react-redux';
import { useServices } from '../../hooks/useServices';
import { selectNow } from '../../store/selectors';
import { selectUnsnoozedNotificationProblem } from '../../store/selectors/reminderSelectors';
import { NotificationProblemBanner } from './NotificationProblemBanner';

/** Home's request for notification permission, and its warning when reminders cannot arrive. */
export function ReminderPermissionBanner() {
  const { reminders } = useServices();
  const problem = useSelector(state =>
    selectUnsnoozedNotificationProblem(state, selectNow(state)),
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
