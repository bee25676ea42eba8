import { getFirstName } from '../../domain/team/people';
import { usePatient } from '../../hooks/usePatient';
import { AccountNoticeList } from './AccountNoticeList';
import { MissingPatientBanner } from './MissingPatientBanner';
import { MissingWritesBanner } from './MissingWrites';
import { PatientNoticeList } from './PatientNoticeList';
import { UnknownScheduleBanner } from './UnknownScheduleBanner';

/** The account's notices and the patient's, as sibling cards that the parent spaces. */
export function NoticeList() {
  const { name } = usePatient();
  return (
    <>
      <UnknownScheduleBanner />
      <MissingPatientBanner />
      <AccountNoticeList openPatientName={getFirstName(name)} />
      <MissingWritesBanner />
      <PatientNoticeList />
    </>
  );
}
