import { useSelector } from 'react-redux';
import { DisplayNameField } from '../../components/auth/DisplayNameField';
import { FormSheet } from '../../components/forms/FormSheet';
import { useSchemaForm } from '../../components/forms/useSchemaForm';
import { OfflineBanner } from '../../components/sync/OfflineBanner';
import { useServices } from '../../hooks/useServices';
import { displayNameFormSchema } from '../../schemas/account';
import { selectUser } from '../../store/selectors';

/** Changes the name that other caregivers see. */
export function DisplayNameScreen() {
  const { session } = useServices();
  const displayName = useSelector(state => selectUser(state)?.displayName);
  const form = useSchemaForm(displayNameFormSchema, { displayName });
  return (
    <FormSheet
      title="Change your name"
      form={form}
      submitLabel="Save name"
      onSubmit={values => session.updateDisplayName(values.displayName)}
    >
      <OfflineBanner message="Changing your name needs a connection." />
      <DisplayNameField isSubmitField />
    </FormSheet>
  );
}
