import { EmailField } from '../../components/auth/EmailField';
import { AppText } from '../../components/common/AppText';
import { FormSheet } from '../../components/forms/FormSheet';
import { useSchemaForm } from '../../components/forms/useSchemaForm';
import { OfflineBanner } from '../../components/sync/OfflineBanner';
import { getFirstName } from '../../domain/team/people';
import { usePatient } from '../../hooks/usePatient';
import { useServices } from '../../hooks/useServices';
import { useSnackbar } from '../../hooks/useSnackbar';
import { emailFormSchema } from '../../schemas/account';

/** Invites a caregiver by e-mail. */
export function InviteCaregiverScreen() {
  const { team } = useServices();
  const { showSnackbar } = useSnackbar();
  const patient = usePatient();
  const form = useSchemaForm(emailFormSchema, { email: '' });

  async function inviteCaregiver({ email }) {
    await team.inviteCaregiver({ patientId: patient.id, email });
    showSnackbar(`Invitation sent to ${email}`);
  }

  return (
    <FormSheet
      title="Invite a caregiver"
      form={form}
      submitLabel="Send invitation"
      onSubmit={inviteCaregiver}
    >
      <AppText color="onSurfaceVariant">
        {`They’ll see everything about ${getFirstName(patient.name)}, and can log doses and change the schedule.`}
      </AppText>
      <OfflineBanner message="Sending an invitation needs a connection." />
      <EmailField
        hint="They have 14 days to sign in with it and accept."
        autoComplete="off"
        autoFocus
        isSubmitField
      />
    </FormSheet>
  );
}
