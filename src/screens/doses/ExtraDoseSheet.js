import { useState } from 'react';
import { DoseLogForm } from '../../components/doses/DoseLogForm';
import { MissingDoseSheet } from '../../components/doses/MissingDoseSheet';
import { createUntimedDose } from '../../domain/doses/asNeededDoses';
import { useFormatters } from '../../hooks/useFormatters';
import { useRecord } from '../../hooks/useRecords';

/** The `ExtraDose` route: logs a dose of `medicationId` that has no planned time. */
export function ExtraDoseSheet({ route }) {
  const formatters = useFormatters();
  const [medication] = useState(
    useRecord('medication', route.params.medicationId),
  );
  if (!medication) {
    return <MissingDoseSheet />;
  }
  return (
    <DoseLogForm
      title="Log a dose"
      dose={createUntimedDose(medication, formatters)}
      status="given"
      sheetCount={1}
    />
  );
}
