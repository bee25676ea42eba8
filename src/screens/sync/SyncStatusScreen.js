import { useSelector } from 'react-redux';
import { Screen } from '../../components/layout/Screen';
import { PatientProvider } from '../../components/providers/PatientProvider';
import { AccountNoticeList } from '../../components/sync/AccountNoticeList';
import { PatientSyncSection } from '../../components/sync/PatientSyncSection';
import { SyncStatusCard } from '../../components/sync/SyncStatusCard';
import { selectPatients } from '../../store/selectors';

/** The last sync, and for every patient the notices and what is waiting to be sent. */
export function SyncStatusScreen() {
  const patients = useSelector(selectPatients);
  return (
    <Screen title="Sync status">
      <SyncStatusCard />
      <AccountNoticeList />
      {patients.map(({ id }) => (
        <PatientProvider key={id} patientId={id}>
          <PatientSyncSection />
        </PatientProvider>
      ))}
    </Screen>
  );
}
