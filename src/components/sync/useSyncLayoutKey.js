import { useSelector } from 'react-redux';
import { usePatient } from '../../hooks/usePatient';
import {
  selectIsBehind,
  selectMissingWrites,
  selectStaleSyncTime,
} from '../../store/selectors/syncSelectors';

/** Returns a string that changes whenever a `DoseSyncNote` appears or disappears and so moves buttons. */
export function useSyncLayoutKey() {
  const { id: patientId } = usePatient();
  return useSelector(state =>
    [
      selectStaleSyncTime(state),
      selectIsBehind(state, patientId),
      selectMissingWrites(state, patientId).length,
    ].join(),
  );
}
