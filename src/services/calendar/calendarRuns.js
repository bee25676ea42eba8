import partition from 'lodash/partition';
import {
  getCalendarWindow,
  isDoseReference,
} from '../../domain/calendar/calendarEvents';
import { addMinutes } from '../../domain/time/dates';
import { reconcileCalendar } from './reconcileCalendar';

const MINUTES_PER_YEAR = 365 * 24 * 60;

// iOS searches at most four years at once.
function getFullSearchRange(now) {
  return {
    from: addMinutes(now, -3 * MINUTES_PER_YEAR),
    to: addMinutes(now, MINUTES_PER_YEAR),
  };
}

function countUpcomingEvents(links, { desired, now }) {
  const savedLinks = links.filter(
    link =>
      link.deviceEventId !== null &&
      link.calendarId === desired.calendarId &&
      desired.findEvent(link)?.end > now,
  );
  const [doseLinks, appointmentLinks] = partition(savedLinks, isDoseReference);
  return {
    appointmentCount: appointmentLinks.length,
    doseTimeCount: doseLinks.length,
  };
}

/**
 * Runs a sync while the setting is on.
 * @returns {Promise<{syncProblem: string | null, summary: object | null, syncedAt?: string}>}
 */
export async function syncEvents({ isFullSearch, ...run }) {
  const { deviceCalendar, desired, now } = run;
  if (!(await deviceCalendar.hasPermission())) {
    return { syncProblem: 'permissionRevoked', summary: null };
  }
  const calendars = await deviceCalendar.listCalendars();
  const writableCalendars = calendars.filter(({ isWritable }) => isWritable);
  const target = writableCalendars.find(({ id }) => id === desired.calendarId);
  const { links, failureCount } = await reconcileCalendar({
    ...run,
    calendars,
    targetId: target?.id ?? null,
    range: isFullSearch ? getFullSearchRange(now) : getCalendarWindow(now),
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
      ...countUpcomingEvents(links, run),
    },
  };
}

/**
 * Removes every linked event. Without links it makes no device call.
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
    calendars: await deviceCalendar.listCalendars(),
    targetId: null,
  });
  return failureCount > 0 ? 'removalFailed' : null;
}
