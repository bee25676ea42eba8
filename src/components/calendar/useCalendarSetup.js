import { useSelector } from 'react-redux';
import { useAction } from '../../hooks/useAction';
import { useDialogs } from '../../hooks/useDialogs';
import { useServices } from '../../hooks/useServices';
import { selectSettings } from '../../store/selectors';
import { CalendarColorTile } from './CalendarColorTile';

/**
 * Returns `chooseCalendar()`, which asks for permission, offers the writable calendars and turns
 * sync on, and `isChoosing`, which is true until that has ended either way.
 */
export function useCalendarSetup() {
  const { calendar } = useServices();
  const { calendarSync, calendarId, showMedicationNames } =
    useSelector(selectSettings);
  const { chooseOption } = useDialogs();
  const [runAction, isChoosing] = useAction();

  async function offerCalendars() {
    const calendars = await calendar.requestAccess();
    if (calendars.length === 0) {
      return;
    }
    const chosenId = await chooseOption({
      title: 'Save to which calendar?',
      message: `Anyone who can see that calendar will see your child’s first name, appointments and ${showMedicationNames ? 'medications' : 'dose times'}.`,
      selectedValue: calendarSync ? calendarId : undefined,
      options: calendars.map(({ id, title, accountName, color }) => ({
        value: id,
        label: title,
        description: accountName === title ? undefined : accountName,
        leading: <CalendarColorTile color={color} />,
      })),
    });
    if (chosenId) {
      await calendar.enableSync(chosenId);
    }
  }

  return { chooseCalendar: () => runAction(offerCalendars), isChoosing };
}
