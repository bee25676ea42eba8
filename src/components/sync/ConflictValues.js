import { useSelector } from 'react-redux';
import { useCaregiverName } from '../../hooks/useCaregiverName';
import { selectUser } from '../../store/selectors';
import { LabeledValue } from '../common/LabeledValue';

/** The current and the lost value of one result of `describeConflicts`. */
export function ConflictValues({
  conflict: { currentText, lostText, updatedBy },
}) {
  const getCaregiverName = useCaregiverName();
  const userId = useSelector(state => selectUser(state)?.id);
  const source =
    updatedBy === userId ? 'your other phone' : getCaregiverName(updatedBy);
  return (
    <>
      <LabeledValue
        label={updatedBy ? `Kept, from ${source}` : 'Now'}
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
