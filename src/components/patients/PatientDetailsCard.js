import { useNavigation } from '@react-navigation/native';
import { formatDate } from '../../domain/dateFormats';
import { formatAge } from '../../domain/people';
import { formatTemperatureInBothUnits } from '../../domain/temperature';
import { joinDetails } from '../../domain/text';
import { usePatient } from '../../hooks/usePatient';
import { useTemperatureUnit } from '../../hooks/useTemperatureUnit';
import { useToday } from '../../hooks/useToday';
import { AppButton } from '../common/AppButton';
import { Card } from '../common/Card';
import { ChipRow } from '../common/ChipRow';
import { LabeledValue } from '../common/LabeledValue';
import { PendingBadge } from '../common/PendingBadge';
import { AllergyChip } from './AllergyChip';
import { PatientHeading } from './PatientHeading';

function FeverAlertSetting() {
  const { feverThresholdC, feverInstructions } = usePatient();
  const threshold = formatTemperatureInBothUnits(
    feverThresholdC,
    useTemperatureUnit(),
  );
  const instructions = feverInstructions
    ? 'with your instructions'
    : 'no instructions yet';
  return (
    <LabeledValue
      label="Fever alert"
      text={`From ${threshold}, ${instructions}`}
    />
  );
}

/** The patient's age, diagnosis, allergies and fever alert, with a button that edits them. */
export function PatientDetailsCard() {
  const navigation = useNavigation();
  const {
    id: patientId,
    dateOfBirth,
    diagnosis,
    allergies,
    isPending,
  } = usePatient();
  const age = formatAge(dateOfBirth, useToday());
  return (
    <Card>
      <PatientHeading
        details={joinDetails([age, `Born ${formatDate(dateOfBirth)}`])}
      />
      {diagnosis && <LabeledValue label="Diagnosis" text={diagnosis} />}
      {allergies.length === 0 && (
        <LabeledValue label="Allergies" text="None entered" />
      )}
      <ChipRow>
        {allergies.map(allergy => (
          <AllergyChip key={allergy} allergy={allergy} />
        ))}
      </ChipRow>
      <FeverAlertSetting />
      {isPending && <PendingBadge />}
      <AppButton
        label="Edit details"
        icon="pencil-outline"
        variant="tonal"
        onPress={() => navigation.navigate('PatientForm', { patientId })}
      />
    </Card>
  );
}
