import { usePatientNotices } from '../../hooks/usePatientNotices';
import { ConflictCard } from './ConflictCard';

/** The conflicts of one record; with `field`, only those that include that field. */
export function ConflictNotice({ entityType, entityId, field }) {
  return usePatientNotices()
    .filter(
      notice =>
        notice.type === 'conflict' &&
        notice.entityType === entityType &&
        notice.entityId === entityId &&
        (!field || notice.conflicts.some(conflict => conflict.field === field)),
    )
    .map(notice => <ConflictCard key={notice.id} notice={notice} />);
}
