import { BloodCountFormScreen } from '../../screens/track/BloodCountFormScreen';
import { MoodFormSheet } from '../../screens/track/MoodFormSheet';
import { SideEffectFormScreen } from '../../screens/track/SideEffectFormScreen';

export const trackingRoutes = [
  { name: 'MoodForm', component: MoodFormSheet, presentation: 'sheet' },
  {
    name: 'SideEffectForm',
    component: SideEffectFormScreen,
    presentation: 'form',
  },
  {
    name: 'BloodCountForm',
    component: BloodCountFormScreen,
    presentation: 'form',
  },
];
