import RNCalendarEvents from 'react-native-calendar-events';
import { createCalendarEventsClient } from './calendarEventsClient';

/** Creates the adapter for the phone's calendar. */
export function createDeviceCalendar() {
  return createCalendarEventsClient(RNCalendarEvents);
}
