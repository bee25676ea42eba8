import uniq from 'lodash/uniq';
import { describeSchedule } from '../format/doseFormats';
import { formatCount } from '../format/text';
import { listCurrentSchedules } from './medications';
import { getScheduleVersions } from './scheduleVersions';

/** @typedef {import('../../api/schema').components['schemas']} Schemas */

const DESCRIBED_SCHEDULE_COUNT = 2;

function describeSchedules(schedules, context) {
  const hiddenCount = schedules.length - DESCRIBED_SCHEDULE_COUNT;
  return [
    ...schedules
      .slice(0, DESCRIBED_SCHEDULE_COUNT)
      .map(schedule => describeSchedule(schedule, context)),
    ...(hiddenCount > 0
      ? [`and ${formatCount(hiddenCount, 'more schedule')}`]
      : []),
  ].join('; ');
}

/**
 * Returns "5 mg every day at 8:00 PM", with "or" between unresolved versions, or an empty string
 * once the medication has ended. `context` is `{today, uses24HourClock}`.
 * @param {Schemas['Medication']} medication
 */
export function describeCurrentSchedules(medication, context) {
  const versions = getScheduleVersions(medication, context.today);
  if (!versions) {
    return describeSchedules(
      listCurrentSchedules(medication, context.today),
      context,
    );
  }
  const texts = versions.map(
    ({ schedules }) => describeSchedules(schedules, context) || 'no more doses',
  );
  return uniq(texts).join(', or ');
}
