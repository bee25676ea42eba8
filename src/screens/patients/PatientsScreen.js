import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useSelector } from 'react-redux';
import { AppButton } from '../../components/common/AppButton';
import { AppText } from '../../components/common/AppText';
import { EmptyState } from '../../components/common/EmptyState';
import { Skeleton } from '../../components/common/Skeleton';
import { ScrollContent } from '../../components/layout/ScrollContent';
import { DuplicatePatientBanner } from '../../components/patients/DuplicatePatientBanner';
import { InvitationCard } from '../../components/patients/InvitationCard';
import { LoadingPatientCard } from '../../components/patients/LoadingPatientCard';
import { PasskeyOffer } from '../../components/patients/PasskeyOffer';
import { PatientCard } from '../../components/patients/PatientCard';
import { PatientsHeader } from '../../components/patients/PatientsHeader';
import { PatientProvider } from '../../components/providers/PatientProvider';
import { AccountNoticeList } from '../../components/sync/AccountNoticeList';
import { OfflineBanner } from '../../components/sync/OfflineBanner';
import { DASHBOARD_STATE } from '../../config/navigationStates';
import { SPACING } from '../../config/theme';
import { listDuplicateGroups } from '../../domain/team/duplicatePatients';
import { useAction } from '../../hooks/useAction';
import { useConnectionProblem } from '../../hooks/useConnectionProblem';
import { useServices } from '../../hooks/useServices';
import {
  selectHasLoadedPatients,
  selectInvitations,
  selectLoadingPatients,
  selectPatients,
  selectUser,
} from '../../store/selectors';

function FirstLoad() {
  const { sync } = useServices();
  const [runAction, isRunning] = useAction();
  const problem = useConnectionProblem();
  if (!problem) {
    return <Skeleton rowCount={2} label="Loading patients" />;
  }
  return (
    <EmptyState
      title={problem.title}
      message="Your patients and invitations will load as soon as this phone reaches Goldcrest."
    >
      <AppButton
        label="Try again"
        icon="refresh"
        isLoading={isRunning}
        onPress={() => runAction(sync.syncNow)}
      />
    </EmptyState>
  );
}

function NoPatients({ hasInvitations, onAddPress }) {
  const email = useSelector(state => selectUser(state)?.email);
  return (
    <EmptyState
      title="Welcome to Goldcrest"
      message="Add your child or accept an invitation."
    >
      <AppButton
        label="Add a child"
        icon="plus"
        variant={hasInvitations ? 'tonal' : 'filled'}
        onPress={onAddPress}
      />
      {!hasInvitations && (
        <AppText variant="secondary" style={styles.hint}>
          {`Joining a family? Ask them to invite ${email}.`}
        </AppText>
      )}
    </EmptyState>
  );
}

/** The user's invitations and patients. */
export function PatientsScreen({ navigation }) {
  const insets = useSafeAreaInsets();
  const services = useServices();
  const [runAction] = useAction();
  const patients = useSelector(selectPatients);
  const loadingPatients = useSelector(selectLoadingPatients);
  const invitations = useSelector(selectInvitations);
  const hasLoaded = useSelector(selectHasLoadedPatients);
  const duplicateGroups = listDuplicateGroups(patients);
  const hasPatients = patients.length + loadingPatients.length > 0;

  function openPatient(patientId) {
    runAction(async () => {
      await services.patients.openPatient(patientId);
      navigation.reset(DASHBOARD_STATE);
    });
  }

  function openPatientForm() {
    navigation.navigate('PatientForm');
  }

  return (
    <View style={styles.screen}>
      <PatientsHeader />
      <ScrollContent bottomPadding={insets.bottom + SPACING.lg}>
        {hasLoaded && (
          <OfflineBanner message="Adding a child and answering invitations need a connection." />
        )}
        <AccountNoticeList />
        {invitations.map(invitation => (
          <InvitationCard key={invitation.id} invitation={invitation} />
        ))}
        {duplicateGroups.map(group => (
          <DuplicatePatientBanner key={group[0].id} patients={group} />
        ))}
        {patients.map(({ id }) => (
          <PatientProvider key={id} patientId={id}>
            <PatientCard
              isDuplicate={duplicateGroups
                .flat()
                .some(patient => patient.id === id)}
              onPress={() => openPatient(id)}
            />
          </PatientProvider>
        ))}
        {loadingPatients.map(({ id, progress }) => (
          <LoadingPatientCard key={id} progress={progress} />
        ))}
        {hasPatients && (
          <AppButton
            label="Add a child"
            icon="plus"
            variant="tonal"
            onPress={openPatientForm}
          />
        )}
        {!hasPatients && !hasLoaded && <FirstLoad />}
        {!hasPatients && hasLoaded && (
          <NoPatients
            hasInvitations={invitations.length > 0}
            onAddPress={openPatientForm}
          />
        )}
        {hasLoaded && <PasskeyOffer />}
      </ScrollContent>
    </View>
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1 },
  hint: { marginTop: SPACING.sm, textAlign: 'center' },
});
