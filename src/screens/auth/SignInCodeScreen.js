import { useState } from 'react';
import { StyleSheet } from 'react-native';
import { AuthStep } from '../../components/auth/AuthStep';
import { InlineSubmit } from '../../components/auth/InlineSubmit';
import { AppButton } from '../../components/common/AppButton';
import { TextField } from '../../components/forms/TextField';
import { useFormSubmission } from '../../components/forms/useFormSubmission';
import { useSchemaForm } from '../../components/forms/useSchemaForm';
import { FONTS, SPACING } from '../../config/theme';
import { useAction } from '../../hooks/useAction';
import { useAnnouncement } from '../../hooks/useAnnouncement';
import { useServices } from '../../hooks/useServices';
import {
  normalizeSignInCode,
  SIGN_IN_CODE_LENGTH,
  signInCodeFormSchema,
} from '../../schemas/account';

const FIRST_HINT = 'It works for 10 minutes. Not there? Look in spam.';
const RESENT_HINT = 'We sent a new code. Each code works for 10 minutes.';

/** Takes the mailed code, and submits it as soon as it is complete. */
export function SignInCodeScreen({ route }) {
  const { email } = route.params;
  const { session } = useServices();
  const [runAction, isResending] = useAction();
  const [hasResent, setHasResent] = useState(false);
  const form = useSchemaForm(signInCodeFormSchema, { code: '' });
  const submission = useFormSubmission({
    form,
    shouldConfirmDiscard: false,
    onSubmit: ({ code }) => session.verifyCode({ email, code }),
    // The navigator replaces this screen when the session begins.
    onSaved: () => {},
  });
  useAnnouncement(hasResent ? RESENT_HINT : null);

  function changeCode(text) {
    const code = normalizeSignInCode(text);
    form.setValue('code', code);
    form.clearErrors('code');
    if (code.length === SIGN_IN_CODE_LENGTH) {
      submission.submitForm();
    }
  }

  async function resendCode() {
    setHasResent(false);
    await session.requestCode(email);
    form.reset();
    setHasResent(true);
  }

  return (
    <AuthStep
      form={form}
      icon="email-fast-outline"
      title="Check your inbox"
      message={`We sent a code to ${email}.`}
    >
      <TextField
        name="code"
        label={`${SIGN_IN_CODE_LENGTH}-digit code`}
        hint={hasResent ? RESENT_HINT : FIRST_HINT}
        keyboardType="number-pad"
        autoComplete="one-time-code"
        autoFocus
        selectTextOnFocus
        maxFontSizeMultiplier={1.3}
        onChangeText={changeCode}
        onSubmitEditing={submission.submitForm}
        style={styles.code}
        footer={<InlineSubmit label="Sign in" submission={submission} />}
      />
      <AppButton
        label="Send a new code"
        variant="text"
        isLoading={isResending}
        onPress={() => runAction(resendCode)}
      />
    </AuthStep>
  );
}

const styles = StyleSheet.create({
  code: {
    minHeight: 64,
    fontFamily: FONTS.bold,
    fontSize: 30,
    letterSpacing: SPACING.md,
    textAlign: 'center',
  },
});
