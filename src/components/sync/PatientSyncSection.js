import { useSelector } from 'react-redux';
import { formatCount, joinDetails } from '../../domain/format/text';
import { useFormatters } from '../../hooks/useFormatters';
import { usePatient } from '../../hooks/usePatient';
import { selectPendingMutations } from '../../store/selectors';
import {
  selectIsMissingFromBackup,
  selectMissingWrites,
} from '../../store/selectors/syncSelectors';
import { selectUnsentCounts } from '../../store/selectors/unsentSelectors';
import { ListCard } from '../common/ListCard';
import { ListRow } from '../common/ListRow';
import { PendingBadge } from '../common/PendingBadge';
import { SectionHeader } from '../common/SectionHeader';
import { TimeZoneNote } from '../doses/TimeZoneNote';
import { MissingPatientBanner } from './MissingPatientBanner';
import { MissingWritesList } from './MissingWrites';
import { MAXIMUM_ROW_COUNT, OPERATION_LABELS } from './mutationLists';
import { PatientNoticeList } from './PatientNoticeList';
import { usePatientNotices } from './usePatientNotices';
import { useRecordDescription } from './useRecordDescription';

function PendingMutationRow({ mutation }) {
  const { formatDayAndTime } = useFormatters();
  const { title, icon } = useRecordDescription(mutation);
  return (
    <ListRow
      accessible
      icon={icon}
      title={title}
      subtitle={joinDetails([
        OPERATION_LABELS[mutation.operation],
        formatDayAndTime(mutation.updatedAt),
      ])}
    >
      <PendingBadge />
    </ListRow>
  );
}

/** The patient's notices and unsent changes, newest first, or nothing if there are none. */
export function PatientSyncSection() {
  const patient = usePatient();
  const notices = usePatientNotices();
  const mutations = useSelector(selectPendingMutations).filter(
    ({ patientId }) => patientId === patient.id,
  );
  const photoCount = useSelector(
    state => selectUnsentCounts(state, patient.id).photoCount,
  );
  const hasRestoreLoss = useSelector(
    state =>
      selectIsMissingFromBackup(state, patient.id) ||
      selectMissingWrites(state, patient.id).length > 0,
  );
  const hasUnsentData = mutations.length + photoCount > 0;
  const hiddenCount = mutations.length - MAXIMUM_ROW_COUNT;
  if (!hasUnsentData && !hasRestoreLoss && notices.length === 0) {
    return null;
  }
  return (
    <>
      <SectionHeader title={patient.name} />
      <TimeZoneNote />
      <MissingPatientBanner />
      <MissingWritesList />
      <PatientNoticeList />
      {hasUnsentData && (
        <ListCard>
          {mutations
            .slice(-MAXIMUM_ROW_COUNT)
            .reverse()
            .map(mutation => (
              <PendingMutationRow
                key={mutation.mutationId}
                mutation={mutation}
              />
            ))}
          {hiddenCount > 0 && (
            <ListRow
              icon="dots-horizontal"
              title={formatCount(hiddenCount, 'earlier change')}
            >
              <PendingBadge />
            </ListRow>
          )}
          {photoCount > 0 && (
            <ListRow
              icon="image-outline"
              title={formatCount(photoCount, 'photo')}
            >
              <PendingBadge label="Waiting to upload" />
            </ListRow>
          )}
        </ListCard>
      )}
    </>
  );
}
