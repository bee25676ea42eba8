import { formatDayAndTime, formatDayInSentence } from '../format/dateFormats';
import { joinDetails } from '../format/text';
import { formatFieldPair } from '../records/fieldDescriptions';
import { getRecordType } from '../records/recordTypes';
import { toLocalDate } from '../time/timeZones';
import { hasChangedField } from './changedFields';

/** @typedef {import('../../api/schema').components['schemas']} Schemas */

const OPERATION_VERBS = {
  create: 'added',
  update: 'changed',
  delete: 'removed',
};

function describeChangedFields(event, omittedNames, context) {
  const { subjectType, formerValues, newValues } = event;
  return Object.entries(getRecordType(subjectType).fields)
    .filter(
      ([name]) => hasChangedField(event, name) && !omittedNames.includes(name),
    )
    .map(([name, field]) => {
      const values = [formerValues[name], newValues[name]];
      const [formerText, newText] = formatFieldPair(
        field,
        values,
        newValues,
        context,
      );
      return { label: field.label, newText, formerText };
    });
}

/** Describes an event of a deleted record, which holds only that record's name and date. */
function describeErasedEvent({ subjectType, subject, operation }, context) {
  const { label, getName } = getRecordType(subjectType);
  const start = subject.start ?? subject.startsAt;
  const text = joinDetails([
    getName?.(subject, context),
    start && formatDayAndTime(start, context),
  ]);
  return {
    title: `${label} ${OPERATION_VERBS[operation]}`,
    lines: [{ text }],
    ...(operation === 'delete' && { icon: 'trash-can-outline' }),
    tone: 'neutral',
  };
}

/**
 * Returns `{title, lines, note, icon, tone}`: the subject type's own description, followed by a line
 * for each other changed field.
 * @param {Schemas['ActivityEvent']} event
 */
export function describeEvent(event, context) {
  const { icon, describeChange } = getRecordType(event.subjectType);
  if (!event.newValues) {
    return { icon, ...describeErasedEvent(event, context) };
  }
  const {
    lines = [],
    describedFields = [],
    ...description
  } = describeChange(event, context);
  return {
    icon,
    tone: 'info',
    ...description,
    lines: [
      ...lines,
      ...describeChangedFields(event, describedFields, context),
    ],
  };
}

/** Returns "Now 25 mg, was 50 mg" as `[prefix, newText, suffix]`, so that `newText` can be bold. */
export function splitChangeLine({ text, label, newText, formerText }) {
  return text === undefined
    ? [label ? `${label}: now ` : 'Now ', newText, `, was ${formerText}`]
    : [text];
}

/** Returns "Mercaptopurine is now 25 mg", or else the title and first line of `event`. */
export function summarizeEvent(event, context) {
  const {
    title,
    lines: [line],
  } = describeEvent(event, context);
  return line?.newText && !line.label
    ? `${title} is now ${line.newText}`
    : joinDetails([title, line && splitChangeLine(line).join('')]);
}

/** Returns "today", "yesterday" or "Fri, Jan 8" for the day on which `event` happened. */
export function formatEventDay({ at }, { today, timeZone }) {
  return formatDayInSentence(toLocalDate(at, timeZone), today);
}
