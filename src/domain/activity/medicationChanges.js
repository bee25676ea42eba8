import { describeSchedule, formatScheduleDates } from '../format/doseFormats';
import { joinDetails } from '../format/text';
import { getMedicationTone } from '../medications/medicationAppearance';
import { listCurrentSchedules } from '../medications/medications';
import { getScheduleVersions } from '../medications/scheduleVersions';
import { toLocalDate } from '../time/timeZones';
import { hasChangedField } from './changedFields';
import { formatEffect } from './eventTimes';
import { describeScheduleChange } from './scheduleChanges';

function listScheduleLines({ newValues }, date, context) {
  return listCurrentSchedules(newValues, date).map(schedule => ({
    text: joinDetails([
      describeSchedule(schedule, context),
      (schedule.endDate || schedule.startDate > date) &&
        formatScheduleDates(schedule, context.today),
    ]),
  }));
}

function describeOperation(event, context) {
  const { formerValues, newValues, at } = event;
  const date = toLocalDate(at, context.timeZone);
  if (!formerValues || (formerValues.stoppedAt && !newValues.stoppedAt)) {
    return {
      icon: formerValues ? 'play' : 'plus',
      statusText: formerValues ? 'Started again' : 'Added',
      scheduleLines: listScheduleLines(event, date, context),
    };
  }
  const scheduleLines = hasChangedField(event, 'schedules')
    ? describeScheduleChange(
        [formerValues.schedules, newValues.schedules],
        date,
        context,
      )
    : [];
  return hasChangedField(event, 'stoppedAt')
    ? {
        icon: 'stop',
        statusText: formatEffect(
          'Stopped',
          newValues.stoppedAt,
          event,
          context,
        ),
        scheduleLines,
      }
    : { icon: 'swap-horizontal', scheduleLines };
}

/**
 * The `describeChange` of a medication. While two versions of its schedule are unresolved, the
 * events since the first of them state no amount.
 */
export function describeMedicationChange(event, context) {
  const medication = context.findRecord('medication', event.subjectId);
  const { icon, statusText, scheduleLines } = describeOperation(event, context);
  const versions = medication && getScheduleVersions(medication, context.today);
  const isUnresolved = scheduleLines.length > 0 && versions?.[0].at <= event.at;
  return {
    title: event.subject.name,
    lines: [
      ...(statusText ? [{ text: statusText }] : []),
      ...(isUnresolved
        ? [{ text: 'Changed, and now has two versions' }]
        : scheduleLines),
    ],
    describedFields: ['schedules', 'stoppedAt'],
    icon,
    tone: medication ? getMedicationTone(medication) : 'neutral',
  };
}
