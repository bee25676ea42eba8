// Root states of the stack. Patients does not stay under the dashboard, where its overview of every
// child would be recomputed on each write.

export const PATIENTS_STATE = { routes: [{ name: 'Patients' }] };
export const DASHBOARD_STATE = { routes: [{ name: 'Dashboard' }] };
