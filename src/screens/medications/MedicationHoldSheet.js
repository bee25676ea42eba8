import { useState } from 'react';
import { useWatch } from 'react-hook-form';
import { AppText } from '../../components/common/AppText';
import { DateTimeField } from '../../components/forms/DateTimeField';
import { FormSheet } from '../../components/forms/FormSheet';
import { SwitchField } from '../../components/forms/SwitchField';
import { TextField } from '../../components/forms/TextField';
import { useSchemaForm } from '../../components/forms/useSchemaForm';
import { useEarlierUnloggedDoses } from '../../components/medications/useEarlierUnloggedDoses';
import { useHoldCreation } from '../../components/medications/useHoldCreation';
import { useRecordEditor } from '../../components/forms/useRecordEditor';
import { useHoldChangeMessage } from '../../components/medications/useHoldChangeMessage';
import { useLastGivenAt } from '../../components/medications/useLastGivenAt';
import { formatList, joinSentences } from '../../domain/format/text';
import { formatHoldPeriod } from '../../domain/medications/holds';
import { addMinutes, countMinutesBetween } from '../../domain/time/dates';
import { useDialogs } from '../../hooks/useDialogs';
import { useSnackbar } from '../../hooks/useSnackbar';
import { useAdapters } from '../../hooks/useAdapters';
import { useFormatters } from '../../hooks/useFormatters';
import { useRecord } from '../../hooks/useRecords';
import {
  createMedicationHoldFormSchema,
  toMedicationHoldFormValues,
} from '../../schemas/medicationHold';

/** Puts a medication on hold, or edits a hold. Params: `{medicationId, holdId?}`. */
export function MedicationHoldSheet({ route }) {
  const { medicationId, holdId } = route.params;
  const { clock } = useAdapters();
  const { confirm } = useDialogs();
  const { showSnackbar } = useSnackbar();
  const formatters = useFormatters();
  const { formatTime } = formatters;
  const editor = useRecordEditor('medicationHold', holdId);
  const hold = editor.record;
  const medication = useRecord('medication', medicationId);
  const createHold = useHoldCreation(medicationId);
  const describeChange = useHoldChangeMessage(medication);
  const lastGivenAt = useLastGivenAt(medicationId) ?? '';
  const [openedAt] = useState(() => clock.getNow());
  const form = useSchemaForm(
    createMedicationHoldFormSchema(),
    toMedicationHoldFormValues(hold, { now: openedAt }),
  );
  const [startsAt, hasEnd] = useWatch({
    control: form.control,
    name: ['startsAt', 'hasEnd'],
  });
  // Only a new hold that starts by now offers to cover today's earlier doses.
  const coverableDoses = useEarlierUnloggedDoses(medicationId).filter(
    ({ scheduledAt }) =>
      !hold &&
      lastGivenAt < scheduledAt &&
      scheduledAt < startsAt &&
      startsAt <= openedAt,
  );

  /** Keeps the hold's length when its start moves to or past its end. */
  function moveEnd(newStartsAt, oldStartsAt) {
    const endsAt = form.getValues('endsAt');
    if (newStartsAt >= endsAt) {
      const minuteCount = countMinutesBetween(oldStartsAt, newStartsAt);
      form.setValue('endsAt', addMinutes(endsAt, minuteCount), {
        shouldValidate: true,
      });
    }
  }

  function confirmEdit(fields) {
    const isPeriodChanged =
      fields.startsAt !== hold.startsAt || fields.endsAt !== hold.endsAt;
    if (!medication || hold.startsAt > clock.getNow() || !isPeriodChanged) {
      return true;
    }
    return confirm({
      title: 'Change a hold that has started?',
      message: joinSentences([
        `It becomes: ${formatHoldPeriod(fields, formatters)}.`,
        describeChange(hold, fields),
      ]),
      confirmLabel: 'Change the hold',
      cancelLabel: 'Go back',
    });
  }

  async function saveHold({ coversEarlierDoses, ...fields }) {
    if (!hold) {
      const [firstDose] = coversEarlierDoses ? coverableDoses : [];
      return createHold(
        { ...fields, startsAt: firstDose?.scheduledAt ?? startsAt },
        'Hold saved',
      );
    }
    if (!(await confirmEdit(fields))) {
      return false;
    }
    const storedHold = await editor.saveRecord({ ...fields, medicationId });
    showSnackbar(`Hold saved: ${formatHoldPeriod(storedHold, formatters)}`);
  }

  return (
    <FormSheet
      title={`${hold ? 'Edit the hold of' : 'Hold'} ${medication?.name ?? 'medication'}`}
      submitLabel="Save hold"
      form={form}
      editor={editor}
      onSubmit={saveHold}
    >
      <AppText color="onSurfaceVariant">
        For when your care team pauses it. No dose is due and nobody is reminded
        during a hold.
      </AppText>
      <DateTimeField name="startsAt" label="From" onChange={moveEnd} />
      {coverableDoses.length > 0 && (
        <SwitchField
          name="coversEarlierDoses"
          title="Include earlier today"
          subtitle={`Not logged yet: ${formatList(
            coverableDoses.map(dose => formatTime(dose.scheduledAt)),
          )}`}
        />
      )}
      <SwitchField
        name="hasEnd"
        title="Set an end"
        subtitle={
          hasEnd
            ? 'Doses are due again from then'
            : 'Without one, it lasts until someone resumes'
        }
      />
      {hasEnd && <DateTimeField name="endsAt" label="Until" />}
      <TextField
        name="note"
        label="Note (optional)"
        placeholder="Who asked for it, and why"
      />
    </FormSheet>
  );
}
