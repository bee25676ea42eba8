import isNil from 'lodash/isNil';
import { SEVERITY_LABELS, SIDE_EFFECT_KINDS } from '../../../config/labels';
import { formatDayAndTime } from '../../format/dateFormats';
import { joinDetails } from '../../format/text';
import { isFeverEntry } from '../../tracking/fever';
import {
  getSideEffectLabel,
  isTemperatureReading,
} from '../../tracking/sideEffects';
import { formatTemperatureInBothUnits } from '../../tracking/temperature';
import { defineField, defineRecordType } from '../defineRecordType';

function formatTemperature(temperatureC, { temperatureUnit }) {
  return formatTemperatureInBothUnits(temperatureC, temperatureUnit);
}

function describeRow(record, context) {
  const { kind, severity, temperatureC, patientId } = record;
  const { feverThresholdC } = context.findRecord('patient', patientId);
  return {
    title: getSideEffectLabel(record, feverThresholdC),
    detail: joinDetails([
      SEVERITY_LABELS[severity],
      !isNil(temperatureC) && formatTemperature(temperatureC, context),
    ]),
    icon: SIDE_EFFECT_KINDS[kind].icon,
    tone: isFeverEntry(record, feverThresholdC) ? 'error' : 'neutral',
  };
}

/** @type {import('../defineRecordType').RecordType<import('../../../api/schema').components['schemas']['SideEffect']>} */
export const sideEffect = defineRecordType({
  label: 'Side effect',
  icon: 'heart-pulse',
  getName: (record, context) =>
    joinDetails([
      record.kind &&
        (isTemperatureReading(record)
          ? 'Temperature'
          : SIDE_EFFECT_KINDS[record.kind].label),
      record.at && formatDayAndTime(record.at, context),
    ]),
  describeRow,
  authorField: 'by',
  getTimestamp: ({ at }) => at,
  fields: {
    kind: defineField('Side effect', kind => SIDE_EFFECT_KINDS[kind].label),
    severity: defineField('Severity', severity => SEVERITY_LABELS[severity]),
    temperatureC: defineField('Temperature', formatTemperature),
    at: defineField('When', formatDayAndTime),
    note: defineField('Note'),
  },
});
