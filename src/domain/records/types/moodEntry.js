import { MOOD_LABELS } from '../../../config/labels';
import { formatDayAndTime } from '../../format/dateFormats';
import { defineField, defineRecordType } from '../defineRecordType';

/** @type {import('../defineRecordType').RecordType<import('../../../api/schema').components['schemas']['MoodEntry']>} */
export const moodEntry = defineRecordType({
  label: 'Mood',
  icon: 'emoticon-outline',
  getName: ({ at }, context) => at && formatDayAndTime(at, context),
  describeRow: ({ score }) => ({ title: `Mood: ${MOOD_LABELS[score]}` }),
  authorField: 'by',
  getTimestamp: ({ at }) => at,
  fields: {
    score: defineField('Mood', score => MOOD_LABELS[score]),
    at: defineField('When', formatDayAndTime),
    note: defineField('Note'),
  },
});
