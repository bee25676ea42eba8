import { useNavigation } from '@react-navigation/native';
import { useEffect, useRef } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSelector } from 'react-redux';
import { RADII, SPACING } from '../../config/theme';
import { findOnCallProvider } from '../../domain/team/careTeam';
import { getFirstName } from '../../domain/team/people';
import { FEVER_MESSAGE } from '../../domain/tracking/fever';
import { useAction } from '../../hooks/useAction';
import { useAppTheme } from '../../hooks/useAppTheme';
import { useFontScale } from '../../hooks/useFontScale';
import { usePatient } from '../../hooks/usePatient';
import { useRecords } from '../../hooks/useRecords';
import { useServices } from '../../hooks/useServices';
import { selectPatients } from '../../store/selectors';
import { useCareTeamCall } from '../careTeam/useCareTeamCall';
import { AppButton } from '../common/AppButton';
import { AppText } from '../common/AppText';
import { Banner } from '../common/Banner';
import { ButtonRow } from '../common/ButtonRow';
import { PatientProvider } from '../providers/PatientProvider';
import { FeverAlertStatus } from './FeverAlertStatus';
import { FeverChart } from './FeverChart';
import { FeverReadings } from './FeverReadings';
import { useActiveFevers } from './useActiveFevers';

function FeverInstructions({ text }) {
  const { colors } = useAppTheme();
  return (
    <View
      style={[styles.instructions, { backgroundColor: colors.errorContainer }]}
    >
      <AppText variant="label" color="onErrorContainer">
        Your fever instructions
      </AppText>
      <AppText color="onErrorContainer">{text}</AppText>
    </View>
  );
}

function OnCallNotes() {
  const provider = findOnCallProvider(useRecords('provider'));
  // The line limit keeps the call button on screen. Summary has the whole text.
  return provider?.notes ? (
    <AppText variant="secondary" color="onAlert" numberOfLines={4}>
      {`${provider.name}: ${provider.notes}`}
    </AppText>
  ) : null;
}

function ActiveFeverBanner({ fevers }) {
  const navigation = useNavigation();
  const { feverInstructions } = usePatient();
  const careTeamCall = useCareTeamCall();
  const { isLargeText } = useFontScale();
  // With large text the details follow the buttons, so that the call needs no scrolling.
  const details = (
    <>
      <FeverChart />
      <OnCallNotes />
    </>
  );
  return (
    <Banner tone="alert" icon="thermometer-alert" title={FEVER_MESSAGE}>
      <FeverReadings fevers={fevers} />
      {!isLargeText && details}
      <View style={styles.buttons}>
        <AppButton variant="filledOnAlert" {...careTeamCall} />
        <ButtonRow>
          <AppButton
            variant="outlinedOnAlert"
            label="New reading"
            onPress={() => navigation.navigate('TemperatureForm')}
          />
          <AppButton
            variant="outlinedOnAlert"
            label="Summary"
            onPress={() => navigation.navigate('Summary')}
          />
        </ButtonRow>
      </View>
      <FeverAlertStatus fevers={fevers} />
      {isLargeText && details}
      {feverInstructions ? (
        <FeverInstructions text={feverInstructions} />
      ) : null}
    </Banner>
  );
}

function OtherPatientFeverBanner() {
  const { id, name } = usePatient();
  const { patients } = useServices();
  const [runAction] = useAction();
  const firstName = getFirstName(name);
  return (
    <Banner
      tone="alert"
      icon="thermometer-alert"
      title={`Fever alert for ${firstName}`}
      isAnnounced
    >
      <AppButton
        variant="filledOnAlert"
        label={`Switch to ${firstName}`}
        onPress={() => runAction(() => patients.openPatient(id))}
      />
    </Banner>
  );
}

function PatientFeverAlert({ isOtherPatient, onNewFever }) {
  const fevers = useActiveFevers();
  const previousCountRef = useRef(fevers.length);
  useEffect(() => {
    if (fevers.length > previousCountRef.current) {
      onNewFever?.();
    }
    previousCountRef.current = fevers.length;
  }, [fevers.length, onNewFever]);

  if (fevers.length === 0) {
    return null;
  }
  return isOtherPatient ? (
    <OtherPatientFeverBanner />
  ) : (
    <ActiveFeverBanner fevers={fevers} />
  );
}

/**
 * The fever alert, with the family's instructions, a call button and Summary, then a short alert
 * for each other patient with a fever. `onNewFever()` lets the screen scroll them into view.
 */
export function FeverBanner({ onNewFever }) {
  const { id: patientId } = usePatient();
  const otherPatients = useSelector(selectPatients).filter(
    ({ id }) => id !== patientId,
  );
  return (
    <>
      <PatientFeverAlert onNewFever={onNewFever} />
      {otherPatients.map(({ id }) => (
        <PatientProvider key={id} patientId={id}>
          <PatientFeverAlert isOtherPatient onNewFever={onNewFever} />
        </PatientProvider>
      ))}
    </>
  );
}

const styles = StyleSheet.create({
  buttons: { gap: SPACING.sm },
  instructions: { gap: 2, padding: SPACING.md, borderRadius: RADII.control },
});
