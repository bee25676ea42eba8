import { useState } from 'react';
import { HandoverDetails } from '../../components/care/HandoverDetails';
import { HandoverForm } from '../../components/care/HandoverForm';
import { useCurrentHandover } from '../../components/care/useCare';

/** The handover in effect, or the form for a new one if there was none when the sheet opened. */
export function HandoverSheet() {
  const handover = useCurrentHandover();
  const [openedHandover] = useState(handover);
  const [isEditing, setIsEditing] = useState(!handover);
  // The sheet keeps its content while it closes after "End now".
  const shownHandover = handover ?? openedHandover;
  return isEditing ? (
    <HandoverForm handover={openedHandover && shownHandover} />
  ) : (
    <HandoverDetails
      handover={shownHandover}
      isEnded={!handover}
      onEdit={() => setIsEditing(true)}
    />
  );
}
