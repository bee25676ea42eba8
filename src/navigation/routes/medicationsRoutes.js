import { MedicationDetailScreen } from '../../screens/medications/MedicationDetailScreen';
import { MedicationFormScreen } from '../../screens/medications/MedicationFormScreen';
import { MedicationHoldSheet } from '../../screens/medications/MedicationHoldSheet';
import { PhotoViewerScreen } from '../../screens/medications/PhotoViewerScreen';

export const medicationsRoutes = [
  { name: 'MedicationDetail', component: MedicationDetailScreen },
  {
    name: 'MedicationForm',
    component: MedicationFormScreen,
    presentation: 'form',
  },
  {
    name: 'MedicationHold',
    component: MedicationHoldSheet,
    presentation: 'sheet',
  },
  { name: 'PhotoViewer', component: PhotoViewerScreen, presentation: 'form' },
];
