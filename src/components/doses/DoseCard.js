import { MEDICATION_ROUTES } from '../../config/labels';
import { formatDoseDayAndTime } from '../../domain/doses/doseDescriptions';
import { useFormatters } from '../../hooks/useFormatters';
import { useRecord } from '../../hooks/useRecords';
import { DoseButtons } from './DoseButtons';
import { DoseCardFrame } from './DoseCardFrame';
import { DoseNotes } from './DoseNotes';
import { DoseRow } from './DoseRow';

/** A due or late dose with its buttons. `onLog` receives given or skipped. */
export function DoseCard({ dose, onLog, isDisabled }) {
  const formatters = useFormatters();
  const medication = useRecord('medication', dose.medicationId);
  const details = [
    MEDICATION_ROUTES[medication?.route]?.phrase,
    formatDoseDayAndTime(dose, formatters),
  ];
  return (
    <DoseCardFrame
      medicationId={dose.medicationId}
      row={<DoseRow dose={dose} details={details} />}
    >
      <DoseNotes dose={dose} />
      <DoseButtons dose={dose} onLog={onLog} isDisabled={isDisabled} />
    </DoseCardFrame>
  );
}
