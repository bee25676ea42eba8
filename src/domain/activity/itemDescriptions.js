import sortBy from 'lodash/sortBy';
import { DOSE_STATUSES, formatNameAndAmount } from '../doses/doseDescriptions';
import { formatTime } from '../format/dateFormats';
import { describeRecordRow } from '../records/recordDescriptions';
import { describeEvent } from './eventDescriptions';

function describeDoseGroup(doseLogs, context) {
  const { icon, tone } = DOSE_STATUSES.given;
  const names = sortBy(doseLogs, 'medicationName').map(formatNameAndAmount);
  return {
    title: `${doseLogs.length} doses given`,
    lines: [
      `Due ${formatTime(doseLogs[0].scheduledAt, context)}`,
      ...names,
    ].map(text => ({ text })),
    icon,
    tone,
  };
}

/**
 * Returns `{title, lines, note, icon, tone}` for a row of Activity.
 * @param {import('./timeline').TimelineItem} item
 */
export function describeTimelineItem({ entityType, records }, context) {
  const [record] = records;
  if (entityType === 'activityEvent') {
    return describeEvent(record, context);
  }
  if (records.length > 1) {
    return describeDoseGroup(records, context);
  }
  const { detail, ...row } = describeRecordRow(entityType, record, context);
  return { ...row, lines: detail ? [{ text: detail }] : [], note: record.note };
}
