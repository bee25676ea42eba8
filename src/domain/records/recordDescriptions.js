import { SIDE_EFFECT_KINDS } from '../../config/labels';
import { formatDate, formatDayAndTime } from '../format/dateFormats';
import { joinDetails } from '../format/text';

// `context` is that of `fieldDescriptions.js`.

const getMedicationName = ({ medicationId }, { findRecord }) =>
  findRecord('medication', medicationId)?.name;

/** `getName(record, context)` tells one record from the others of its type; `record` may be partial. */
const ENTITY_TYPES = {
  patient: { label: 'Child’s details', icon: 'account-heart-outline' },
  provider: {
    label: 'Provider',
    icon: 'stethoscope',
    getName: ({ name }) => name,
  },
  appointment: {
    label: 'Appointment',
    icon: 'calendar-month-outline',
    getName: ({ title }) => title,
  },
  medication: {
    label: 'Medication',
    icon: 'pill',
    getName: ({ name }) => name,
  },
  medicationHold: {
    label: 'Hold',
    icon: 'pause-circle-outline',
    getName: getMedicationName,
  },
  medicationPhoto: {
    label: 'Photo',
    icon: 'image-outline',
    getName: getMedicationName,
  },
  doseLog: {
    label: 'Dose',
    icon: 'pill',
    getName: ({ medicationName, scheduledAt, givenAt }, context) => {
      const instant = scheduledAt ?? givenAt;
      return joinDetails([
        medicationName,
        instant && formatDayAndTime(instant, context),
      ]);
    },
  },
  moodEntry: {
    label: 'Mood',
    icon: 'emoticon-outline',
    getName: ({ at }, context) => at && formatDayAndTime(at, context),
  },
  sideEffect: {
    label: 'Side effect',
    icon: 'heart-pulse',
    getName: ({ kind, at }, context) =>
      joinDetails([
        SIDE_EFFECT_KINDS[kind]?.label,
        at && formatDayAndTime(at, context),
      ]),
  },
  bloodCount: {
    label: 'Blood counts',
    icon: 'water-outline',
    getName: ({ drawnAt }) => drawnAt && formatDate(drawnAt),
  },
};

/** Returns `{title, icon}` for a whole or partial `record`, such as "Medication · Ondansetron". */
export function describeRecord(entityType, record, context) {
  const { label, icon, getName } = ENTITY_TYPES[entityType];
  return { title: joinDetails([label, getName?.(record, context)]), icon };
}
