import { ResourcesScreen } from '../../screens/resources/ResourcesScreen';
import { SummaryScreen } from '../../screens/summary/SummaryScreen';

export const summaryRoutes = [
  { name: 'Summary', component: SummaryScreen },
  { name: 'Resources', component: ResourcesScreen, scope: 'account' },
];
