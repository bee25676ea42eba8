import { useController } from 'react-hook-form';
import { useDialogs } from '../../hooks/useDialogs';
import { Field } from './Field';
import { PickerButton } from './PickerButton';

/** Picks the form value `name` from `options` (see `chooseOption`). `isClearable` allows null. */
export function SelectField({
  name,
  label,
  hint,
  options,
  placeholder = 'Choose',
  isClearable = false,
}) {
  const { chooseOption } = useDialogs();
  const { field, fieldState } = useController({ name });

  async function pickValue() {
    const value = await chooseOption({
      title: label,
      options,
      selectedValue: field.value,
    });
    if (value !== null) {
      field.onChange(value);
    }
  }

  return (
    <Field label={label} hint={hint} error={fieldState.error?.message}>
      <PickerButton
        label={label}
        text={options.find(option => option.value === field.value)?.label}
        placeholder={placeholder}
        icon="chevron-down"
        isInvalid={fieldState.invalid}
        onPress={pickValue}
        onClear={isClearable ? () => field.onChange(null) : undefined}
      />
    </Field>
  );
}
