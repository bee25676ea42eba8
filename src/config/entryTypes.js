/** The three kinds of tracked entry, by entity type: their words, icon and form route. */
export const ENTRY_TYPES = {
  moodEntry: {
    label: 'Mood',
    listLabel: 'Mood',
    description: 'How the day is going',
    addLabel: 'Add mood',
    deleteTitle: 'Delete this mood?',
    emptyTitle: 'No moods yet',
    emptyMessage: 'One tap a day shows everyone how the week is going.',
    icon: 'emoticon-happy-outline',
    routeName: 'MoodForm',
  },
  sideEffect: {
    label: 'Side effect',
    listLabel: 'Side effects',
    description: 'Nausea, pain, rash and more',
    addLabel: 'Add side effect',
    deleteTitle: 'Delete this side effect?',
    emptyTitle: 'No side effects logged',
    emptyMessage:
      'Note a fever, nausea or pain as it happens, and have it ready for the next visit.',
    icon: 'heart-pulse',
    routeName: 'SideEffectForm',
  },
  bloodCount: {
    label: 'Blood counts',
    listLabel: 'Blood counts',
    description: 'ANC, WBC, hemoglobin and platelets',
    addLabel: 'Add counts',
    deleteTitle: 'Delete these counts?',
    emptyTitle: 'No blood counts yet',
    emptyMessage:
      'Copy the numbers from a lab report, and everyone has the latest ones.',
    icon: 'water-outline',
    routeName: 'BloodCountForm',
  },
};

/** A temperature reading, which is a `sideEffect` with a form of its own. */
export const TEMPERATURE_ENTRY_TYPE = {
  label: 'Temperature',
  description: 'A reading in °F or °C',
  deleteTitle: 'Delete this temperature?',
  icon: 'thermometer',
  routeName: 'TemperatureForm',
};

/** The entry forms in the order of the Log menu. */
export const LOG_ENTRY_TYPES = [
  TEMPERATURE_ENTRY_TYPE,
  ...Object.values(ENTRY_TYPES),
];
