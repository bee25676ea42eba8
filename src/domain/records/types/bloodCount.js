import { formatDate, formatShortDate } from '../../format/dateFormats';
import { formatNumber } from '../../format/numbers';
import { joinDetails } from '../../format/text';
import {
  COUNT_FIELDS,
  describeCounts,
  formatCountReading,
} from '../../tracking/bloodCounts';
import {
  defineField,
  defineRecordType,
  formatDateValue,
} from '../defineRecordType';

function defineCountField(name) {
  const { label, boundField } = COUNT_FIELDS[name];
  return defineField(label, (value, { countUnits }, record) => {
    // The flag of `record` does not describe a value that was replaced.
    const isBound = value === record?.[name] && record[boundField];
    return formatCountReading({ value, isBound }, countUnits[name]);
  });
}

/** @type {import('../defineRecordType').RecordType<import('../../../api/schema').components['schemas']['BloodCount']>} */
export const bloodCount = defineRecordType({
  label: 'Blood counts',
  icon: 'water-outline',
  getName: ({ drawnAt }) => drawnAt && formatDate(drawnAt),
  describeRow: (record, { countUnits, today }) => ({
    title: 'Blood counts',
    detail: joinDetails([
      describeCounts(record, countUnits),
      `drawn ${formatShortDate(record.drawnAt, today)}`,
    ]),
  }),
  authorField: 'by',
  getTimestamp: ({ drawnAt }) => drawnAt,
  fieldGroups: [
    {
      fields: [
        'wbc',
        'anc',
        'neutrophilPct',
        'isAncCalculated',
        'isWbcBound',
        'isAncBound',
      ],
    },
    { fields: ['hemoglobin', 'isHemoglobinBound'] },
    { fields: ['platelets', 'isPlateletsBound'] },
  ],
  fields: {
    drawnAt: defineField('Date drawn', formatDateValue),
    anc: defineCountField('anc'),
    wbc: defineCountField('wbc'),
    neutrophilPct: defineField(
      'Neutrophils',
      percent => `${formatNumber(percent)}%`,
    ),
    hemoglobin: defineCountField('hemoglobin'),
    platelets: defineCountField('platelets'),
  },
});
