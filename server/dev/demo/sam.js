import { addEdit } from './activity.js';
import { HISTORY_DAY_COUNT } from './doseLogs.js';
import { createRecordFactories } from './recordFactories.js';
import { createSamMedicationRecords } from './samMedications.js';
import { createRecord, listRange } from './timeline.js';

export const SAM = {
  name: 'Sam',
  dateOfBirth: '2016-03-02',
  diagnosis: 'Leukemia (ALL)',
  weightKg: 32.5,
  allergies: ['penicillin'],
  feverInstructions:
    'Call the on-call line right away. The hospital bag is in the hall closet.',
};

// Day offset, WBC, neutrophil percentage, hemoglobin, platelets.
const BLOOD_COUNTS = [
  [-86, 3.1, 52, 11.2, 236],
  [-79, 3.4, 55, 11.0, 248],
  [-72, 2.8, 49, 10.9, 221],
  [-65, 2.5, 46, 10.6, 204],
  [-58, 2.6, 48, 10.7, 210],
  [-51, 1.9, 41, 10.1, 168],
  [-44, 1.1, 36, 9.2, 96],
  [-37, 2.2, 44, 9.8, 154],
  [-30, 2.9, 51, 10.4, 199],
  [-23, 3.0, 50, 10.6, 214],
  [-16, 2.4, 45, 10.3, 190],
  [-9, 1.8, 40, 9.9, 171],
  [-6, 1.6, 38, 9.7, 158],
  [-2, 1.2, 30, 9.4, 142],
];

// Day offset, time, kind, severity, note, temperature in °C.
const SIDE_EFFECTS = [
  [-81, '07:40', 'nausea', 2],
  [-76, '17:15', 'pain', 2, 'Legs ache after the stairs.'],
  [-67, '08:10', 'nausea', 1],
  [-62, '15:30', 'fatigue', 2],
  [-53, '07:35', 'nausea', 2],
  [-47, '12:30', 'mouthSores', 2, 'Only wants cold food.'],
  [-45, '04:10', 'fever', 3, 'Called the on-call line and went in.', 38.4],
  [-43, '14:00', 'fatigue', 3],
  [-39, '09:00', 'nausea', 1],
  [-33, '10:45', 'rash', 1, 'Small patch on the left arm.'],
  [-25, '07:55', 'nausea', 2],
  [-19, '20:50', 'vomiting', 2],
  [-14, '16:00', 'fatigue', 1],
  [-11, '07:45', 'nausea', 2],
  [-6, '13:10', 'mouthSores', 1],
  [-4, '08:05', 'nausea', 1],
  [-3, '15:45', 'fatigue', 2, 'Napped for two hours.'],
  [-1, '16:10', 'nausea', 2, 'After the car ride.', 37.2],
];

// One score per day of the 28-day cycle, which starts with the steroid days.
const CYCLE_MOOD_SCORES = [...'4222234445443445544543443343'].map(Number);

const MOOD_NOTES = {
  '-45': 'Scared at the hospital.',
  '-20': 'Full day at school!',
  '-13': 'Built a fort with Luis.',
  '-7': 'Video call with the class.',
  '-3': 'Quiet, and tired by dinner.',
  '-1': 'Laughed a lot at movie night.',
};

function listMoods() {
  return listRange(-HISTORY_DAY_COUNT, -1)
    .filter(dayOffset => dayOffset % 6 !== 0)
    .map(dayOffset => [
      dayOffset,
      dayOffset === -45
        ? 1
        : CYCLE_MOOD_SCORES.at((dayOffset + 1) % CYCLE_MOOD_SCORES.length),
      MOOD_NOTES[dayOffset],
    ]);
}

function listAppointments(providerId) {
  const chemo = {
    title: 'Vincristine and labs',
    type: 'chemo',
    location: 'Clinic 4B',
    providerId,
  };
  const lab = {
    title: 'Blood counts',
    type: 'lab',
    location: 'Outpatient lab, 2nd floor',
  };
  return [
    ...[-83, -55, -27, 29].map(dayOffset => [dayOffset, '09:30', 90, chemo]),
    [1, '09:30', 90, { ...chemo, notes: 'Numbing cream on the port at 8:30.' }],
    ...[-72, -58, -44, -37, -16, -2, 5, 15].map(dayOffset => [
      dayOffset,
      '13:00',
      30,
      lab,
    ]),
    [
      -34,
      '10:00',
      60,
      { title: 'Echocardiogram', type: 'scan', location: 'Heart center' },
    ],
    [
      12,
      '11:00',
      45,
      { title: 'Check-up', type: 'clinic', location: 'Clinic 4B', providerId },
    ],
  ];
}

/** Returns yesterday's handover, and an appointment that Dana has yet to see Luis move. */
function createSharingRecords(
  { getInstant },
  factories,
  [ownerId, caregiverId],
) {
  const therapy = factories.createAppointment([
    3,
    '15:30',
    45,
    { title: 'Physical therapy', type: 'other', location: 'Rehab gym' },
  ]);
  const startsAt = getInstant(-1, '17:30');
  return [
    createRecord('handover', ownerId, startsAt, {
      caregiverId,
      startsAt,
      endsAt: getInstant(-1, '19:45'),
      note: 'Ate half his dinner.',
    }),
    addEdit(therapy, {
      userId: caregiverId,
      at: getInstant(-1, '19:10'),
      formerFields: {
        start: getInstant(3, '14:00'),
        end: getInstant(3, '14:45'),
      },
    }),
  ];
}

/** Returns Sam's 90 days of history and his upcoming appointments. */
export function createSamRecords(timeline, userIds) {
  const factories = createRecordFactories(timeline, userIds);
  const oncologist = factories.createProvider({
    name: 'Dr. Okafor',
    specialty: 'Pediatric oncology',
    phone: '(212) 555-0142',
  });
  return [
    factories.createProvider({
      name: 'On-call line',
      phone: '(212) 555-0100',
      notes: 'Nights and weekends. Ask for the pediatric oncology fellow.',
      isOnCall: true,
    }),
    oncologist,
    factories.createProvider({
      name: 'Maya Chen',
      specialty: 'Nurse coordinator',
      phone: '(212) 555-0167',
    }),
    ...listAppointments(oncologist.id).map(factories.createAppointment),
    ...createSharingRecords(timeline, factories, userIds),
    ...createSamMedicationRecords(timeline, userIds),
    ...listMoods().map(factories.createMood),
    ...SIDE_EFFECTS.map(factories.createSideEffect),
    ...BLOOD_COUNTS.map(factories.createBloodCount),
  ];
}
