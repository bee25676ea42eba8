import { LOW_ANC_STATUS } from '../../config/labels';
import { isLowAnc } from '../../domain/tracking/bloodCounts';
import { StatusChip } from '../common/StatusChip';
import { useLatestCounts } from './useLatestCounts';

/** The "Low ANC" chip if the `Count` `anc` is low, else nothing. */
export function AncChip({ anc }) {
  return isLowAnc(anc) ? <StatusChip {...LOW_ANC_STATUS} /> : null;
}

/** The "Low ANC" chip if the patient's latest ANC is low, else nothing. */
export function LowAncChip() {
  return <AncChip anc={useLatestCounts().anc} />;
}
