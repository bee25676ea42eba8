import { useRecord } from '../../hooks/useRecords';
import { ConflictNotice } from '../sync/ConflictNotice';
import { InlineNote } from './InlineNote';
import { StaleSyncNote } from './StaleSyncNote';

/** The notes of an unlogged dose: instructions, a schedule conflict and a stale sync. */
export function DoseNotes({ medicationId, instructionLineCount }) {
  const instructions = useRecord('medication', medicationId)?.instructions;
  return (
    <>
      {instructions ? (
        <InlineNote
          icon="information-outline"
          numberOfLines={instructionLineCount}
        >
          {instructions}
        </InlineNote>
      ) : null}
      <ConflictNotice
        entityType="medication"
        entityId={medicationId}
        field="schedules"
      />
      <StaleSyncNote />
    </>
  );
}
