import { FormSheet } from '../../components/forms/FormSheet';
import { TextField } from '../../components/forms/TextField';
import { EntryTimeField } from '../../components/track/EntryTimeField';
import { TemperatureField } from '../../components/track/TemperatureField';
import { useSideEffectForm } from '../../components/track/useSideEffectForm';
import { TEMPERATURE_ENTRY_TYPE } from '../../config/entryTypes';
import { createTemperatureFormSchema } from '../../schemas/sideEffect';

/** Adds a temperature reading, or edits the one of the route's `entryId`. */
export function TemperatureFormSheet() {
  const { context, formProps } = useSideEffectForm(
    createTemperatureFormSchema,
    TEMPERATURE_ENTRY_TYPE,
  );
  const { record } = context;

  return (
    <FormSheet
      title={record ? 'Edit temperature' : 'Log a temperature'}
      submitLabel="Save temperature"
      {...formProps}
    >
      <TemperatureField
        label="Temperature"
        context={context}
        autoFocus={!record}
        isSubmitField
      />
      {record?.note ? (
        <TextField name="note" label="Note (optional)" multiline />
      ) : null}
      <EntryTimeField name="at" />
    </FormSheet>
  );
}
