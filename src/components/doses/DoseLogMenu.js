import { useNavigation } from '@react-navigation/native';
import {
  describeDose,
  describeDoseLog,
} from '../../domain/doses/doseDescriptions';
import { getDoseReference } from '../../domain/doses/doses';
import { useAction } from '../../hooks/useAction';
import { useCaregiverName } from '../../hooks/useCaregiverName';
import { useDialogs } from '../../hooks/useDialogs';
import { useFormatters } from '../../hooks/useFormatters';
import { useServices } from '../../hooks/useServices';
import { IconButton } from '../common/IconButton';

/** The button that edits or removes one log of `dose`, or clears its duplicate answer. */
export function DoseLogMenu({ doseLog, dose, onRemoved }) {
  const navigation = useNavigation();
  const { doses } = useServices();
  const { chooseOption, confirm } = useDialogs();
  const formatters = useFormatters();
  const [runAction] = useAction();
  const name = useCaregiverName()(doseLog.loggedBy);
  const description = describeDoseLog(doseLog, name, formatters);
  const hasAnswer =
    dose.doseLogs.length > 1 &&
    Boolean(doseLog.duplicateOfLogId || doseLog.isDuplicateConfirmed);

  function editLog() {
    navigation.navigate('DoseLogForm', {
      ...getDoseReference(dose),
      editedLogId: doseLog.id,
    });
  }

  async function removeLog() {
    const isConfirmed = await confirm({
      title: `Remove ${name}’s log?`,
      message: `“${description}” will be removed from ${describeDose(dose, formatters)}, for everyone on the team.`,
      confirmLabel: 'Remove log',
      isDestructive: true,
    });
    if (isConfirmed) {
      const { patientId, id: doseLogId } = doseLog;
      await doses.removeLog({ patientId, doseLogId });
      onRemoved();
    }
  }

  const options = [
    {
      value: 'edit',
      label: doseLog.status === 'given' ? 'Edit this log' : 'Edit the reason',
      icon: 'pencil-outline',
    },
    hasAnswer && {
      value: 'reopen',
      label: 'Ask again: once or twice?',
      icon: 'help-circle-outline',
    },
    {
      value: 'remove',
      label: 'Remove this log',
      icon: 'delete-outline',
      isDestructive: true,
    },
  ].filter(Boolean);
  const actions = {
    edit: editLog,
    reopen: () => doses.reopenDuplicate({ doseLog }),
    remove: removeLog,
  };

  return (
    <IconButton
      icon="dots-vertical"
      label={`Options: ${description}`}
      onPress={() =>
        runAction(async () => {
          const choice = await chooseOption({ title: description, options });
          await actions[choice]?.();
        })
      }
    />
  );
}
