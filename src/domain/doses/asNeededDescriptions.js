import { formatDuration, formatElapsedTime } from '../format/dateFormats';
import { joinDetails } from '../format/text';
import { describeAdministration, describeDoseLog } from './doseDescriptions';

/** @typedef {import('../../api/schema').components['schemas']} Schemas */

function describeLastDose(lastLog, medication, context) {
  if (!lastLog) {
    return 'No dose logged in the last 7 days';
  }
  // A log of the same drug under another medication may have another name and amount.
  if (lastLog.medicationId !== medication.id) {
    return describeAdministration(lastLog, context);
  }
  return describeDoseLog(
    { ...lastLog, scheduledDate: context.today },
    context.getCaregiverName(lastLog.loggedBy),
    context,
  );
}

function describeLimits({ minimumIntervalMinutes, maximumDailyDoseCount }) {
  const limits = [
    minimumIntervalMinutes && `${formatDuration(minimumIntervalMinutes)} apart`,
    maximumDailyDoseCount && `at most ${maximumDailyDoseCount} in 24 h`,
  ].filter(Boolean);
  return limits.length > 0 ? `The label says ${limits.join(', ')}` : null;
}

/**
 * Returns the lines `{lastDose, recentDoses, limits}` for a result of `getAsNeededStatus`, and
 * `intervalProgress` from 0 to 1. That is null outside the interval, since a full bar would read
 * as permission. `context` is `{today, timeZone, uses24HourClock, getCaregiverName}`.
 * @param {Schemas['Medication']} medication
 */
export function describeAsNeededStatus(status, medication, context) {
  const { lastLog, elapsedMinutes, recentCount, minimumIntervalMinutes } =
    status;
  const isInInterval = lastLog && elapsedMinutes < minimumIntervalMinutes;
  return {
    lastDose: describeLastDose(lastLog, medication, context),
    recentDoses:
      lastLog &&
      joinDetails([
        formatElapsedTime(elapsedMinutes),
        `${recentCount} in the last 24 h`,
      ]),
    limits: describeLimits(status),
    intervalProgress: isInInterval
      ? Math.floor(elapsedMinutes) / minimumIntervalMinutes
      : null,
  };
}
