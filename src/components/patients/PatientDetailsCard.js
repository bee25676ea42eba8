import { useNavigation } from '@react-navigation/native';
import { formatDate } from '../../domain/format/dateFormats';
import { joinDetails } from '../../domain/format/text';
import { formatAge } from '../../domain/team/people';
import { describeWeight } from '../../domain/tracking/weight';
import { usePatient } from '../../hooks/usePatient';
import { useToday } from '../../hooks/useToday';
import { AppButton } from '../common/AppButton';
import { Card } from '../common/Card';
import { ChipRow } from '../common/ChipRow';
import { LabeledValue } from '../common/LabeledValue';
import { PendingBadge } from '../common/PendingBadge';
import { AllergyChip } from './AllergyChip';
import { PatientHeading } from './PatientHeading';

/** The patient's age, diagnosis, weight and allergies, with a button that edits them. */
export function PatientDetailsCard() {
  const navigation = useNavigation();
  const {
    id: patientId,
    dateOfBirth,
    diagnosis,
    allergies,
    feverInstructions,
    weightKg,
    weighedOn,
    isPending,
  } = usePatient();
  const age = formatAge(dateOfBirth, useToday());
  return (
    <Card>
      <PatientHeading
        details={joinDetails([age, `Born ${formatDate(dateOfBirth)}`])}
      />
      {diagnosis && <LabeledValue label="Diagnosis" text={diagnosis} />}
      <LabeledValue
        label="Weight"
        text={
          describeWeight({ weightKg, weighedOn }, formatDate) ?? 'None entered'
        }
      />
      {allergies.length === 0 && (
        <LabeledValue label="Allergies" text="None entered" />
      )}
      <ChipRow>
        {allergies.map(allergy => (
          <AllergyChip key={allergy} allergy={allergy} />
        ))}
      </ChipRow>
      {!feverInstructions && (
        <LabeledValue label="Fever instructions" text="None entered" />
      )}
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
