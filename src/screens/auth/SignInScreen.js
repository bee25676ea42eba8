import { useState } from 'react';
import { FormProvider } from 'react-hook-form';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useSelector, useStore } from 'react-redux';
import { EmailField } from '../../components/auth/EmailField';
import { ExpiredSessionBanner } from '../../components/auth/ExpiredSessionBanner';
import { InlineSubmit } from '../../components/auth/InlineSubmit';
import { SignInHero } from '../../components/auth/SignInHero';
import { AppButton } from '../../components/common/AppButton';
import { AppText } from '../../components/common/AppText';
import { FieldScrollView } from '../../components/forms/FieldScrollView';
import { KeyboardPadding } from '../../components/forms/KeyboardPadding';
import { useFormSubmission } from '../../components/forms/useFormSubmission';
import { useSchemaForm } from '../../components/forms/useSchemaForm';
import { LightStatusBar } from '../../components/layout/LightStatusBar';
import { AccountNoticeList } from '../../components/sync/AccountNoticeList';
import { SPACING } from '../../config/theme';
import { describeUnsentLoss } from '../../domain/records/syncStatus';
import { useAction } from '../../hooks/useAction';
import { useAppTheme } from '../../hooks/useAppTheme';
import { useDialogs } from '../../hooks/useDialogs';
import { useServices } from '../../hooks/useServices';
import { emailFormSchema } from '../../schemas/account';
import { selectIsSessionExpired, selectUser } from '../../store/selectors';
import { selectUnsentCounts } from '../../store/selectors/unsentSelectors';

function PasskeyButton({ confirmAccount }) {
  const { passkeys } = useServices();
  const [runAction, isRunning] = useAction();
  return (
    passkeys.isSupported() && (
      <AppButton
        label="Sign in with a passkey"
        icon="key-variant"
        variant="outlined"
        isLoading={isRunning}
        onPress={() =>
          runAction(() => passkeys.signInWithPasskey(confirmAccount))
        }
      />
    )
  );
}

/** Asks for the address to mail a code to, or signs in with a passkey. */
export function SignInScreen({ navigation }) {
  const { colors } = useAppTheme();
  const insets = useSafeAreaInsets();
  const store = useStore();
  const { session } = useServices();
  const { confirm } = useDialogs();
  const isSessionExpired = useSelector(selectIsSessionExpired);
  const previousEmail = useSelector(state => selectUser(state)?.email);
  const form = useSchemaForm(emailFormSchema, { email: previousEmail ?? '' });
  const [requestedEmail, setRequestedEmail] = useState(null);

  // Another account starts empty, which discards the queue of the expired session.
  function confirmAccount(email) {
    const unsentLoss = describeUnsentLoss(selectUnsentCounts(store.getState()));
    return (
      email === previousEmail ||
      !unsentLoss ||
      confirm({
        title: 'Use a different account?',
        message: `${unsentLoss} To keep everything, sign in as ${previousEmail}.`,
        icon: 'cloud-alert-outline',
        confirmLabel: 'Use a different account',
        isDestructive: true,
      })
    );
  }

  const submission = useFormSubmission({
    form,
    shouldConfirmDiscard: false,
    onSubmit: async ({ email }) => {
      if (await confirmAccount(email)) {
        setRequestedEmail(email);
        await session.requestCode(email);
        navigation.navigate('SignInCode', { email });
      }
      // The form stays usable, for a user who comes back to correct the address.
      return false;
    },
  });

  return (
    <KeyboardPadding>
      <LightStatusBar />
      <View style={{ height: insets.top, backgroundColor: colors.header }} />
      <FormProvider {...form}>
        <FieldScrollView style={{ paddingBottom: insets.bottom + SPACING.lg }}>
          <SignInHero />
          <AccountNoticeList />
          {isSessionExpired && (
            <ExpiredSessionBanner onClear={() => form.reset({ email: '' })} />
          )}
          <EmailField
            autoComplete="email"
            onSubmitEditing={submission.submitForm}
            footer={
              <InlineSubmit label="E-mail me a code" submission={submission} />
            }
          />
          {submission.errorMessage && (
            <AppButton
              label="I already have a code"
              variant="text"
              onPress={() =>
                navigation.navigate('SignInCode', { email: requestedEmail })
              }
            />
          )}
          <PasskeyButton confirmAccount={confirmAccount} />
          <View style={styles.footer}>
            <AppText variant="secondary" style={styles.footerText}>
              Free, with no ads. Only the people you invite can see your child’s
              information.
            </AppText>
          </View>
        </FieldScrollView>
      </FormProvider>
    </KeyboardPadding>
  );
}

const styles = StyleSheet.create({
  footer: { flexGrow: 1, justifyContent: 'flex-end' },
  footerText: { textAlign: 'center' },
});
