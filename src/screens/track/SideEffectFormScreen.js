import { ChipField } from '../../components/forms/ChipField';
import { FormScreen } from '../../components/forms/FormScreen';
import { SegmentedField } from '../../components/forms/SegmentedField';
import { TextField } from '../../components/forms/TextField';
import { EntryTimeField } from '../../components/track/EntryTimeField';
import { TemperatureField } from '../../components/track/TemperatureField';
import { useSideEffectForm } from '../../components/track/useSideEffectForm';
import { SEVERITY_LABELS, SIDE_EFFECT_KINDS } from '../../config/labels';
import {
  SEVERITIES,
  createSideEffectFormSchema,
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
  const { context, formProps } = useSideEffectForm(createSideEffectFormSchema);

  return (
    <FormScreen
      title={context.record ? 'Edit side effect' : 'Add a side effect'}
      {...formProps}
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
      <TemperatureField label="Temperature (optional)" context={context} />
      <EntryTimeField name="at" />
      <TextField name="note" label="Note (optional)" multiline />
    </FormScreen>
  );
}
