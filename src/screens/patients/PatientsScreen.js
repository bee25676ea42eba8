import { Screen } from '../../components/common/Screen';

export function PatientsScreen() {
  return <Screen title="Patients" />;
}
