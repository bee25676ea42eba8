/** The three kinds of tracked entry, by entity type: their words, icon and form route. */
export const ENTRY_TYPES = {
  moodEntry: {
    segmentLabel: 'Mood',
    label: 'Mood',
    noun: 'mood',
    description: 'How the day is going',
    icon: 'emoticon-happy-outline',
    routeName: 'MoodForm',
  },
  sideEffect: {
    segmentLabel: 'Side effects',
    label: 'Side effect',
    noun: 'side effect',
    description: 'Fever, nausea, pain and more',
    icon: 'thermometer',
    routeName: 'SideEffectForm',
  },
  bloodCount: {
    segmentLabel: 'Blood counts',
    label: 'Blood counts',
    noun: 'counts',
    description: 'ANC, WBC, hemoglobin and platelets',
    icon: 'water-outline',
    routeName: 'BloodCountForm',
  },
};
