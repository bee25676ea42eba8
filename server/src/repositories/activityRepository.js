import { Op } from 'sequelize';

/** Returns the events that hold values of the record `subjectId`, or of a hold of that medication. */
export function findEventsWithValues(
  { database, transaction },
  { patientId, subjectId },
) {
  return database.models.activityEvent.findAll({
    where: {
      patientId,
      newValues: { [Op.not]: null },
      [Op.or]: [{ subjectId }, { subject: { medicationId: subjectId } }],
    },
    raw: true,
    transaction,
  });
}
