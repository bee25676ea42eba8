import { createScheduledLogs } from './doseLogs.js';
import { createRecordFactories } from './recordFactories.js';
import { listRange } from './timeline.js';

export const MATEO = {
  name: 'Mateo',
  dateOfBirth: '2022-06-18',
  diagnosis: 'Wilms tumor',
  allergies: [],
};

const BLOOD_COUNTS = [
  [-82, 5.8, 48, 11.4, 310],
  [-61, 4.6, 44, 10.8, 268],
  [-40, 4.1, 42, 10.5, 255],
  [-19, 4.9, 46, 10.9, 281],
  [-5, 5.2, 47, 11.1, 296],
];

const SIDE_EFFECTS = [
  [-60, '11:20', 'vomiting', 2],
  [-39, '09:40', 'nausea', 1],
  [-18, '16:30', 'fatigue', 2, 'Fell asleep in the stroller.'],
];

const MOOD_SCORES = [4, 5, 3, 4, 4, 5, 2];

/** Returns Mateo's 90 days of history and his upcoming appointments. */
export function createMateoRecords(timeline, userIds) {
  const factories = createRecordFactories(timeline, userIds);
  const oncologist = factories.createProvider({
    name: 'Dr. Lindqvist',
    specialty: 'Pediatric oncology',
    phone: '(212) 555-0118',
  });
  const medication = factories.createMedication({
    name: 'Vitamin D',
    schedules: [
      {
        doseAmount: 600,
        doseUnit: 'units',
        times: ['07:00'],
        recurrence: { type: 'daily' },
      },
    ],
  });
  const infusion = {
    title: 'Infusion',
    type: 'chemo',
    location: 'Day hospital',
    providerId: oncologist.id,
  };
  const appointments = [
    ...[-82, -61, -40, -19].map(dayOffset => [
      dayOffset,
      '10:00',
      120,
      infusion,
    ]),
    [
      4,
      '11:00',
      90,
      { title: 'MRI scan', type: 'scan', location: 'Imaging, ground floor' },
    ],
    [9, '14:00', 30, { ...infusion, title: 'Scan results', type: 'clinic' }],
  ];
  return [
    oncologist,
    medication,
    ...appointments.map(factories.createAppointment),
    ...createScheduledLogs({
      timeline,
      medication,
      userIds: userIds.slice(0, 1),
    }),
    ...listRange(1, 29).map(index =>
      factories.createMood([
        -3 * index,
        MOOD_SCORES[index % MOOD_SCORES.length],
      ]),
    ),
    ...SIDE_EFFECTS.map(factories.createSideEffect),
    ...BLOOD_COUNTS.map(factories.createBloodCount),
  ];
}
