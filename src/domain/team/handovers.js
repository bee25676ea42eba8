import maxBy from 'lodash/maxBy';
import { formatDate, formatTime } from '../format/dateFormats';
import { addDays, addMinutes, countDaysBetween } from '../time/dates';
import { toInstant, toLocalDate } from '../time/timeZones';
import { listActiveMemberships } from './careTeam';

/** @typedef {import('../../api/schema').components['schemas']} Schemas */

const WEEKDAY_NAME_DAY_COUNT = 6;
const DEFAULT_END_TIME = '18:00';

/**
 * Returns the handover in effect at `now`, if any. A new handover replaces all earlier ones, and one
 * whose caregiver has left the team has no effect, because nobody would get its reminders.
 * @param {{handovers: Schemas['Handover'][], memberships: Schemas['Membership'][], now: string}} team
 */
export function findCurrentHandover({ handovers, memberships, now }) {
  const handover = maxBy(handovers, ({ startsAt, id }) => `${startsAt} ${id}`);
  const isInEffect =
    handover?.endsAt > now &&
    listActiveMemberships(memberships).some(
      ({ userId }) => userId === handover.caregiverId,
    );
  return isInEffect ? handover : undefined;
}

/** Returns the first 6 PM that is more than an hour after `now`. */
export function getDefaultHandoverEnd(now, timeZone) {
  const earliestEnd = addMinutes(now, 60);
  const date = toLocalDate(earliestEnd, timeZone);
  return [date, addDays(date, 1)]
    .map(day => toInstant(day, DEFAULT_END_TIME, timeZone))
    .find(instant => instant > earliestEnd);
}

/** Returns "9:00 PM" for today, "Sunday 6:00 PM" within a week, else "Fri, Jan 22, 6:00 PM". */
export function formatHandoverEnd(endsAt, context) {
  const date = toLocalDate(endsAt, context.timeZone);
  const dayCount = countDaysBetween(context.today, date);
  const time = formatTime(endsAt, context);
  if (dayCount === 0) {
    return time;
  }
  return dayCount > 0 && dayCount <= WEEKDAY_NAME_DAY_COUNT
    ? `${formatDate(date, 'dddd')} ${time}`
    : `${formatDate(date, 'ddd, MMM D')}, ${time}`;
}

/** Returns "With Rose until Sunday 6:00 PM". `context` also holds `getCaregiverName(userId)`. */
export function describeHandover({ caregiverId, endsAt }, context) {
  return `With ${context.getCaregiverName(caregiverId)} until ${formatHandoverEnd(endsAt, context)}`;
}
