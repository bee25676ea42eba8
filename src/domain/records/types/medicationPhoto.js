import { defineRecordType, getMedicationName } from '../defineRecordType';

/** @type {import('../defineRecordType').RecordType<import('../../../api/schema').components['schemas']['MedicationPhoto']>} */
export const medicationPhoto = defineRecordType({
  label: 'Photo',
  icon: 'image-outline',
  getName: getMedicationName,
  authorField: 'by',
  fields: {},
});
