import { SignInCodeScreen } from '../../screens/auth/SignInCodeScreen';
import { SignInScreen } from '../../screens/auth/SignInScreen';
import { WelcomeScreen } from '../../screens/auth/WelcomeScreen';
import { PatientsScreen } from '../../screens/patients/PatientsScreen';

export const teamRoutes = [
  { name: 'SignIn', component: SignInScreen, scope: 'signedOut' },
  { name: 'SignInCode', component: SignInCodeScreen, scope: 'signedOut' },
  { name: 'Welcome', component: WelcomeScreen, scope: 'onboarding' },
  { name: 'Patients', component: PatientsScreen, scope: 'account' },
];
