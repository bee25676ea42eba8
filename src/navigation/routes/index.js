import { DashboardTabs } from '../DashboardTabs';
import { deviceRoutes } from './deviceRoutes';
import { dosesRoutes } from './dosesRoutes';
import { medicationsRoutes } from './medicationsRoutes';
import { summaryRoutes } from './summaryRoutes';
import { teamRoutes } from './teamRoutes';
import { trackingRoutes } from './trackingRoutes';

/**
 * Every route as `{name, component, presentation, scope}`. `presentation` is screen, form or sheet.
 * `scope` is signedOut, onboarding, account, or patient (the default), which provides `usePatient`.
 */
export const ROUTES = [
  ...teamRoutes,
  { name: 'Dashboard', component: DashboardTabs, scope: 'account' },
  ...dosesRoutes,
  ...medicationsRoutes,
  ...trackingRoutes,
  ...deviceRoutes,
  ...summaryRoutes,
].map(route => ({ presentation: 'screen', scope: 'patient', ...route }));
