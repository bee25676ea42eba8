/** The most that the server stores, well above what a family needs. Deleted records do not count. */
export const QUOTAS = {
  ownedPatientCount: 20,
  // Members and open invitations of one patient.
  caregiverCount: 30,
  // Per patient, by record type.
  recordCounts: { medication: 500, medicationPhoto: 200, provider: 200 },
};
