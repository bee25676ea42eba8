import { useController } from 'react-hook-form';
import { SegmentedControl } from '../common/SegmentedControl';
import { Field } from './Field';

/** A segmented control for the form value `name`. */
export function SegmentedField({ name, label, hint, options }) {
  const { field, fieldState } = useController({ name });
  return (
    <Field label={label} hint={hint} error={fieldState.error?.message}>
      <SegmentedControl
        label={label}
        options={options}
        value={field.value}
        onChange={field.onChange}
      />
    </Field>
  );
}
