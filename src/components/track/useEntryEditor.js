import { useRoute } from '@react-navigation/native';
import { ENTRY_TYPES } from '../../config/entryTypes';
import { useAction } from '../../hooks/useAction';
import { useAdapters } from '../../hooks/useAdapters';
import { useServices } from '../../hooks/useServices';
import { useSnackbar } from '../../hooks/useSnackbar';
import { useRecordEditor } from '../forms/useRecordEditor';

/**
 * `useRecordEditor` for the route's `entryId`, with the feedback of a tracked entry:
 * `saveEntry(fields, {isWarning})` gives a haptic, and Undo if it created the entry.
 */
export function useEntryEditor(
  entityType,
  { label } = ENTRY_TYPES[entityType],
) {
  const { params } = useRoute();
  const editor = useRecordEditor(entityType, params?.entryId);
  const { records } = useServices();
  const { hapticFeedback } = useAdapters();
  const { showSnackbar } = useSnackbar();
  const [runAction] = useAction();

  function undoCreation(record) {
    return runAction(async () => {
      await records.deleteRecord({ entityType, record });
      showSnackbar(`${label} removed`);
    });
  }

  async function saveEntry(fields, { isWarning = false } = {}) {
    const record = await editor.saveRecord(fields);
    if (record.id === editor.record?.id) {
      showSnackbar('Changes saved');
    } else {
      showSnackbar(`${label} saved`, {
        label: 'Undo',
        onPress: () => undoCreation(record),
      });
    }
    if (isWarning) {
      hapticFeedback.notifyWarning();
    } else {
      hapticFeedback.notifySuccess();
    }
  }

  return { ...editor, saveEntry };
}
