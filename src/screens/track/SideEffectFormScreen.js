import { useState } from 'react';
import { ChipField } from '../../components/forms/ChipField';
import { FormScreen } from '../../components/forms/FormScreen';
import { SegmentedField } from '../../components/forms/SegmentedField';
import { TextField } from '../../components/forms/TextField';
import { useSchemaForm } from '../../components/forms/useSchemaForm';
import { EntryTimeField } from '../../components/track/EntryTimeField';
import { TemperatureField } from '../../components/track/TemperatureField';
import { useEntryEditor } from '../../components/track/useEntryEditor';
import { SEVERITY_LABELS, SIDE_EFFECT_KINDS } from '../../config/labels';
import { getFirstName } from '../../domain/team/people';
import { isFever } from '../../domain/tracking/fever';
import { useAdapters } from '../../hooks/useAdapters';
import { useNow } from '../../hooks/useNow';
import { usePatient } from '../../hooks/usePatient';
import { useTemperatureUnit } from '../../hooks/useTemperatureUnit';
import {
  SEVERITIES,
  createSideEffectFormSchema,
  toSideEffectFormValues,
} from '../../schemas/sideEffect';

const KIND_OPTIONS = Object.entries(SIDE_EFFECT_KINDS).map(
  ([value, { label, icon }]) => ({ value, label, icon }),
);
const SEVERITY_OPTIONS = SEVERITIES.map(value => ({
  value,
  label: SEVERITY_LABELS[value],
}));

/** Adds a side effect, or edits the one of the route's `entryId`. */
export function SideEffectFormScreen() {
  const { clock } = useAdapters();
  const patient = usePatient();
  const editor = useEntryEditor('sideEffect');
  const { record, saveEntry } = editor;
  const [temperatureUnit] = useState(useTemperatureUnit());
  const context = { now: useNow(), temperatureUnit, record };
  const form = useSchemaForm(
    createSideEffectFormSchema(context),
    toSideEffectFormValues(record, { now: clock.getNow(), temperatureUnit }),
  );

  return (
    <FormScreen
      title={
        record
          ? 'Edit side effect'
          : `Side effect for ${getFirstName(patient.name)}`
      }
      form={form}
      editor={editor}
      onSubmit={fields =>
        saveEntry(fields, {
          isWarning: isFever(fields, patient.feverThresholdC),
        })
      }
      submitLabel="Save side effect"
    >
      <ChipField
        name="kind"
        label="What did you notice?"
        options={KIND_OPTIONS}
      />
      <SegmentedField
        name="severity"
        label="How bad is it?"
        options={SEVERITY_OPTIONS}
      />
      <TemperatureField context={context} />
      <EntryTimeField name="at" />
      <TextField name="note" label="Note (optional)" multiline />
    </FormScreen>
  );
}
