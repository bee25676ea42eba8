import { useSelector } from 'react-redux';
import { describeAccountNotice } from '../../domain/records/accountNotices';
import { selectNotices } from '../../store/selectors';
import { selectHasLeftoverEvents } from '../../store/selectors/calendarSelectors';
import { DismissibleNotice } from './DismissibleNotice';

/** The notices that belong to no patient on this phone. On a child's screen, pass `openPatientName`. */
export function AccountNoticeList({ openPatientName }) {
  const hasLeftoverEvents = useSelector(selectHasLeftoverEvents);
  return useSelector(selectNotices)
    .filter(({ patientId }) => !patientId)
    .map(notice => (
      <DismissibleNotice
        key={notice.id}
        noticeId={notice.id}
        {...describeAccountNotice(notice, {
          openPatientName,
          hasLeftoverEvents,
        })}
      />
    ));
}
