import compact from 'lodash/compact';
import isEqual from 'lodash/isEqual';
import uniq from 'lodash/uniq';
import { pickAmount } from '../doses/doseAmounts';
import { formatDayPhrase } from '../doses/doseDescriptions';
import { formatClockTime } from '../format/dateFormats';
import { formatDoseAmount } from '../format/doseFormats';
import { formatList, joinSentences } from '../format/text';
import { toLocalDate } from '../time/timeZones';

// `context` is `{today, timeZone, uses24HourClock, getCaregiverName}` throughout.

const CHANGED_PARTS = {
  'the amount': pickAmount,
  'the days': schedule => schedule.recurrence,
  'the time': schedule => schedule.times,
};

/** Returns "Methotrexate has two versions". */
export function formatVersionsTitle(name, versions) {
  return `${name} has ${versions.length === 2 ? 'two' : versions.length} versions`;
}

/** Returns the sentences that say who made the `versions` and what to do. */
export function describeVersions(versions, { getCaregiverName }) {
  const names = uniq(versions.map(({ by }) => by)).map(getCaregiverName);
  const cause =
    names.length === 1
      ? `${names[0]} changed it on more than one phone, before they had synced.`
      : `${formatList(names)} each changed it without seeing the other’s change.`;
  return `${cause} Check the label or ask your care team before the next dose.`;
}

/** Returns "Dana changed the amount yesterday". It names the part only where one schedule replaced one. */
export function describeVersionChange(
  { by, at, schedules, replacedSchedules },
  context,
) {
  const day = formatDayPhrase(toLocalDate(at, context.timeZone), context);
  const newSchedules = schedules.filter(
    ({ endDate }) => endDate !== context.today,
  );
  const isComparable =
    newSchedules.length === 1 && replacedSchedules.length === 1;
  const parts = Object.entries(CHANGED_PARTS)
    .filter(
      ([, getPart]) =>
        isComparable &&
        !isEqual(getPart(newSchedules[0]), getPart(replacedSchedules[0])),
    )
    .map(([part]) => part);
  return `${context.getCaregiverName(by)} changed ${formatList(parts) || 'it'} ${day}`;
}

/** States who entered each of the unresolved `versions` of `dose`, before it is logged. */
export function describeDoseVersions(dose, versions, context) {
  const sentences = versions.map(version => {
    const amount = formatDoseAmount({ versions: [version] });
    const time = version.time
      ? ` at ${formatClockTime(version.time, context)}`
      : '';
    return `${context.getCaregiverName(version.by)} entered ${amount}${time}.`;
  });
  return joinSentences([
    `${formatVersionsTitle(dose.medicationName, versions)}.`,
    ...sentences,
    'If you haven’t given it yet, check the label or ask your care team first.',
  ]);
}

/** States the times of a dose's `versions` if they differ, else returns null. */
export function describeVersionTimes({ versions }, context) {
  const times = uniq(compact(versions?.map(version => version.time)));
  const clockTimes = times.map(time => formatClockTime(time, context));
  return times.length > 1
    ? `Its versions differ in time: ${clockTimes.join(' or ')}.`
    : null;
}
