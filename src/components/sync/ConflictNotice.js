import { ConflictCard } from './ConflictCard';
import { usePatientNotices } from './usePatientNotices';

/** The conflicts of one record. */
export function ConflictNotice({ entityType, entityId }) {
  return usePatientNotices()
    .filter(
      notice =>
        notice.type === 'conflict' &&
        notice.entityType === entityType &&
        notice.entityId === entityId,
    )
    .map(notice => <ConflictCard key={notice.id} notice={notice} />);
}
