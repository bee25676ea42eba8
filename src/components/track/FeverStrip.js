import { useNavigation } from '@react-navigation/native';
import isNil from 'lodash/isNil';
import { StyleSheet } from 'react-native';
import { useSelector } from 'react-redux';
import { RADII, SPACING, TOUCH_TARGET_SIZE } from '../../config/theme';
import { joinDetails } from '../../domain/format/text';
import { getFirstName } from '../../domain/team/people';
import { formatTemperature } from '../../domain/tracking/temperature';
import { useAppTheme } from '../../hooks/useAppTheme';
import { usePatient } from '../../hooks/usePatient';
import { useTemperatureUnit } from '../../hooks/useTemperatureUnit';
import { selectPatients } from '../../store/selectors';
import { AppText } from '../common/AppText';
import { Icon } from '../common/Icon';
import { Touchable } from '../common/Touchable';
import { PatientProvider } from '../providers/PatientProvider';
import { useActiveFevers } from './useActiveFevers';
import { useReadingTimeFormatter } from './useReadingTimeFormatter';

function PatientFeverStrip() {
  const navigation = useNavigation();
  const { colors } = useAppTheme();
  const { name } = usePatient();
  const unit = useTemperatureUnit();
  const formatReadingTime = useReadingTimeFormatter();
  const [fever] = useActiveFevers();
  if (!fever) {
    return null;
  }
  return (
    <Touchable
      accessibilityHint="Opens the fever alert on Home"
      onPress={() => navigation.navigate('Home')}
      style={[styles.strip, { backgroundColor: colors.alert }]}
      contentStyle={styles.content}
    >
      <Icon name="thermometer-alert" size={20} color="onAlert" />
      <AppText
        variant="label"
        color="onAlert"
        maxFontSizeMultiplier={1.5}
        style={styles.text}
      >
        {joinDetails([
          `Fever: ${getFirstName(name)}`,
          !isNil(fever.temperatureC) &&
            formatTemperature(fever.temperatureC, unit),
          formatReadingTime(fever.at),
        ])}
      </AppText>
      <Icon name="chevron-right" size={20} color="onAlert" />
    </Touchable>
  );
}

/** One line for each patient with an active fever, for the tabs that have no `FeverBanner`. */
export function FeverStrip() {
  return useSelector(selectPatients).map(({ id }) => (
    <PatientProvider key={id} patientId={id}>
      <PatientFeverStrip />
    </PatientProvider>
  ));
}

const styles = StyleSheet.create({
  strip: { minHeight: TOUCH_TARGET_SIZE, borderRadius: RADII.control },
  content: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.sm,
    paddingHorizontal: SPACING.md,
    paddingVertical: SPACING.xs,
  },
  text: { flex: 1 },
});
