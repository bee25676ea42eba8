import { ConflictCard } from './ConflictCard';
import { RefusalCard } from './RefusalCard';
import { usePatientNotices } from './usePatientNotices';

/** The patient's conflicts and refusals; with `entityType`, only those of that type. */
export function PatientNoticeList({ entityType }) {
  return usePatientNotices()
    .filter(notice => !entityType || notice.entityType === entityType)
    .map(notice =>
      notice.type === 'conflict' ? (
        <ConflictCard key={notice.id} notice={notice} />
      ) : (
        <RefusalCard key={notice.id} notice={notice} />
      ),
    );
}
