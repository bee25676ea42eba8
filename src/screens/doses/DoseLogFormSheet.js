import { useState } from 'react';
import { DoseLogForm } from '../../components/doses/DoseLogForm';
import { MissingDoseSheet } from '../../components/doses/MissingDoseSheet';
import { useDose } from '../../hooks/useDoses';

function getTitle(dose, status) {
  if (status === 'skipped') {
    return 'Why was it skipped?';
  }
  return dose.status === 'given' ? 'Log a repeat dose' : 'When was it given?';
}

/**
 * The `DoseLogForm` route, opened from the dose detail. It edits the log `editedLogId`, or adds a
 * log with `status`, by default given.
 */
export function DoseLogFormSheet({ route }) {
  const { editedLogId, status = 'given' } = route.params;
  // The form keeps the dose as it was opened, so that a log that arrives later requires confirmation.
  const [dose] = useState(useDose(route.params));
  const doseLog = dose?.doseLogs.find(({ id }) => id === editedLogId);
  if (!dose || (editedLogId && !doseLog)) {
    return <MissingDoseSheet />;
  }
  return (
    <DoseLogForm
      title={doseLog ? 'Edit this log' : getTitle(dose, status)}
      dose={dose}
      editedLogId={editedLogId}
      status={doseLog?.status ?? status}
      // A new log also closes the dose detail, whose buttons the snackbar would cover.
      sheetCount={doseLog ? 1 : 2}
    />
  );
}
