import { DoseDetailSheet } from '../../screens/doses/DoseDetailSheet';
import { DoseLogFormSheet } from '../../screens/doses/DoseLogFormSheet';
import { DuplicateDoseSheet } from '../../screens/doses/DuplicateDoseSheet';
import { AppointmentFormScreen } from '../../screens/schedule/AppointmentFormScreen';

export const dosesRoutes = [
  { name: 'DoseDetail', component: DoseDetailSheet, presentation: 'sheet' },
  { name: 'DoseLogForm', component: DoseLogFormSheet, presentation: 'sheet' },
  {
    name: 'DuplicateDose',
    component: DuplicateDoseSheet,
    presentation: 'sheet',
  },
  {
    name: 'AppointmentForm',
    component: AppointmentFormScreen,
    presentation: 'form',
  },
];
