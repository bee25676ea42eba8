import { formatTimeZone } from '../../format/dateFormats';
import { formatTemperatureInBothUnits } from '../../tracking/temperature';
import {
  defineField,
  defineRecordType,
  formatDateValue,
} from '../defineRecordType';

const formatNames = names => names.join(', ');

/** @type {import('../defineRecordType').RecordType<import('../../../api/schema').components['schemas']['Patient']>} */
export const patient = defineRecordType({
  label: 'Child’s details',
  icon: 'account-heart-outline',
  fields: {
    name: defineField('Name'),
    dateOfBirth: defineField('Date of birth', formatDateValue),
    diagnosis: defineField('Diagnosis'),
    allergies: defineField('Allergies', formatNames),
    addAllergies: defineField('Allergies added', formatNames),
    removeAllergies: defineField('Allergies removed', formatNames),
    timeZone: defineField('Time zone', formatTimeZone),
    feverInstructions: defineField('Fever instructions'),
    feverThresholdC: defineField(
      'Fever alert from',
      (temperatureC, { temperatureUnit }) =>
        formatTemperatureInBothUnits(temperatureC, temperatureUnit),
    ),
  },
});
