import { act, screen } from '@testing-library/react-native';
import {
  buildAppointment,
  enableCalendarSync,
} from '../../../../dev/testing/carePlans';
import {
  advanceTime,
  createTestFamily,
  press,
  renderApp,
} from '../../../../dev/testing/renderApp';

const REMINDER_TIMES = 'at 6:00 PM today and 9:00 AM';

let phone;

async function changePhone(runAction) {
  await act(runAction);
  await advanceTime();
}

beforeEach(async () => {
  const family = createTestFamily();
  family.addRecord('appointment', buildAppointment({ date: '2027-01-11' }));
  phone = await renderApp(family);
  await press(/^Clinic visit/);
});

test('it names the calendar and the reminder times', async () => {
  await changePhone(() => enableCalendarSync(phone, '2'));
  expect(
    screen.getByText(`In your calendar “Family” · reminders ${REMINDER_TIMES}`),
  ).toBeOnTheScreen();
});

test('it names no calendar after access was revoked', async () => {
  await changePhone(() => enableCalendarSync(phone, '2'));
  phone.adapters.deviceCalendar.setPermissionAnswer('denied');
  await changePhone(phone.services.calendar.syncCalendar);
  expect(screen.getByText(`Reminders ${REMINDER_TIMES}`)).toBeOnTheScreen();
});

test('it names no reminder while reminders are off', async () => {
  await changePhone(() => enableCalendarSync(phone, '2'));
  await changePhone(() =>
    phone.services.settings.updateSettings({ remindersOn: false }),
  );
  expect(screen.getByText('In your calendar “Family”')).toBeOnTheScreen();
});
