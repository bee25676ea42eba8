import { useCaregiverName } from '../../hooks/useCaregiverName';
import { LabeledValue } from '../common/LabeledValue';

/** The current and the lost value of one result of `describeConflicts`. */
export function ConflictValues({
  conflict: { currentText, lostText, updatedBy },
}) {
  const getCaregiverName = useCaregiverName();
  return (
    <>
      <LabeledValue
        label={updatedBy ? `Kept, from ${getCaregiverName(updatedBy)}` : 'Now'}
        text={currentText}
        variant="button"
      />
      <LabeledValue
        label="Yours, not kept"
        text={lostText}
        color="onSurfaceVariant"
        selectable
      />
    </>
  );
}
