import { joinDetails } from '../../domain/format/text';
import { toLocalDate } from '../../domain/time/timeZones';
import { useAction } from '../../hooks/useAction';
import { useDialogs } from '../../hooks/useDialogs';
import { useFormatters } from '../../hooks/useFormatters';
import { useServices } from '../../hooks/useServices';
import { useSnackbar } from '../../hooks/useSnackbar';
import { IconButton } from '../common/IconButton';
import { ListRow } from '../common/ListRow';

/** A passkey with its dates and a button that removes it. `onRemoved` follows the removal. */
export function PasskeyRow({ passkey, onRemoved }) {
  const { id, name, createdAt, lastUsedAt } = passkey;
  const { passkeys } = useServices();
  const { confirm } = useDialogs();
  const { showSnackbar } = useSnackbar();
  const { timeZone, formatShortDate } = useFormatters();
  const [runAction] = useAction();
  const formatInstant = instant =>
    formatShortDate(toLocalDate(instant, timeZone));

  async function removePasskey() {
    const isConfirmed = await confirm({
      title: 'Remove this passkey?',
      message: `The passkey from “${name}” will no longer sign you in. Phones that are signed in stay signed in, and e-mailed codes keep working.`,
      confirmLabel: 'Remove',
      isDestructive: true,
    });
    if (isConfirmed) {
      await passkeys.removePasskey(id);
      showSnackbar('Passkey removed');
      await onRemoved();
    }
  }

  return (
    <ListRow
      accessible
      icon="key-variant"
      tone="primary"
      title={name}
      subtitle={joinDetails([
        `Added ${formatInstant(createdAt)}`,
        lastUsedAt ? `Last used ${formatInstant(lastUsedAt)}` : 'Not used yet',
      ])}
      action={
        <IconButton
          icon="delete-outline"
          label={`Remove the passkey from ${name}`}
          onPress={() => runAction(removePasskey)}
        />
      }
    />
  );
}
