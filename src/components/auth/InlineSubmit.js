import { StyleSheet, View } from 'react-native';
import { SPACING } from '../../config/theme';
import { AppButton } from '../common/AppButton';
import { Banner } from '../common/Banner';

/**
 * The button and failure of a `useFormSubmission` result. As a field's `footer` it scrolls above
 * the keyboard with that field.
 */
export function InlineSubmit({ label, submission }) {
  const { submitForm, isSubmitting, errorMessage } = submission;
  return (
    <View style={styles.container}>
      {errorMessage && (
        <Banner tone="error" message={errorMessage} isAnnounced />
      )}
      <AppButton label={label} onPress={submitForm} isLoading={isSubmitting} />
    </View>
  );
}

const styles = StyleSheet.create({
  container: { gap: SPACING.md, marginTop: SPACING.sm },
});
