import { useCaregiverList } from '../../components/careTeam/useCaregiverList';
import { Banner } from '../../components/common/Banner';
import { FormSheet } from '../../components/forms/FormSheet';
import { TextField } from '../../components/forms/TextField';
import { useSchemaForm } from '../../components/forms/useSchemaForm';
import { OfflineBanner } from '../../components/sync/OfflineBanner';
import { PATIENTS_STATE } from '../../config/navigationStates';
import { getFirstName } from '../../domain/team/people';
import { usePatient } from '../../hooks/usePatient';
import { useServices } from '../../hooks/useServices';
import { useSnackbar } from '../../hooks/useSnackbar';
import { createPatientDeletionFormSchema } from '../../schemas/patient';

/** Deletes the patient for every caregiver, after the owner has typed the child's name. */
export function DeletePatientScreen({ navigation }) {
  const { patients } = useServices();
  const { showSnackbar } = useSnackbar();
  const patient = usePatient();
  const firstName = getFirstName(patient.name);
  const caregiverList = useCaregiverList();
  const form = useSchemaForm(createPatientDeletionFormSchema(firstName), {
    typedName: '',
  });

  async function deletePatient() {
    await patients.deletePatient(patient.id);
    navigation.reset(PATIENTS_STATE);
    showSnackbar(`${firstName}’s information was deleted`);
  }

  return (
    <FormSheet
      title={`Delete ${firstName}’s information?`}
      form={form}
      submitLabel="Delete for everyone"
      submitVariant="destructive"
      shouldConfirmDiscard={false}
      onSubmit={deletePatient}
    >
      <Banner
        tone="error"
        message={`Every medication, dose, appointment, entry and photo is deleted for ${caregiverList}. This can’t be undone. To keep a summary, export a PDF from Reports first.`}
      />
      <OfflineBanner message="Deleting needs a connection." />
      <TextField
        name="typedName"
        label={`Type ${firstName} to confirm`}
        autoCapitalize="words"
        autoComplete="off"
        autoCorrect={false}
      />
    </FormSheet>
  );
}
