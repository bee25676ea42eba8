import { formatTimePhrase } from '../../domain/doses/doseDescriptions';
import { useFormatters } from '../../hooks/useFormatters';
import { InlineNote } from './InlineNote';
import { useStaleSyncTime } from './useStaleSyncTime';

/** Warns that this phone may not have received another caregiver's log. */
export function StaleSyncNote() {
  const formatters = useFormatters();
  const syncedAt = useStaleSyncTime();
  if (!syncedAt) {
    return null;
  }
  return (
    <InlineNote icon="cloud-off-outline" color="onWarningContainer">
      {`Last updated ${formatTimePhrase(syncedAt, formatters)}. Someone else may have given this dose.`}
    </InlineNote>
  );
}
