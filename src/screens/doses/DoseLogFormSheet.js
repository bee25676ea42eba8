import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { AppText } from '../../components/common/AppText';
import { MissingDoseSheet } from '../../components/doses/MissingDoseSheet';
import { useDoseLogging } from '../../components/doses/useDoseLogging';
import { ChipField } from '../../components/forms/ChipField';
import { DateTimeField } from '../../components/forms/DateTimeField';
import { FormSheet } from '../../components/forms/FormSheet';
import { SegmentedField } from '../../components/forms/SegmentedField';
import { TextField } from '../../components/forms/TextField';
import { useSchemaForm } from '../../components/forms/useSchemaForm';
import { describeDose } from '../../domain/doses/doseDescriptions';
import { findDoseSchedule } from '../../domain/medications/schedules';
import { useAdapters } from '../../hooks/useAdapters';
import { useDose } from '../../hooks/useDoses';
import { useFormatters } from '../../hooks/useFormatters';
import { usePatient } from '../../hooks/usePatient';
import { useRecord } from '../../hooks/useRecords';
import { useServices } from '../../hooks/useServices';
import {
  createDoseLogFormSchema,
  toDoseLogFormValues,
} from '../../schemas/doseLog';

const OUTCOME_OPTIONS = [
  { value: 'complete', label: 'All of it' },
  { value: 'partial', label: 'Only part' },
  { value: 'vomited', label: 'Vomited' },
];
const REPEAT_REASON_OPTIONS = [
  { value: 'ordered', label: 'The care team ordered it' },
  { value: 'unplanned', label: 'It was not planned' },
];

function getTitle({ doseLog, isRepeat }) {
  if (doseLog) {
    return 'Edit this log';
  }
  return isRepeat ? 'Log a repeat dose' : 'When was it given?';
}

/** A logged dose has its log's amount. A further log takes the schedule's, which may be newer. */
function applyScheduledAmount(dose, medication) {
  const { doseAmount, doseUnit } = findDoseSchedule(dose, medication) ?? dose;
  return { ...dose, doseAmount, doseUnit };
}

function DoseLogForm({ dose, doseLog, isRepeat }) {
  const navigation = useNavigation();
  const { id: patientId } = usePatient();
  const { doses } = useServices();
  const { clock } = useAdapters();
  const formatters = useFormatters();
  const { confirmGiven, announceLog } = useDoseLogging();
  const context = {
    dose,
    doseLog,
    isRepeat,
    getNow: clock.getNow,
    today: formatters.today,
  };
  const form = useSchemaForm(
    createDoseLogFormSchema(context),
    toDoseLogFormValues(doseLog, context),
  );

  async function saveLog({ repeatReason, ...fields }) {
    if (doseLog) {
      return doses.updateLog({ doseLog, fields });
    }
    if (!isRepeat && !(await confirmGiven(dose, fields.givenAt))) {
      return false;
    }
    const status = 'given';
    const isOrdered = repeatReason === 'ordered';
    const doseLogId = isRepeat
      ? await doses.logRepeat({ patientId, dose, isOrdered, fields })
      : await doses.logDose({ patientId, dose, status, fields });
    announceLog({ dose, status, doseLogId });
  }

  // A new log also closes the dose detail, whose buttons the snackbar would cover.
  const closeSheets = () => navigation.pop(doseLog ? 1 : 2);

  return (
    <FormSheet
      title={getTitle({ doseLog, isRepeat })}
      form={form}
      onSubmit={saveLog}
      onSaved={closeSheets}
      submitLabel={doseLog ? 'Save changes' : 'Log as given'}
    >
      <AppText color="onSurfaceVariant">
        {describeDose(dose, formatters)}
      </AppText>
      {isRepeat && (
        <ChipField
          name="repeatReason"
          label="Why was it given again?"
          options={REPEAT_REASON_OPTIONS}
        />
      )}
      {doseLog?.status !== 'skipped' && (
        <>
          <DateTimeField
            name="givenAt"
            label="Given at"
            maximumDate={formatters.today}
          />
          <SegmentedField
            name="administrationOutcome"
            label="How much was taken?"
            options={OUTCOME_OPTIONS}
          />
        </>
      )}
      <TextField name="note" label="Note (optional)" multiline />
    </FormSheet>
  );
}

/**
 * The `DoseLogForm` route, opened from the dose detail. It edits the log `editedLogId`, logs a
 * repeat (`isRepeat`), or logs the dose with its real time.
 */
export function DoseLogFormSheet({ route }) {
  const { editedLogId, isRepeat = false } = route.params;
  // The form keeps the dose as it was opened, so another caregiver's edit discards no input.
  const [dose] = useState(useDose(route.params));
  const [medication] = useState(
    useRecord('medication', route.params.medicationId),
  );
  const doseLog = dose?.doseLogs.find(({ id }) => id === editedLogId);
  if (!dose || (editedLogId && !doseLog)) {
    return <MissingDoseSheet />;
  }
  return (
    <DoseLogForm
      dose={doseLog ? dose : applyScheduledAmount(dose, medication)}
      doseLog={doseLog}
      isRepeat={isRepeat}
    />
  );
}
