import max from 'lodash/max';
import min from 'lodash/min';
import partition from 'lodash/partition';
import uniqBy from 'lodash/uniqBy';
import {
  getCalendarWindow,
  isDoseReference,
} from '../../domain/calendar/calendarEvents';
import { addMinutes } from '../../domain/time/dates';
import { reconcileCalendar } from './reconcileCalendar';

const MINUTES_PER_YEAR = 365 * 24 * 60;

const addYears = (instant, yearCount) =>
  addMinutes(instant, yearCount * MINUTES_PER_YEAR);

/** Returns the range of the target that a run lists. iOS searches at most four years at once. */
function getSearchRange({ upcomingEvents }, { now, isFullSearch }) {
  const limit = addYears(now, 1);
  if (isFullSearch) {
    return { from: addYears(now, -3), to: limit };
  }
  // It reaches the last appointment, where another phone may have created a duplicate.
  const { from, to } = getCalendarWindow(now);
  const lastEnd = max([to, ...upcomingEvents.map(({ end }) => end)]);
  return { from, to: min([lastEnd, limit]) };
}

function summarizeEvents(savedEvents, { calendars, now }) {
  const [doseTimes, appointments] = partition(
    uniqBy(savedEvents, 'desiredEvent').filter(
      ({ desiredEvent }) => desiredEvent.end > now,
    ),
    ({ desiredEvent }) => isDoseReference(desiredEvent),
  );
  return {
    appointmentCount: appointments.length,
    doseTimeCount: doseTimes.length,
    calendarTitlesByAppointmentId: Object.fromEntries(
      appointments.map(({ desiredEvent, calendarId }) => [
        desiredEvent.entityId,
        calendars.find(({ id }) => id === calendarId)?.title,
      ]),
    ),
    hasOtherNameSetting: doseTimes.some(
      ({ desiredEvent, title }) => title !== desiredEvent.title,
    ),
  };
}

/**
 * Runs a sync while the setting is on.
 * @returns {Promise<{syncProblem: string | null, summary: object | null, syncedAt?: string}>}
 */
export async function syncEvents(run) {
  const { deviceCalendar, desired, writer } = run;
  const { now } = writer;
  if (!(await deviceCalendar.hasPermission())) {
    return { syncProblem: 'permissionRevoked', summary: null };
  }
  const calendars = await deviceCalendar.listCalendars();
  const writableCalendars = calendars.filter(({ isWritable }) => isWritable);
  const target = writableCalendars.find(({ id }) => id === desired.calendarId);
  const { savedEvents, failureCount } = await reconcileCalendar({
    ...run,
    targetId: target?.id ?? null,
    range: getSearchRange(desired, writer),
  });
  if (!target) {
    return {
      syncProblem:
        writableCalendars.length > 0 ? 'calendarMissing' : 'noWritableCalendar',
      summary: null,
    };
  }
  return {
    ...(failureCount > 0
      ? { syncProblem: 'syncFailed' }
      : { syncProblem: null, syncedAt: now }),
    summary: {
      calendar: target,
      ...summarizeEvents(savedEvents, { calendars, now }),
    },
  };
}

/**
 * Removes every linked event that this user wrote. Without links it makes no device call.
 * @returns {Promise<string | null>} The problem code if events remain.
 */
export async function removeAllEvents(run) {
  const { deviceCalendar, linkStorage } = run;
  if ((await linkStorage.loadLinks()).length === 0) {
    return null;
  }
  if (!(await deviceCalendar.hasPermission())) {
    return 'removalBlocked';
  }
  const { failureCount } = await reconcileCalendar({
    ...run,
    targetId: null,
  });
  return failureCount > 0 ? 'removalFailed' : null;
}
