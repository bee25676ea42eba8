import { useNavigation, usePreventRemove } from '@react-navigation/native';
import { useEffect, useEffectEvent, useRef, useState } from 'react';
import { Keyboard } from 'react-native';
import { getErrorMessage } from '../../domain/errors';
import { useDialogs } from '../../hooks/useDialogs';

/**
 * Runs a react-hook-form `form`: one submission at a time, a question before changes are
 * discarded, and `onSaved` (by default, going back) after a save. `onSubmit(values)` resolves to
 * false to keep the form open. A failure goes to the fields that it names, else to `errorMessage`.
 */
export function useFormSubmission({
  form,
  onSubmit,
  onSaved,
  shouldConfirmDiscard = true,
}) {
  const navigation = useNavigation();
  const { confirm } = useDialogs();
  const isLockedRef = useRef(false);
  const [isSaved, setIsSaved] = useState(false);
  const [errorMessage, setErrorMessage] = useState(null);
  const { isDirty, isSubmitting } = form.formState;

  usePreventRemove(
    shouldConfirmDiscard && isDirty && !isSaved,
    async ({ data }) => {
      const shouldDiscard = await confirm({
        title: 'Discard your changes?',
        message: 'What you entered has not been saved.',
        confirmLabel: 'Discard',
        cancelLabel: 'Keep editing',
        isDestructive: true,
      });
      if (shouldDiscard) {
        navigation.dispatch(data.action);
      }
    },
  );

  const leaveForm = useEffectEvent(() =>
    onSaved ? onSaved() : navigation.goBack(),
  );
  useEffect(() => {
    if (isSaved) {
      leaveForm();
    }
  }, [isSaved]);

  function showFailure(error) {
    const fieldErrors = Object.entries(error.fields ?? {}).filter(
      ([name]) => form.getValues(name) !== undefined,
    );
    fieldErrors.forEach(([name, message]) => form.setError(name, { message }));
    if (fieldErrors.length === 0) {
      setErrorMessage(getErrorMessage(error));
    }
  }

  async function submitForm() {
    if (isLockedRef.current) {
      return;
    }
    isLockedRef.current = true;
    setErrorMessage(null);
    let didSave = false;
    try {
      await form.handleSubmit(async values => {
        Keyboard.dismiss();
        didSave = (await onSubmit(values)) !== false;
      })();
    } catch (error) {
      showFailure(error);
    }
    isLockedRef.current = didSave;
    setIsSaved(didSave);
  }

  return { submitForm, isSubmitting, errorMessage };
}
