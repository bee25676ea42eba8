import { useNavigation } from '@react-navigation/native';
import { getEntryType } from '../../domain/tracking/entries';
import { useAction } from '../../hooks/useAction';
import { useDialogs } from '../../hooks/useDialogs';
import { useServices } from '../../hooks/useServices';
import { useSnackbar } from '../../hooks/useSnackbar';

const MENU_OPTIONS = [
  { value: 'edit', label: 'Edit', icon: 'pencil-outline' },
  {
    value: 'delete',
    label: 'Delete',
    icon: 'trash-can-outline',
    isDestructive: true,
  },
];

/** Returns `editEntry()` and `openMenu()` for `record`. `description` names it in the dialogs. */
export function useEntryActions({ entityType, record, description }) {
  const navigation = useNavigation();
  const { records } = useServices();
  const { chooseOption, confirm } = useDialogs();
  const { showSnackbar } = useSnackbar();
  const [runAction] = useAction();
  const { label, routeName, deleteTitle } = getEntryType(entityType, record);

  function editEntry() {
    navigation.navigate(routeName, { entryId: record.id });
  }

  async function deleteEntry() {
    const isConfirmed = await confirm({
      title: deleteTitle,
      message: `${description}. It will be deleted for every caregiver.`,
      icon: 'trash-can-outline',
      confirmLabel: 'Delete',
      isDestructive: true,
    });
    if (isConfirmed) {
      await records.deleteRecord({ entityType, record });
      showSnackbar(`${label} deleted`);
    }
  }

  function openMenu() {
    return runAction(async () => {
      const choice = await chooseOption({
        title: label,
        message: description,
        options: MENU_OPTIONS,
      });
      if (choice === 'edit') {
        editEntry();
      } else if (choice === 'delete') {
        await deleteEntry();
      }
    });
  }

  return { editEntry, openMenu };
}
