import { useNavigation } from '@react-navigation/native';
import { useEffect, useState } from 'react';
import { useStore } from 'react-redux';
import { v4 as createUuid } from 'uuid';
import { useAction } from '../../hooks/useAction';
import { useDialogs } from '../../hooks/useDialogs';
import { usePatient } from '../../hooks/usePatient';
import { useRecord } from '../../hooks/useRecords';
import { useServices } from '../../hooks/useServices';
import { useSnackbar } from '../../hooks/useSnackbar';
import { selectRecord } from '../../store/selectors';

/**
 * Backs a form that adds a record, or edits `recordId`. Pass the result to the form as `editor`.
 * - `record` is the record as it was when the form opened, so that only the user's changes are sent.
 * - `saveRecord(fields, writer?)` resolves to the stored record, which includes concurrent edits.
 *   A record that was deleted meanwhile is created again under a new id.
 * - `deleteRecord({title, message, snackbarMessage}, writer?)` requires confirmation, then leaves
 *   the form.
 *
 * `writer` replaces the record service's `createRecord`, `updateRecord` or `deleteRecord`.
 */
export function useRecordEditor(entityType, recordId) {
  const navigation = useNavigation();
  const store = useStore();
  const { id: patientId } = usePatient();
  const { records } = useServices();
  const { confirm } = useDialogs();
  const { showSnackbar } = useSnackbar();
  const [runAction, isDeleting] = useAction();
  const storedRecord = useRecord(entityType, recordId);
  const [record] = useState(storedRecord);
  const [newId] = useState(() => createUuid());
  const [isDeleted, setIsDeleted] = useState(false);

  // Leaves after the render that turns off the confirmation about unsaved changes.
  useEffect(() => {
    if (isDeleted) {
      navigation.goBack();
    }
  }, [isDeleted, navigation]);

  const findRecord = id =>
    selectRecord(store.getState(), patientId, entityType, id);

  async function saveRecord(fields, writer = records) {
    if (record && findRecord(record.id)) {
      await writer.updateRecord({ entityType, record, fields });
      return findRecord(record.id);
    }
    await writer.createRecord({ patientId, entityType, id: newId, fields });
    return findRecord(newId);
  }

  function deleteRecord({ title, message, snackbarMessage }, writer = records) {
    return runAction(async () => {
      const question = { title, message, confirmLabel: 'Delete' };
      if (await confirm({ ...question, isDestructive: true })) {
        await writer.deleteRecord({ entityType, record });
        showSnackbar(snackbarMessage);
        setIsDeleted(true);
      }
    });
  }

  return {
    entityType,
    record,
    isStored: Boolean(storedRecord),
    isDeleted,
    isDeletedElsewhere:
      Boolean(record) && !storedRecord && !isDeleting && !isDeleted,
    saveRecord,
    deleteRecord,
  };
}
