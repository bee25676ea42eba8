import { Banner } from '../common/Banner';
import { ConflictNotice } from '../sync/ConflictNotice';

/** What other caregivers did to the record of `editor`, a result of `useRecordEditor`. */
export function EditorNotices({ editor }) {
  const { entityType, record, isDeletedElsewhere } = editor;
  return isDeletedElsewhere ? (
    <Banner
      tone="warning"
      message="Another caregiver deleted this. Saving adds it again."
      isAnnounced
    />
  ) : (
    <ConflictNotice entityType={entityType} entityId={record?.id} />
  );
}
