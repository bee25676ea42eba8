import { FormProvider } from 'react-hook-form';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { SPACING } from '../../config/theme';
import { SubmitFormContext } from '../../context/contexts';
import { useAppTheme } from '../../hooks/useAppTheme';
import { AppButton } from '../common/AppButton';
import { Banner } from '../common/Banner';
import { EditorNotices } from './EditorNotices';
import { FieldScrollView } from './FieldScrollView';
import { useFormSubmission } from './useFormSubmission';
import { useKeyboardVisibility } from './useKeyboardVisibility';

/**
 * Scrolling fields with the submit button pinned below them. `summary` sits above the button while
 * the keyboard is closed. `editor` is the result of `useRecordEditor`, if the form has one. `form`,
 * `onSubmit`, `onSaved` and `shouldConfirmDiscard` go to `useFormSubmission`.
 */
export function FormBody({
  form,
  onSubmit,
  onSaved,
  editor,
  shouldConfirmDiscard = !editor?.isDeleted,
  heading,
  submitLabel,
  submitVariant,
  summary,
  hasDivider,
  children,
}) {
  const { colors } = useAppTheme();
  const insets = useSafeAreaInsets();
  const isKeyboardVisible = useKeyboardVisibility();
  const { submitForm, isSubmitting, errorMessage } = useFormSubmission({
    form,
    onSubmit,
    onSaved,
    shouldConfirmDiscard,
  });
  const paddingBottom = SPACING.md + (isKeyboardVisible ? 0 : insets.bottom);

  return (
    <FormProvider {...form}>
      <SubmitFormContext value={submitForm}>
        <FieldScrollView style={styles.fields}>
          {heading}
          {editor && <EditorNotices editor={editor} />}
          {children}
        </FieldScrollView>
      </SubmitFormContext>
      <View
        style={[
          styles.footer,
          hasDivider && styles.divider,
          {
            paddingBottom,
            backgroundColor: colors.surface,
            borderColor: colors.outlineVariant,
          },
        ]}
      >
        {errorMessage && (
          <Banner tone="error" message={errorMessage} isAnnounced />
        )}
        {!isKeyboardVisible && summary}
        <AppButton
          label={submitLabel}
          variant={submitVariant}
          onPress={submitForm}
          isLoading={isSubmitting}
        />
      </View>
    </FormProvider>
  );
}

const styles = StyleSheet.create({
  fields: { paddingTop: SPACING.xs },
  footer: {
    gap: SPACING.md,
    paddingHorizontal: SPACING.lg,
    paddingTop: SPACING.xs,
  },
  divider: { borderTopWidth: 1, paddingTop: SPACING.md },
});
