import maxBy from 'lodash/maxBy';
import { LIMITS } from '../../config/limits';
import { isSameDrug } from '../medications/medicationNames';
import {
  MINUTES_PER_DAY,
  addDays,
  addMinutes,
  countMinutesBetween,
} from '../time/dates';
import { listAdministrations } from './doseLogs';
import {
  LATE_AFTER_MINUTES,
  findHoldAt,
  getDoseKey,
  isScheduleInForce,
  matchesRecurrence,
} from './doses';

const EARLY_AFTER_MINUTES = 120;
// Two as-needed logs this close together are more likely one dose than two.
const AS_NEEDED_REPEAT_MINUTES = 10;

/** Returns whether `instant` is more than two hours before the dose's time. */
export function isEarly(dose, instant) {
  return countMinutesBetween(instant, dose.scheduledAt) > EARLY_AFTER_MINUTES;
}

/**
 * Returns the clock minutes from the previous dose to `dose`, as if the schedules in force on its
 * date had always applied. Without such a schedule it is one day.
 */
export function getUsualIntervalMinutes(schedules, dose) {
  const { scheduledDate, scheduledTime } = dose;
  const currentSchedules = schedules.filter(schedule =>
    isScheduleInForce(schedule, scheduledDate),
  );
  for (let dayCount = 0; dayCount <= LIMITS.cycleDayCount; dayCount += 1) {
    const date = addDays(scheduledDate, -dayCount);
    const previousTime = currentSchedules
      .filter(({ recurrence }) => matchesRecurrence(recurrence, date))
      .flatMap(({ times }) => times)
      .filter(time => dayCount > 0 || time < scheduledTime)
      .sort()
      .at(-1);
    if (previousTime) {
      return countMinutesBetween(
        `${date}T${previousTime}Z`,
        `${scheduledDate}T${scheduledTime}Z`,
      );
    }
  }
  return MINUTES_PER_DAY;
}

/** Returns the exclusive bounds within which another administration is too close to this one. */
export function getRecentRange({ dose, medication, givenAt }) {
  if (!dose.scheduledTime) {
    return {
      from: addMinutes(givenAt, -AS_NEEDED_REPEAT_MINUTES),
      to: addMinutes(givenAt, AS_NEEDED_REPEAT_MINUTES),
    };
  }
  const halfInterval =
    getUsualIntervalMinutes(medication?.schedules ?? [], dose) / 2;
  const [earlier, later] = [dose.scheduledAt, givenAt].sort();
  // The margin after `later` covers a backdated log and another phone's clock running ahead.
  return {
    from: addMinutes(earlier, -halfInterval),
    to: addMinutes(later, Math.min(halfInterval, LATE_AFTER_MINUTES)),
  };
}

function findRecentLog({ dose, medication, doseLogs, givenAt }) {
  const { from, to } = getRecentRange({ dose, medication, givenAt });
  const candidates = doseLogs.filter(
    log =>
      from < log.givenAt &&
      log.givenAt < to &&
      getDoseKey(log) !== dose.key &&
      isSameDrug(log, dose),
  );
  return maxBy(listAdministrations(candidates), 'givenAt');
}

/**
 * Lists the warnings that require confirmation to log `dose` at `givenAt`, by descending severity:
 * `{type: 'recentDose', doseLog}`, `{type: 'held', hold}`, `{type: 'stopped', stoppedAt}` and
 * `{type: 'early', minuteCount}`.
 */
export function listDoseWarnings({
  dose,
  medication,
  medicationHolds,
  doseLogs,
  givenAt,
}) {
  const doseLog = findRecentLog({ dose, medication, doseLogs, givenAt });
  const hold = findHoldAt(medicationHolds, dose.medicationId, givenAt);
  const stoppedAt = medication?.stoppedAt;
  return [
    doseLog && { type: 'recentDose', doseLog },
    hold && { type: 'held', hold },
    stoppedAt && stoppedAt <= givenAt && { type: 'stopped', stoppedAt },
    isEarly(dose, givenAt) && {
      type: 'early',
      minuteCount: countMinutesBetween(givenAt, dose.scheduledAt),
    },
  ].filter(Boolean);
}
