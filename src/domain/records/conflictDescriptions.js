import differenceWith from 'lodash/differenceWith';
import intersectionWith from 'lodash/intersectionWith';
import isEqual from 'lodash/isEqual';
import { describeSchedule } from '../format/doseFormats';
import { FIELDS, formatFieldValue } from './fieldDescriptions';

export const CONFLICT_MESSAGE = 'Updated by another caregiver.';

function hasSameOpenPeriod(schedules, today) {
  const [first, second] = schedules;
  return (
    schedules.every(
      ({ startDate, endDate }) => startDate <= today && !endDate,
    ) &&
    first.startDate === second.startDate &&
    first.recurrence?.anchorDate === second.recurrence?.anchorDate
  );
}

/** Formats two `schedules` values without the history and the dates that they share. */
function formatSchedulePair(values, context) {
  const sharedHistory = intersectionWith(...values, isEqual).filter(
    ({ endDate }) => endDate && endDate < context.today,
  );
  const lists = values.map(schedules =>
    differenceWith(schedules, sharedHistory, isEqual),
  );
  const canOmitDates =
    lists.every(schedules => schedules.length === 1) &&
    hasSameOpenPeriod(lists.flat(), context.today);
  return lists.map(schedules =>
    canOmitDates
      ? describeSchedule(schedules[0], context)
      : formatFieldValue(FIELDS.medication.schedules, schedules, {}, context),
  );
}

/**
 * Returns `{name, label, lostText, currentText, updatedBy}` for each conflicting field whose lost
 * and current values read differently. The current value comes from `record`, so that a notice never
 * presents a replaced dose as the one in force; after a further edit, `updatedBy` is null.
 */
export function describeConflicts({ entityType, conflicts }, record, context) {
  return conflicts
    .filter(conflict => conflict.field in FIELDS[entityType])
    .map(({ field: name, lostValue, storedValue, updatedBy }) => {
      const field = FIELDS[entityType][name];
      const formatValue = value =>
        formatFieldValue(field, value, record, context);
      const currentValue = name in record ? record[name] : storedValue;
      const values = [lostValue, currentValue];
      const [lostText, currentText] =
        name === 'schedules'
          ? formatSchedulePair(values, context)
          : values.map(formatValue);
      const isUnchanged =
        formatValue(currentValue) === formatValue(storedValue);
      return {
        name,
        label: field.label,
        lostText,
        currentText,
        updatedBy: isUnchanged ? updatedBy : null,
      };
    })
    .filter(({ lostText, currentText }) => lostText !== currentText);
}
