import { useController } from 'react-hook-form';
import { formatDate } from '../../domain/format/dateFormats';
import { useDialogs } from '../../hooks/useDialogs';
import { useToday } from '../../hooks/useToday';
import { Field } from './Field';
import { PickerButton } from './PickerButton';

/** Picks the `YYYY-MM-DD` form value `name`. `isClearable` allows null. */
export function DateField({
  name,
  label,
  hint,
  placeholder = 'Choose a date',
  minimumDate,
  maximumDate,
  isClearable = false,
}) {
  const { pickDate } = useDialogs();
  const today = useToday();
  const { field, fieldState } = useController({ name });

  async function pickValue() {
    const defaultDate = minimumDate > today ? minimumDate : today;
    const date = await pickDate({
      title: label,
      value: field.value || defaultDate,
      minimumDate,
      maximumDate,
    });
    if (date) {
      field.onChange(date);
    }
  }

  return (
    <Field label={label} hint={hint} error={fieldState.error?.message}>
      <PickerButton
        label={label}
        text={field.value && formatDate(field.value)}
        placeholder={placeholder}
        isInvalid={fieldState.invalid}
        onPress={pickValue}
        onClear={isClearable ? () => field.onChange(null) : undefined}
      />
    </Field>
  );
}
