import { useState } from 'react';
import { isFever } from '../../domain/tracking/fever';
import { useAdapters } from '../../hooks/useAdapters';
import { useNow } from '../../hooks/useNow';
import { usePatient } from '../../hooks/usePatient';
import { useTemperatureUnit } from '../../hooks/useTemperatureUnit';
import { toSideEffectFormValues } from '../../schemas/sideEffect';
import { useSchemaForm } from '../forms/useSchemaForm';
import { useEntryEditor } from './useEntryEditor';

/**
 * Backs the side effect and temperature forms. Returns the `context` of `createSchema(context)`,
 * and `formProps` for the form's frame. `entryType` supplies the snackbar's label.
 */
export function useSideEffectForm(createSchema, entryType) {
  const { clock } = useAdapters();
  const { feverThresholdC } = usePatient();
  const editor = useEntryEditor('sideEffect', entryType);
  const { record, saveEntry } = editor;
  const [temperatureUnit] = useState(useTemperatureUnit());
  const context = { now: useNow(), temperatureUnit, record };
  const form = useSchemaForm(
    createSchema(context),
    toSideEffectFormValues(record, { now: clock.getNow(), temperatureUnit }),
  );
  const onSubmit = fields =>
    saveEntry(fields, { isWarning: isFever(fields, feverThresholdC) });
  return { context, formProps: { form, editor, onSubmit } };
}
