import { useNavigation } from '@react-navigation/native';
import { getAmountAt } from '../../domain/doses/doseAmounts';
import { formatDoseDayAndTime } from '../../domain/doses/doseDescriptions';
import { joinDetails } from '../../domain/format/text';
import { getLogVersions } from '../../domain/medications/scheduleVersions';
import { useAdapters } from '../../hooks/useAdapters';
import { useFormatters } from '../../hooks/useFormatters';
import { usePatient } from '../../hooks/usePatient';
import { useRecord } from '../../hooks/useRecords';
import { useServices } from '../../hooks/useServices';
import {
  createDoseLogFormSchema,
  getDefaultGivenAt,
  toAmountFormValues,
  toDoseLogFormValues,
} from '../../schemas/doseLog';
import { AppText } from '../common/AppText';
import { ChipField } from '../forms/ChipField';
import { DateTimeField } from '../forms/DateTimeField';
import { FormSheet } from '../forms/FormSheet';
import { SegmentedField } from '../forms/SegmentedField';
import { TextField } from '../forms/TextField';
import { useRecordEditor } from '../forms/useRecordEditor';
import { useSchemaForm } from '../forms/useSchemaForm';
import { useMissingWriteConfirmation } from '../sync/useMissingWriteConfirmation';
import { AmountNote } from './AmountNote';
import { DoseAmountFields } from './DoseAmountFields';
import { useLogAnnouncement } from './useLogAnnouncement';
import { useLogQuestions } from './useLogQuestions';

const OUTCOME_OPTIONS = [
  { value: 'complete', label: 'All of it' },
  { value: 'partial', label: 'Only part' },
  { value: 'vomited', label: 'Vomited' },
];
const REPEAT_REASON_OPTIONS = [
  { value: 'ordered', label: 'The care team ordered it' },
  { value: 'unplanned', label: 'It was not planned' },
];
const SUBMIT_LABELS = { given: 'Log as given', skipped: 'Log as skipped' };

/**
 * The sheet that edits the log `editedLogId` of `dose`, or adds a log with `status`. A new log of
 * a given dose is a repeat. `sheetCount` sheets close after a save.
 */
export function DoseLogForm({ title, dose, editedLogId, status, sheetCount }) {
  const navigation = useNavigation();
  const { id: patientId, timeZone } = usePatient();
  const { doses, records } = useServices();
  const { clock } = useAdapters();
  const formatters = useFormatters();
  const medication = useRecord('medication', dose.medicationId);
  const { confirmWarnings } = useLogQuestions();
  const confirmMissingWrites = useMissingWriteConfirmation();
  const announceLogs = useLogAnnouncement();
  const editor = useRecordEditor('doseLog', editedLogId);
  const doseLog = editor.record;
  const isRepeat = !doseLog && dose.status === 'given';

  const versions =
    medication &&
    !doseLog &&
    getLogVersions(medication, dose, formatters.today);
  const getAmount = instant =>
    versions
      ? { doseUnit: dose.doseUnit }
      : getAmountAt({ dose, medication, instant, timeZone });
  const givenAt = getDefaultGivenAt(dose, clock.getNow(), formatters.today);
  const form = useSchemaForm(
    createDoseLogFormSchema({
      status,
      doseLog,
      isRepeat,
      getNow: clock.getNow,
    }),
    toDoseLogFormValues(doseLog ?? { givenAt, ...getAmount(givenAt) }),
  );

  /** Sets a new log's amount to the one in force at `instant`, unless the user has changed it. */
  function updateAmount(instant, previousInstant) {
    const isUnchanged = Object.entries(
      toAmountFormValues(getAmount(previousInstant)),
    ).every(([name, value]) => form.getValues(name) === value);
    if (!doseLog && isUnchanged) {
      Object.entries(toAmountFormValues(getAmount(instant))).forEach(
        ([name, value]) => form.setValue(name, value),
      );
    }
  }

  async function saveLog({ repeatReason, ...values }) {
    if (!doseLog && status === 'given' && !(await confirmMissingWrites(dose))) {
      return false;
    }
    const fields = await doses.prepareLog({
      patientId,
      dose,
      doseLog,
      fields: { status, ...values },
      isOrderedRepeat: repeatReason === 'ordered',
      confirmWarnings,
    });
    if (!fields) {
      return false;
    }
    const savedLog = await editor.saveRecord(fields, {
      createRecord: records.createRecord,
      updateRecord: ({ record }) =>
        doses.correctLog({ doseLog: record, fields }),
    });
    if (!doseLog) {
      announceLogs([savedLog]);
    }
    return true;
  }

  return (
    <FormSheet
      title={title}
      form={form}
      editor={editor}
      onSubmit={saveLog}
      onSaved={() => navigation.pop(sheetCount)}
      submitLabel={doseLog ? 'Save changes' : SUBMIT_LABELS[status]}
    >
      <AppText color="onSurfaceVariant">
        {joinDetails([
          dose.medicationName,
          dose.scheduledAt && formatDoseDayAndTime(dose, formatters),
        ])}
      </AppText>
      {isRepeat && (
        <ChipField
          name="repeatReason"
          label="Why was it given again?"
          options={REPEAT_REASON_OPTIONS}
        />
      )}
      {status === 'given' && (
        <>
          <DateTimeField
            name="givenAt"
            label="Given at"
            maximumDate={formatters.today}
            onChange={updateAmount}
          />
          <DoseAmountFields label="Amount" />
          {!doseLog && (
            <AmountNote dose={dose} versions={versions} getAmount={getAmount} />
          )}
          <SegmentedField
            name="administrationOutcome"
            label="How much was taken?"
            options={OUTCOME_OPTIONS}
          />
        </>
      )}
      <TextField
        name="note"
        label={status === 'given' ? 'Note (optional)' : 'Reason (optional)'}
        multiline
      />
    </FormSheet>
  );
}
