import { useNavigation } from '@react-navigation/native';
import isNil from 'lodash/isNil';
import maxBy from 'lodash/maxBy';
import { useEffect, useRef } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSelector } from 'react-redux';
import { RADII, SPACING } from '../../config/theme';
import { joinDetails } from '../../domain/format/text';
import { getFirstName } from '../../domain/team/people';
import { FEVER_MESSAGE } from '../../domain/tracking/fever';
import { formatTemperatureInBothUnits } from '../../domain/tracking/temperature';
import { useAction } from '../../hooks/useAction';
import { useAppTheme } from '../../hooks/useAppTheme';
import { useCaregiverName } from '../../hooks/useCaregiverName';
import { useFormatters } from '../../hooks/useFormatters';
import { usePatient } from '../../hooks/usePatient';
import { useServices } from '../../hooks/useServices';
import { useTemperatureUnit } from '../../hooks/useTemperatureUnit';
import { selectPatients } from '../../store/selectors';
import { useCareTeamCall } from '../careTeam/useCareTeamCall';
import { AppButton } from '../common/AppButton';
import { AppText } from '../common/AppText';
import { Banner } from '../common/Banner';
import { ButtonRow } from '../common/ButtonRow';
import { PatientProvider } from '../providers/PatientProvider';
import { FeverAlertStatus } from './FeverAlertStatus';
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

function ActiveFeverBanner({ fevers }) {
  const navigation = useNavigation();
  const { feverInstructions } = usePatient();
  const { formatDayAndTime } = useFormatters();
  const getCaregiverName = useCaregiverName();
  const unit = useTemperatureUnit();
  const careTeamCall = useCareTeamCall();

  function describeReading({ temperatureC, at }) {
    return joinDetails([
      !isNil(temperatureC) && formatTemperatureInBothUnits(temperatureC, unit),
      formatDayAndTime(at),
    ]);
  }

  const [latestFever] = fevers;
  const highestFever = maxBy(fevers, 'temperatureC') ?? latestFever;
  const lines = [
    describeReading(latestFever),
    `Logged by ${getCaregiverName(latestFever.by)}`,
  ];
  if (highestFever !== latestFever) {
    lines.push(`Highest: ${describeReading(highestFever)}`);
  }

  return (
    <Banner
      tone="alert"
      icon="thermometer-alert"
      title={FEVER_MESSAGE}
      message={lines.join('\n')}
      isAnnounced
    >
      <ButtonRow>
        <AppButton variant="filledOnAlert" {...careTeamCall} />
        <AppButton
          variant="outlinedOnAlert"
          label="Summary"
          onPress={() => navigation.navigate('Summary')}
        />
      </ButtonRow>
      <FeverAlertStatus fevers={fevers} />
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
  instructions: { gap: 2, padding: SPACING.md, borderRadius: RADII.control },
});
