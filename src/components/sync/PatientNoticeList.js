import { usePatientNotices } from '../../hooks/usePatientNotices';
import { ConflictCard } from './ConflictCard';
import { RefusalCard } from './RefusalCard';

/** The patient's conflicts and refusals. */
export function PatientNoticeList() {
  return usePatientNotices().map(notice =>
    notice.type === 'conflict' ? (
      <ConflictCard key={notice.id} notice={notice} />
    ) : (
      <RefusalCard key={notice.id} notice={notice} />
    ),
  );
}
