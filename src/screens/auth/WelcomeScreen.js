import { useSelector } from 'react-redux';
import { AuthStep } from '../../components/auth/AuthStep';
import { DisplayNameField } from '../../components/auth/DisplayNameField';
import { InlineSubmit } from '../../components/auth/InlineSubmit';
import { AppButton } from '../../components/common/AppButton';
import { useFormSubmission } from '../../components/forms/useFormSubmission';
import { useSchemaForm } from '../../components/forms/useSchemaForm';
import { useAction } from '../../hooks/useAction';
import { useServices } from '../../hooks/useServices';
import { displayNameFormSchema } from '../../schemas/account';
import { selectUser } from '../../store/selectors';

/** Asks for the display name after the first sign-in. */
export function WelcomeScreen() {
  const { session } = useServices();
  const email = useSelector(state => selectUser(state)?.email);
  const [runAction, isSigningOut] = useAction();
  const form = useSchemaForm(displayNameFormSchema, { displayName: '' });
  const submission = useFormSubmission({
    form,
    shouldConfirmDiscard: false,
    onSubmit: ({ displayName }) => session.updateDisplayName(displayName),
    // The navigator replaces this screen when the user has a name.
    onSaved: () => {},
  });

  return (
    <AuthStep
      form={form}
      icon="hand-wave-outline"
      title="What’s your name?"
      message={`You’re signed in as ${email}.`}
    >
      <DisplayNameField
        onSubmitEditing={submission.submitForm}
        footer={<InlineSubmit label="Continue" submission={submission} />}
      />
      <AppButton
        label="Use another address"
        variant="text"
        isLoading={isSigningOut}
        onPress={() => runAction(session.signOut)}
      />
    </AuthStep>
  );
}
