import { AccountNoticeList } from './AccountNoticeList';
import { PatientNoticeList } from './PatientNoticeList';

/** The account's notices and the patient's, as sibling cards that the parent spaces. */
export function NoticeList() {
  return (
    <>
      <AccountNoticeList />
      <PatientNoticeList />
    </>
  );
}
