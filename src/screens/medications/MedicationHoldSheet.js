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
import { formatList } from '../../domain/format/text';
import { useAdapters } from '../../hooks/useAdapters';
import { useFormatters } from '../../hooks/useFormatters';
import { useRecord } from '../../hooks/useRecords';
import {
  createMedicationHoldFormSchema,
  toMedicationHoldFormValues,
} from '../../schemas/medicationHold';

/** Puts a medication on hold. Params: `{medicationId}`. */
export function MedicationHoldSheet({ route }) {
  const { medicationId } = route.params;
  const { clock } = useAdapters();
  const createHold = useHoldCreation(medicationId);
  const { formatTime } = useFormatters();
  const name = useRecord('medication', medicationId)?.name ?? 'medication';
  const [openedAt] = useState(() => clock.getNow());
  const form = useSchemaForm(
    createMedicationHoldFormSchema(),
    toMedicationHoldFormValues(undefined, { now: openedAt }),
  );
  const [startsAt, hasEnd] = useWatch({
    control: form.control,
    name: ['startsAt', 'hasEnd'],
  });
  // A hold that is planned for later leaves today's earlier doses alone.
  const coverableDoses = useEarlierUnloggedDoses(medicationId).filter(
    dose => dose.scheduledAt < startsAt && startsAt <= openedAt,
  );

  async function saveHold({ coversEarlierDoses, ...fields }) {
    const [firstDose] = coversEarlierDoses ? coverableDoses : [];
    await createHold(
      { ...fields, startsAt: firstDose?.scheduledAt ?? startsAt },
      'Hold saved',
    );
  }

  return (
    <FormSheet
      title={`Hold ${name}`}
      submitLabel="Save hold"
      form={form}
      onSubmit={saveHold}
    >
      <AppText color="onSurfaceVariant">
        For when your care team pauses it. No dose is due and nobody is reminded
        during a hold.
      </AppText>
      <DateTimeField name="startsAt" label="From" />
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
