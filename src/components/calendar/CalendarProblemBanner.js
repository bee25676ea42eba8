import { Platform } from 'react-native';
import { useAction } from '../../hooks/useAction';
import { useAdapters } from '../../hooks/useAdapters';
import { useServices } from '../../hooks/useServices';
import { AppButton } from '../common/AppButton';
import { Banner } from '../common/Banner';

const PERMISSION_HINT = Platform.select({
  ios: 'In device settings, choose Calendars, then Full Access.',
  default: 'In device settings, choose Permissions, then allow Calendar.',
});

const PROBLEMS = {
  permissionDenied: {
    icon: 'calendar-lock-outline',
    title: 'Goldcrest can’t use your calendar',
    message: `Nothing was saved. ${PERMISSION_HINT}`,
    actionName: 'openSettings',
  },
  permissionRevoked: {
    icon: 'calendar-lock-outline',
    title: 'Calendar access was turned off',
    message: `The events in your calendar may be out of date. ${PERMISSION_HINT}`,
    actionName: 'openSettings',
  },
  noWritableCalendar: {
    icon: 'calendar-remove-outline',
    title: 'No calendar to save to',
    message:
      'This phone has no calendar that Goldcrest can add events to. Add one in your calendar app, then come back.',
    actionName: 'checkCalendars',
  },
  calendarMissing: {
    icon: 'calendar-remove-outline',
    title: 'Your calendar is no longer available',
    message:
      'It was removed from this phone or can’t be changed any more, so nothing new is being saved.',
    actionName: 'chooseCalendar',
  },
  syncFailed: {
    icon: 'calendar-alert-outline',
    title: 'Some events are out of date',
    message:
      'Goldcrest couldn’t update your calendar and will keep trying. The schedule in the app is not affected.',
    actionName: 'retry',
  },
  removalFailed: {
    icon: 'calendar-alert-outline',
    title: 'Some events are still in your calendar',
    message: 'Goldcrest couldn’t remove them and will keep trying.',
    actionName: 'retry',
  },
  removalBlocked: {
    icon: 'calendar-lock-outline',
    title: 'Some events are still in your calendar',
    message: `Goldcrest needs calendar access to remove them. ${PERMISSION_HINT}`,
    actionName: 'openSettings',
  },
};

/** Describes `problem`, which blocks calendar sync, with the action that resolves it. */
export function CalendarProblemBanner({ problem, onChooseCalendar }) {
  const { systemLinks } = useAdapters();
  const { calendar } = useServices();
  const [runAction, isRunning] = useAction();
  const { actionName, ...content } = PROBLEMS[problem];
  const { label, action } = {
    openSettings: {
      label: 'Open device settings',
      action: () => systemLinks.openSettings(),
    },
    checkCalendars: { label: 'Check again', action: onChooseCalendar },
    chooseCalendar: { label: 'Choose a calendar', action: onChooseCalendar },
    retry: { label: 'Try again', action: calendar.syncCalendar },
  }[actionName];

  return (
    <Banner tone="warning" isAnnounced {...content}>
      <AppButton
        label={label}
        isLoading={isRunning}
        onPress={() => runAction(action)}
      />
    </Banner>
  );
}
