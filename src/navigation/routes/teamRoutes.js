import { SignInScreen } from '../../screens/auth/SignInScreen';
import { PatientsScreen } from '../../screens/patients/PatientsScreen';

export const teamRoutes = [
  { name: 'SignIn', component: SignInScreen, scope: 'signedOut' },
  { name: 'Patients', component: PatientsScreen, scope: 'account' },
];
