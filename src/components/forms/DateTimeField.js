import { useController } from 'react-hook-form';
import { formatTimeZone } from '../../domain/format/dateFormats';
import {
  hasSameOffset,
  toInstant,
  toLocalDate,
  toLocalTime,
} from '../../domain/time/timeZones';
import { useAdapters } from '../../hooks/useAdapters';
import { useDialogs } from '../../hooks/useDialogs';
import { useFormatters } from '../../hooks/useFormatters';
import { Field } from './Field';
import { FieldRow } from './FieldRow';
import { PickerButton } from './PickerButton';

/**
 * Picks the ISO instant `name` as a date and a clock time in the patient's zone.
 * `onChange(instant, previousInstant)` follows each change.
 */
export function DateTimeField({
  name,
  label,
  hint,
  minimumDate,
  maximumDate,
  onChange,
}) {
  const { clock } = useAdapters();
  const { pickDate, pickTime } = useDialogs();
  const { timeZone, formatDay, formatClockTime } = useFormatters();
  const { field, fieldState } = useController({ name });
  const date = toLocalDate(field.value, timeZone);
  const time = toLocalTime(field.value, timeZone);
  const zoneHint = hasSameOffset(field.value, timeZone, clock.getTimeZone())
    ? null
    : formatTimeZone(timeZone);

  function changeValue(nextDate, nextTime) {
    if (nextDate && nextTime) {
      const instant = toInstant(nextDate, nextTime, timeZone);
      field.onChange(instant);
      onChange?.(instant, field.value);
    }
  }

  return (
    <Field
      label={label}
      hint={hint ?? zoneHint}
      error={fieldState.error?.message}
    >
      <FieldRow>
        <PickerButton
          label={`${label}, date`}
          text={formatDay(date)}
          icon="calendar-blank-outline"
          isInvalid={fieldState.invalid}
          onPress={async () =>
            changeValue(
              await pickDate({
                title: label,
                value: date,
                minimumDate,
                maximumDate,
              }),
              time,
            )
          }
        />
        <PickerButton
          label={`${label}, time`}
          text={formatClockTime(time)}
          icon="clock-outline"
          isInvalid={fieldState.invalid}
          onPress={async () =>
            changeValue(date, await pickTime({ title: label, value: time }))
          }
        />
      </FieldRow>
    </Field>
  );
}
