/** Input limits. The app enforces the same values; `rule-cases/recordValidation.json` tests both. */
export const LIMITS = {
  jsonBodyBytes: 256 * 1024,
  photoBytes: 5 * 1024 * 1024,
  emailLength: 254,
  displayNameLength: 60,
  nameLength: 200,
  phoneLength: 60,
  noteLength: 4000,
  allergyCount: 50,
  dailyTimeCount: 6,
  scheduleCount: 500,
  scheduleReplacementCount: 20,
  cycleDayCount: 366,
  minimumIntervalMinutes: 7 * 24 * 60,
  maximumDailyDoseCount: 48,
  intendedMedicationCount: 20,
  photoCount: 5,
  handoverDayCount: 30,
  doseAmount: 1000000,
  bloodCount: 1000000,
  minimumTemperatureC: 34,
  maximumTemperatureC: 43,
  minimumFeverThresholdC: 37,
  maximumFeverThresholdC: 38,
  minimumDate: '1900-01-01',
  maximumDate: '2200-12-31',
};

/**
 * Requests (`points`) allowed in `duration` seconds. The IP limit is generous, because all
 * families on a hospital's network share one address.
 */
export const RATE_LIMITS = {
  signInPerIp: { points: 1000, duration: 15 * 60 },
  codesPerEmail: { points: 5, duration: 15 * 60 },
  dailyCodesPerEmail: { points: 20, duration: 24 * 60 * 60 },
  invitationsPerUser: { points: 30, duration: 24 * 60 * 60 },
  invitationsPerUserAndEmail: { points: 5, duration: 60 * 60 },
};
