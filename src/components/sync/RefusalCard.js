import { DismissibleNotice } from './DismissibleNotice';
import { useRecordDescription } from './useRecordDescription';
import { WriteCard } from './WriteCard';

const TITLES = {
  create: 'Your entry wasn’t saved',
  update: 'Your change wasn’t saved',
  delete: 'This wasn’t deleted',
};

/** A refusal notice: the server's reason and what the user entered. */
export function RefusalCard({ notice }) {
  const { record } = useRecordDescription(notice);
  return (
    <DismissibleNotice
      noticeId={notice.id}
      tone="error"
      title={TITLES[notice.operation]}
      message={notice.message}
    >
      <WriteCard {...notice} record={record} />
    </DismissibleNotice>
  );
}
