import { useRoute } from '@react-navigation/native';
import { useState } from 'react';
import { ENTRY_TYPES } from '../../config/entryTypes';
import { useAction } from '../../hooks/useAction';
import { useAdapters } from '../../hooks/useAdapters';
import { usePatient } from '../../hooks/usePatient';
import { useRecord } from '../../hooks/useRecords';
import { useServices } from '../../hooks/useServices';
import { useSnackbar } from '../../hooks/useSnackbar';

/**
 * Backs the form of a mood, side effect or blood count. `record` is the route's `entryId` as it was
 * when the form opened. `saveEntry(fields, {isWarning})` updates it, or creates an entry with Undo.
 */
export function useEntryEditor(entityType) {
  const { params } = useRoute();
  const [record] = useState(useRecord(entityType, params?.entryId));
  const { id: patientId } = usePatient();
  const { records } = useServices();
  const { hapticFeedback } = useAdapters();
  const { showSnackbar } = useSnackbar();
  const [runAction] = useAction();
  const { label } = ENTRY_TYPES[entityType];

  async function createEntry(fields) {
    const id = await records.createRecord({ patientId, entityType, fields });
    showSnackbar(`${label} saved`, {
      label: 'Undo',
      onPress: () =>
        runAction(async () => {
          await records.deleteRecord({ entityType, record: { id, patientId } });
          showSnackbar(`${label} removed`);
        }),
    });
  }

  async function saveEntry(fields, { isWarning = false } = {}) {
    if (record) {
      await records.updateRecord({ entityType, record, fields });
      showSnackbar('Changes saved');
    } else {
      await createEntry(fields);
    }
    if (isWarning) {
      hapticFeedback.notifyWarning();
    } else {
      hapticFeedback.notifySuccess();
    }
  }

  return { record, saveEntry };
}
