import { MEDICATION_ROUTES } from '../../../config/labels';
import { describeMedicationChange } from '../../activity/medicationChanges';
import { formatDayAndTime, formatDuration } from '../../format/dateFormats';
import {
  formatSchedulePair,
  formatSchedules,
} from '../../format/scheduleListFormats';
import { hasScheduleChanges } from '../../medications/medicationEdits';
import { getScheduleVersions } from '../../medications/scheduleVersions';
import { defineField, defineRecordType } from '../defineRecordType';

/** Lost schedules are not reported as lost while they are a version, nor once they are the stored ones. */
function isLostScheduleRetained(lostSchedules, record, { today }) {
  return (
    Boolean(record.schedules) &&
    (Boolean(getScheduleVersions(record, today)) ||
      !hasScheduleChanges(lostSchedules, record.schedules, today))
  );
}

/** @type {import('../defineRecordType').RecordType<import('../../../api/schema').components['schemas']['Medication']>} */
export const medication = defineRecordType({
  label: 'Medication',
  icon: 'pill',
  getName: ({ name }) => name,
  fieldGroups: [
    {
      fields: [
        'schedules',
        'asNeeded',
        'replacedSchedules',
        'resolvedVersionRevision',
      ],
    },
    { fields: ['active', 'stoppedAt'] },
    { fields: ['name', 'pubchemCid'], triggers: ['name'] },
  ],
  describeChange: describeMedicationChange,
  fields: {
    name: defineField('Name'),
    route: defineField('Route', route => MEDICATION_ROUTES[route].label),
    schedules: {
      ...defineField('Dose and schedule', formatSchedules),
      formatPair: formatSchedulePair,
      hidesConflict: isLostScheduleRetained,
    },
    minimumIntervalMinutes: defineField('Time between doses', formatDuration),
    maximumDailyDoseCount: defineField('Most doses in 24 hours', String),
    instructions: defineField('Instructions'),
    stoppedAt: defineField('Stopped', formatDayAndTime, 'Not stopped'),
  },
});
