import { useSelector } from 'react-redux';
import { useAction } from '../../hooks/useAction';
import { useServices } from '../../hooks/useServices';
import { selectSettings } from '../../store/selectors';
import { selectNotificationProblem } from '../../store/selectors/reminderSelectors';
import { ListCard } from '../common/ListCard';
import { SectionHeader } from '../common/SectionHeader';
import { SwitchRow } from '../common/SwitchRow';
import { NotificationProblemBanner } from '../reminders/NotificationProblemBanner';

/** Settings' section for reminders and caregiver updates. */
export function NotificationSettingsSection() {
  const { reminders, settings } = useServices();
  const { remindersOn, updatesOn } = useSelector(selectSettings);
  const problem = useSelector(selectNotificationProblem);
  const [runAction] = useAction();

  function changeSetting(name, isOn) {
    runAction(async () => {
      await settings.updateSettings({ [name]: isOn });
      if (isOn && problem === 'notRequested') {
        await reminders.requestPermission();
      }
    });
  }

  return (
    <>
      <SectionHeader title="Notifications" />
      {problem && <NotificationProblemBanner problem={problem} />}
      <ListCard>
        <SwitchRow
          icon="bell-ring-outline"
          tone="primary"
          title="Reminders"
          subtitle="Doses and appointments"
          value={remindersOn}
          onChange={isOn => changeSetting('remindersOn', isOn)}
        />
        <SwitchRow
          icon="account-multiple-outline"
          tone="primary"
          title="Caregiver updates"
          subtitle="Fever and double-dose alerts are always on"
          value={updatesOn}
          onChange={isOn => changeSetting('updatesOn', isOn)}
        />
      </ListCard>
    </>
  );
}
