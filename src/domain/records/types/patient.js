import difference from 'lodash/difference';
import { hasChangedField } from '../../activity/changedFields';
import { formatTimeZone } from '../../format/dateFormats';
import { formatTemperatureInBothUnits } from '../../tracking/temperature';
import { formatWeight } from '../../tracking/weight';
import {
  defineField,
  defineRecordType,
  formatDateValue,
} from '../defineRecordType';

const formatNames = names => names.join(', ');

function describeChange(event) {
  const { formerValues, newValues } = event;
  const lines = [
    ['Added', difference(newValues.allergies, formerValues.allergies)],
    ['Removed', difference(formerValues.allergies, newValues.allergies)],
  ]
    .filter(([, names]) => names.length > 0)
    .map(([verb, names]) => ({ text: `${verb} ${formatNames(names)}` }));
  return hasChangedField(event, 'allergies')
    ? {
        title: 'Allergies',
        lines,
        describedFields: ['allergies'],
        icon: 'alert-circle',
        tone: 'error',
      }
    : { title: 'Child’s details' };
}

/** @type {import('../defineRecordType').RecordType<import('../../../api/schema').components['schemas']['Patient']>} */
export const patient = defineRecordType({
  label: 'Child’s details',
  icon: 'account-heart-outline',
  describeChange,
  fieldGroups: [
    { fields: ['weightKg', 'weighedOn'] },
    { fields: ['timeZone', 'timeZoneChange'] },
  ],
  fields: {
    name: defineField('Name'),
    dateOfBirth: defineField('Date of birth', formatDateValue),
    diagnosis: defineField('Diagnosis'),
    allergies: defineField('Allergies', formatNames),
    addAllergies: defineField('Allergies added', formatNames),
    removeAllergies: defineField('Allergies removed', formatNames),
    weightKg: defineField('Weight', formatWeight),
    weighedOn: defineField('Weighed on', formatDateValue),
    timeZone: defineField('Time zone', formatTimeZone),
    feverInstructions: defineField('Fever instructions'),
    feverThresholdC: defineField(
      'Fever alert from',
      (temperatureC, { temperatureUnit }) =>
        formatTemperatureInBothUnits(temperatureC, temperatureUnit),
    ),
  },
});
