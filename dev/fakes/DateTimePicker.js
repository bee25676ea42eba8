import { TextInput } from 'react-native';

const VALUE_PATTERNS = { date: /^\d{4}-\d{2}-\d{2}$/, time: /^\d{2}:\d{2}$/ };

/** A text input named `label`. Like a native picker, it emits only complete values within its bounds. */
export function FakeDateTimePicker({
  mode,
  value,
  minimumDate,
  maximumDate,
  label,
  onChange,
  onDismiss,
}) {
  function handleChangeText(text) {
    const isOutOfRange =
      mode === 'date' &&
      ((minimumDate && text < minimumDate) ||
        (maximumDate && text > maximumDate));
    if (VALUE_PATTERNS[mode].test(text) && !isOutOfRange) {
      onChange(text);
    }
  }

  return (
    <TextInput
      accessibilityLabel={label}
      defaultValue={value}
      onChangeText={handleChangeText}
      onKeyPress={({ nativeEvent }) =>
        nativeEvent.key === 'Escape' && onDismiss()
      }
    />
  );
}
