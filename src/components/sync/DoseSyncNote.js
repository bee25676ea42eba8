import { useSelector } from 'react-redux';
import { formatTimePhrase } from '../../domain/doses/doseDescriptions';
import { describeMissingDoseWrites } from '../../domain/doses/missingDoseWrites';
import { useFormatters } from '../../hooks/useFormatters';
import { usePatient } from '../../hooks/usePatient';
import {
  selectIsBehind,
  selectIsMissingFromBackup,
  selectMissingWrites,
  selectStaleSyncTime,
} from '../../store/selectors/syncSelectors';
import { InlineNote } from '../doses/InlineNote';

function describeSyncGap(state, patientId, formatters) {
  if (selectIsMissingFromBackup(state, patientId)) {
    return 'This phone isn’t getting updates for this child.';
  }
  if (selectIsBehind(state, patientId)) {
    return 'There are updates that this phone doesn’t have yet.';
  }
  const syncedAt = selectStaleSyncTime(state);
  return syncedAt && `Last updated ${formatTimePhrase(syncedAt, formatters)}.`;
}

/** Warns that this phone may lack another caregiver's log of `dose`, or that a restore lost one. */
export function DoseSyncNote({ dose }) {
  const { id: patientId } = usePatient();
  const formatters = useFormatters();
  const gap = useSelector(state =>
    describeSyncGap(state, patientId, formatters),
  );
  const loss = useSelector(state =>
    describeMissingDoseWrites(
      selectMissingWrites(state, patientId),
      dose,
      formatters,
    ),
  );
  return (
    <>
      {loss && (
        <InlineNote icon="backup-restore" color="onWarningContainer">
          {loss}
        </InlineNote>
      )}
      {gap && (
        <InlineNote icon="cloud-off-outline" color="onWarningContainer">
          {`${gap} Someone else may have given this dose.`}
        </InlineNote>
      )}
    </>
  );
}
