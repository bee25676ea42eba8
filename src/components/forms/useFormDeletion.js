import { useNavigation } from '@react-navigation/native';
import { useEffect, useState } from 'react';
import { useAction } from '../../hooks/useAction';
import { useDialogs } from '../../hooks/useDialogs';
import { useServices } from '../../hooks/useServices';
import { useSnackbar } from '../../hooks/useSnackbar';

/**
 * Deletes the `record` that a form edits. `deleteRecord({title, message, snackbarMessage})` asks
 * first and then leaves the form, which passes `shouldConfirmDiscard={!isDeleted}`.
 */
export function useFormDeletion(entityType, record) {
  const navigation = useNavigation();
  const { records } = useServices();
  const { confirm } = useDialogs();
  const { showSnackbar } = useSnackbar();
  const [runAction, isDeleting] = useAction();
  const [isDeleted, setIsDeleted] = useState(false);

  // Leaves after the render that turns off the question about unsaved changes.
  useEffect(() => {
    if (isDeleted) {
      navigation.goBack();
    }
  }, [isDeleted, navigation]);

  function deleteRecord({ title, message, snackbarMessage }) {
    return runAction(async () => {
      const question = { title, message, confirmLabel: 'Delete' };
      if (await confirm({ ...question, isDestructive: true })) {
        await records.deleteRecord({ entityType, record });
        showSnackbar(snackbarMessage);
        setIsDeleted(true);
      }
    });
  }

  return { deleteRecord, isDeleting, isDeleted };
}
