import { SignInCodeScreen } from '../../screens/auth/SignInCodeScreen';
import { SignInScreen } from '../../screens/auth/SignInScreen';
import { WelcomeScreen } from '../../screens/auth/WelcomeScreen';
import { CareTeamScreen } from '../../screens/careTeam/CareTeamScreen';
import { DeletePatientScreen } from '../../screens/careTeam/DeletePatientScreen';
import { InviteCaregiverScreen } from '../../screens/careTeam/InviteCaregiverScreen';
import { ProviderFormScreen } from '../../screens/careTeam/ProviderFormScreen';
import { PatientFormScreen } from '../../screens/patients/PatientFormScreen';
import { PatientsScreen } from '../../screens/patients/PatientsScreen';
import { TimeZonePickerScreen } from '../../screens/patients/TimeZonePickerScreen';
import { DisplayNameScreen } from '../../screens/settings/DisplayNameScreen';
import { PasskeysScreen } from '../../screens/settings/PasskeysScreen';
import { PrivacyScreen } from '../../screens/settings/PrivacyScreen';
import { SettingsScreen } from '../../screens/settings/SettingsScreen';
import { SyncStatusScreen } from '../../screens/sync/SyncStatusScreen';

export const teamRoutes = [
  { name: 'SignIn', component: SignInScreen, scope: 'signedOut' },
  { name: 'SignInCode', component: SignInCodeScreen, scope: 'signedOut' },
  { name: 'Welcome', component: WelcomeScreen, scope: 'onboarding' },
  { name: 'Patients', component: PatientsScreen, scope: 'account' },
  {
    name: 'PatientForm',
    component: PatientFormScreen,
    presentation: 'form',
    scope: 'account',
  },
  { name: 'TimeZonePicker', component: TimeZonePickerScreen, scope: 'account' },
  { name: 'CareTeam', component: CareTeamScreen },
  {
    name: 'InviteCaregiver',
    component: InviteCaregiverScreen,
    presentation: 'sheet',
  },
  {
    name: 'DeletePatient',
    component: DeletePatientScreen,
    presentation: 'sheet',
  },
  { name: 'ProviderForm', component: ProviderFormScreen, presentation: 'form' },
  { name: 'Settings', component: SettingsScreen, scope: 'account' },
  {
    name: 'DisplayName',
    component: DisplayNameScreen,
    presentation: 'sheet',
    scope: 'account',
  },
  { name: 'Passkeys', component: PasskeysScreen, scope: 'account' },
  { name: 'Privacy', component: PrivacyScreen, scope: 'account' },
  { name: 'SyncStatus', component: SyncStatusScreen, scope: 'account' },
];
