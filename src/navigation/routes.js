import { ActivityScreen } from '../screens/activity/ActivityScreen';
import { SignInCodeScreen } from '../screens/auth/SignInCodeScreen';
import { SignInScreen } from '../screens/auth/SignInScreen';
import { WelcomeScreen } from '../screens/auth/WelcomeScreen';
import { GoingHomeSheet } from '../screens/care/GoingHomeSheet';
import { HandoverSheet } from '../screens/care/HandoverSheet';
import { HospitalStaySheet } from '../screens/care/HospitalStaySheet';
import { CareTeamScreen } from '../screens/careTeam/CareTeamScreen';
import { DeletePatientScreen } from '../screens/careTeam/DeletePatientScreen';
import { InviteCaregiverScreen } from '../screens/careTeam/InviteCaregiverScreen';
import { ProviderFormScreen } from '../screens/careTeam/ProviderFormScreen';
import { DoseDetailSheet } from '../screens/doses/DoseDetailSheet';
import { DoseLogFormSheet } from '../screens/doses/DoseLogFormSheet';
import { DuplicateDoseSheet } from '../screens/doses/DuplicateDoseSheet';
import { ExtraDoseSheet } from '../screens/doses/ExtraDoseSheet';
import { UnloggedDosesScreen } from '../screens/doses/UnloggedDosesScreen';
import { MedicationDetailScreen } from '../screens/medications/MedicationDetailScreen';
import { MedicationFormScreen } from '../screens/medications/MedicationFormScreen';
import { MedicationHoldSheet } from '../screens/medications/MedicationHoldSheet';
import { PhotoViewerScreen } from '../screens/medications/PhotoViewerScreen';
import { ScheduleVersionsSheet } from '../screens/medications/ScheduleVersionsSheet';
import { PatientFormScreen } from '../screens/patients/PatientFormScreen';
import { PatientsScreen } from '../screens/patients/PatientsScreen';
import { TimeZonePickerScreen } from '../screens/patients/TimeZonePickerScreen';
import { ResourcesScreen } from '../screens/resources/ResourcesScreen';
import { AppointmentDetailSheet } from '../screens/schedule/AppointmentDetailSheet';
import { AppointmentFormScreen } from '../screens/schedule/AppointmentFormScreen';
import { AppointmentRepeatSheet } from '../screens/schedule/AppointmentRepeatSheet';
import { DisplayNameScreen } from '../screens/settings/DisplayNameScreen';
import { PasskeysScreen } from '../screens/settings/PasskeysScreen';
import { PrivacyScreen } from '../screens/settings/PrivacyScreen';
import { SettingsScreen } from '../screens/settings/SettingsScreen';
import { SummaryScreen } from '../screens/summary/SummaryScreen';
import { SyncStatusScreen } from '../screens/sync/SyncStatusScreen';
import { BloodCountFormScreen } from '../screens/track/BloodCountFormScreen';
import { MoodFormSheet } from '../screens/track/MoodFormSheet';
import { SideEffectFormScreen } from '../screens/track/SideEffectFormScreen';
import { TemperatureFormSheet } from '../screens/track/TemperatureFormSheet';
import { DashboardTabs } from './DashboardTabs';

/**
 * Every route as `{name, component, presentation, scope}`. `presentation` is screen, form or sheet.
 * `scope` is signedOut, onboarding, account, or patient (the default), which provides `usePatient`.
 */
export const ROUTES = [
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
  { name: 'Dashboard', component: DashboardTabs, scope: 'account' },
  { name: 'UnloggedDoses', component: UnloggedDosesScreen },
  { name: 'DoseDetail', component: DoseDetailSheet, presentation: 'sheet' },
  { name: 'ExtraDose', component: ExtraDoseSheet, presentation: 'sheet' },
  { name: 'DoseLogForm', component: DoseLogFormSheet, presentation: 'sheet' },
  {
    name: 'DuplicateDose',
    component: DuplicateDoseSheet,
    presentation: 'sheet',
  },
  {
    name: 'AppointmentDetail',
    component: AppointmentDetailSheet,
    presentation: 'sheet',
  },
  {
    name: 'AppointmentRepeat',
    component: AppointmentRepeatSheet,
    presentation: 'sheet',
  },
  {
    name: 'AppointmentForm',
    component: AppointmentFormScreen,
    presentation: 'form',
  },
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
  {
    name: 'ScheduleVersions',
    component: ScheduleVersionsSheet,
    presentation: 'sheet',
  },
  { name: 'PhotoViewer', component: PhotoViewerScreen, presentation: 'form' },
  {
    name: 'TemperatureForm',
    component: TemperatureFormSheet,
    presentation: 'sheet',
  },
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
  { name: 'Activity', component: ActivityScreen },
  { name: 'Handover', component: HandoverSheet, presentation: 'sheet' },
  { name: 'HospitalStay', component: HospitalStaySheet, presentation: 'sheet' },
  { name: 'GoingHome', component: GoingHomeSheet, presentation: 'sheet' },
  { name: 'Summary', component: SummaryScreen },
  { name: 'Resources', component: ResourcesScreen, scope: 'account' },
].map(route => ({ presentation: 'screen', scope: 'patient', ...route }));
