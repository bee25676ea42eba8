import { useToday } from '../../hooks/useToday';
import { DateField } from '../forms/DateField';
import { TextField } from '../forms/TextField';
import { AllergyField } from './AllergyField';

/** The fields of both a new and an existing patient. */
export function PatientFields() {
  return (
    <>
      <TextField
        name="name"
        label="Child’s name"
        autoCapitalize="words"
        autoComplete="off"
        autoCorrect={false}
      />
      <DateField
        name="dateOfBirth"
        label="Date of birth"
        maximumDate={useToday()}
      />
      <TextField
        name="diagnosis"
        label="Diagnosis (optional)"
        nextName="allergyDraft"
      />
      <AllergyField />
    </>
  );
}
