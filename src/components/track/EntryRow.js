import { joinDetails } from '../../domain/format/text';
import { useCaregiverName } from '../../hooks/useCaregiverName';
import { useFormatters } from '../../hooks/useFormatters';
import { AppText } from '../common/AppText';
import { IconButton } from '../common/IconButton';
import { ListRow } from '../common/ListRow';
import { PendingBadge } from '../common/PendingBadge';
import { useEntryActions } from './useEntryActions';

/** The row of a mood or side effect: its time, author, note and menu. Other props go to `ListRow`. */
export function EntryRow({ entityType, record, title, children, ...props }) {
  const { formatTime, formatDayAndTime } = useFormatters();
  const getCaregiverName = useCaregiverName();
  const description = joinDetails([title, formatDayAndTime(record.at)]);
  const { editEntry, openMenu } = useEntryActions({
    entityType,
    record,
    description,
  });
  return (
    <ListRow
      title={title}
      subtitle={joinDetails([
        formatTime(record.at),
        getCaregiverName(record.by),
      ])}
      accessibilityHint="Edits this entry"
      onPress={editEntry}
      action={
        <IconButton
          icon="dots-vertical"
          label={`Edit or delete: ${description}`}
          onPress={openMenu}
        />
      }
      {...props}
    >
      {children}
      {record.note ? <AppText>{record.note}</AppText> : null}
      {record.isPending && <PendingBadge />}
    </ListRow>
  );
}
