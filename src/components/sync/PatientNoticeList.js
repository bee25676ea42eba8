import { ConflictCard } from './ConflictCard';
import { DeletedEditCard } from './DeletedEditCard';
import { RefusalCard } from './RefusalCard';
import { usePatientNotices } from './usePatientNotices';

const CARDS = {
  conflict: ConflictCard,
  deletedEdit: DeletedEditCard,
  refusal: RefusalCard,
};

/** The patient's notices; with `entityType`, only those about that type. */
export function PatientNoticeList({ entityType }) {
  return usePatientNotices()
    .filter(notice => !entityType || notice.entityType === entityType)
    .map(notice => {
      const NoticeCard = CARDS[notice.type];
      return <NoticeCard key={notice.id} notice={notice} />;
    });
}
