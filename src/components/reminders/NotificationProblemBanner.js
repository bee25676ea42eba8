import { Platform } from 'react-native';
import { useAction } from '../../hooks/useAction';
import { useAdapters } from '../../hooks/useAdapters';
import { useServices } from '../../hooks/useServices';
import { AppButton } from '../common/AppButton';
import { Banner } from '../common/Banner';
import { ButtonRow } from '../common/ButtonRow';

const PROBLEMS = {
  notRequested: {
    tone: 'primary',
    icon: 'bell-ring-outline',
    title: 'Get fever alerts and reminders',
    message:
      'Hear when a dose or an appointment is coming up, and when someone logs a fever.',
    label: 'Turn on',
    actionName: 'requestPermission',
  },
  denied: {
    tone: 'warning',
    icon: 'bell-off-outline',
    title: 'Notifications are off',
    message: 'This phone won’t show fever alerts or dose reminders.',
    label: 'Open settings',
    actionName: 'openNotificationSettings',
  },
  channelBlocked: {
    tone: 'warning',
    icon: 'bell-off-outline',
    title: 'Some notifications are off',
    message:
      'Fever alerts or reminders are turned off in this phone’s settings.',
    label: 'Open settings',
    actionName: 'openNotificationSettings',
  },
  schedulingFailed: {
    tone: 'warning',
    icon: 'bell-alert-outline',
    title: 'Some reminders aren’t set',
    message: 'Goldcrest couldn’t schedule them and will keep trying.',
    label: 'Try again',
    actionName: 'refreshReminders',
  },
  inexactAlarms: {
    tone: 'warning',
    icon: 'alarm-off',
    title: 'Reminders may arrive late',
    message: 'Allow “Alarms & reminders” so that they come on time.',
    label: 'Open settings',
    actionName: 'openAlarmSettings',
  },
};

/** Describes a notification `problem`, with the action that resolves it. `onSnooze` adds "Not now". */
export function NotificationProblemBanner({ problem, onSnooze }) {
  const { localNotifications, systemLinks } = useAdapters();
  const { reminders } = useServices();
  const [runAction, isRunning] = useAction();
  const { label, actionName, ...content } = PROBLEMS[problem];
  const action = {
    requestPermission: reminders.requestPermission,
    refreshReminders: reminders.refreshReminders,
    openAlarmSettings: localNotifications.openAlarmSettings,
    openNotificationSettings:
      Platform.OS === 'android'
        ? localNotifications.openNotificationSettings
        : systemLinks.openSettings,
  }[actionName];

  return (
    <Banner {...content} isAnnounced={content.tone === 'warning'}>
      <ButtonRow>
        {onSnooze && (
          <AppButton
            variant="outlined"
            label="Not now"
            onPress={() => runAction(onSnooze)}
          />
        )}
        <AppButton
          label={label}
          isLoading={isRunning}
          onPress={() => runAction(action)}
        />
      </ButtonRow>
    </Banner>
  );
}
