import { useSelector } from 'react-redux';
import { formatCount } from '../../domain/format/text';
import { selectNotices } from '../../store/selectors';
import { DismissibleNotice } from './DismissibleNotice';

function RemovalCard({ notice: { id, unsentCount } }) {
  const unsentText =
    unsentCount > 0
      ? ` ${formatCount(unsentCount, 'unsent entry', 'unsent entries')} could not be delivered. Tell the family about any dose you gave.`
      : '';
  return (
    <DismissibleNotice
      noticeId={id}
      tone={unsentCount > 0 ? 'warning' : 'info'}
      icon="account-off-outline"
      title="You’re no longer on a child’s team"
      message={`You were taken off the team, or the owner deleted the child’s information. It is no longer on this phone.${unsentText}`}
    />
  );
}

function StorageFailureCard({ notice: { id, message } }) {
  return (
    <DismissibleNotice
      noticeId={id}
      tone="error"
      icon="content-save-alert-outline"
      title="A problem with saved information"
      message={message}
    />
  );
}

const CARDS = { patientRemoved: RemovalCard, storage: StorageFailureCard };

/** The notices that belong to no patient on this phone: removals and storage failures. */
export function AccountNoticeList() {
  return useSelector(selectNotices).map(notice => {
    const NoticeCard = CARDS[notice.type];
    return NoticeCard && <NoticeCard key={notice.id} notice={notice} />;
  });
}
