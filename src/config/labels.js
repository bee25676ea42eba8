// The labels and icons of enum values on screens, in the PDF and in notifications.

export const APPOINTMENT_TYPES = {
  clinic: { label: 'Clinic', icon: 'stethoscope' },
  chemo: { label: 'Chemo', icon: 'iv-bag' },
  radiation: { label: 'Radiation', icon: 'radioactive' },
  scan: { label: 'Scan', icon: 'radiology-box-outline' },
  lab: { label: 'Lab', icon: 'test-tube' },
  other: { label: 'Other', icon: 'calendar-heart' },
};

export const MEDICATION_ROUTES = {
  oral: { label: 'By mouth', phrase: 'by mouth', icon: 'pill' },
  feedingTube: {
    label: 'Feeding tube',
    phrase: 'by feeding tube',
    icon: 'stomach',
  },
  IV: { label: 'IV', phrase: 'by IV', icon: 'iv-bag' },
  injection: { label: 'Injection', phrase: 'by injection', icon: 'needle' },
  topical: {
    label: 'On the skin',
    phrase: 'on the skin',
    icon: 'lotion-outline',
  },
  other: { label: 'Other', phrase: null, icon: 'medication-outline' },
};

/** `label` is the plural. An amount of a unit that `isDivisible` is written as a fraction. */
export const DOSE_UNITS = {
  mg: { label: 'mg', description: 'Milligrams' },
  mcg: { label: 'mcg', description: 'Micrograms' },
  g: { label: 'g', description: 'Grams' },
  mL: { label: 'mL', description: 'Milliliters' },
  tablet: { label: 'tablets', singular: 'tablet', isDivisible: true },
  capsule: { label: 'capsules', singular: 'capsule', isDivisible: true },
  packet: { label: 'packets', singular: 'packet', isDivisible: true },
  drop: { label: 'drops', singular: 'drop' },
  puff: { label: 'puffs', singular: 'puff' },
  patch: { label: 'patches', singular: 'patch', isDivisible: true },
  application: {
    label: 'applications',
    singular: 'application',
    description: 'For a cream or an ointment',
  },
  units: { label: 'units', singular: 'unit' },
};

export const SIDE_EFFECT_KINDS = {
  nausea: { label: 'Nausea', icon: 'stomach' },
  vomiting: { label: 'Vomiting', icon: 'emoticon-sick-outline' },
  fever: { label: 'Fever', icon: 'thermometer' },
  pain: { label: 'Pain', icon: 'flash-outline' },
  fatigue: { label: 'Fatigue', icon: 'sleep' },
  mouthSores: { label: 'Mouth sores', icon: 'tooth-outline' },
  diarrhea: { label: 'Diarrhea', icon: 'toilet' },
  rash: { label: 'Rash', icon: 'allergy' },
  other: { label: 'Other', icon: 'note-text-outline' },
};

export const SEVERITY_LABELS = {
  1: 'Mild',
  2: 'Moderate',
  3: 'Severe',
  4: 'Very severe',
};

export const FEVER_STATUS = {
  label: 'Fever',
  icon: 'thermometer-alert',
  tone: 'error',
};

export const LOW_ANC_STATUS = {
  label: 'Low ANC',
  icon: 'water-alert',
  tone: 'warning',
};

export const MOOD_LABELS = {
  1: 'Awful',
  2: 'Low',
  3: 'Okay',
  4: 'Good',
  5: 'Great',
};

export const ROLE_LABELS = { owner: 'Owner', caregiver: 'Caregiver' };
