import { getLogReference } from '../../domain/doses/doses';
import { getEntryType } from '../../domain/tracking/entries';

function getSubjectRoute({ subjectType, subjectId, subject }, { findRecord }) {
  switch (subjectType) {
    case 'medication':
    case 'medicationHold': {
      const medicationId = subject.medicationId ?? subjectId;
      return (
        findRecord('medication', medicationId) && [
          'MedicationDetail',
          { medicationId },
        ]
      );
    }
    case 'appointment':
      return (
        findRecord('appointment', subjectId) && [
          'AppointmentDetail',
          { appointmentId: subjectId },
        ]
      );
    case 'hospitalStay':
      return (
        findRecord('hospitalStay', subjectId) && [
          'HospitalStay',
          { stayId: subjectId },
        ]
      );
    case 'provider':
    case 'membership':
      return ['CareTeam'];
    default:
      return undefined;
  }
}

/** Returns the `[routeName, params]` that show the record of a timeline item, if a screen does. */
export function getItemRoute({ entityType, records: [record] }, context) {
  switch (entityType) {
    case 'activityEvent':
      return getSubjectRoute(record, context);
    case 'doseLog':
      return ['DoseDetail', getLogReference(record, context.timeZone)];
    default:
      return [
        getEntryType(entityType, record).routeName,
        { entryId: record.id },
      ];
  }
}
