import without from 'lodash/without';
import { useController, useFormContext } from 'react-hook-form';
import { StyleSheet, View } from 'react-native';
import { LIMITS } from '../../../config/limits';
import { SPACING } from '../../../config/theme';
import { useDialogs } from '../../../hooks/useDialogs';
import { useFormatters } from '../../../hooks/useFormatters';
import { AppButton } from '../../common/AppButton';
import { RemovableChip } from '../../common/RemovableChip';
import { TimeZoneNote } from '../../doses/TimeZoneNote';
import { Field } from '../../forms/Field';

/** The picker opens on the first of these that is not yet in the list. */
const INITIAL_TIMES = ['08:00', '20:00', '14:00', '12:00', '16:00', '22:00'];

/** Picks the one to six distinct `HH:mm` times of the form value `name`. */
export function TimesField({ name }) {
  const { pickTime } = useDialogs();
  const { formatClockTime } = useFormatters();
  const { setError, clearErrors } = useFormContext();
  const { field, fieldState } = useController({ name });
  const times = field.value;

  function changeTimes(nextTimes) {
    clearErrors(name);
    field.onChange(nextTimes.sort());
  }

  async function pickNewTime(replacedTime) {
    const time = await pickTime({
      title: 'Time',
      value: replacedTime ?? without(INITIAL_TIMES, ...times)[0],
    });
    const otherTimes = without(times, replacedTime);
    if (otherTimes.includes(time)) {
      setError(name, {
        message: `${formatClockTime(time)} is already in the list.`,
      });
    } else if (time) {
      changeTimes([...otherTimes, time]);
    }
  }

  return (
    <Field
      label="Times"
      footer={<TimeZoneNote />}
      error={fieldState.error?.message}
    >
      <View style={styles.times}>
        {times.map(time => (
          <RemovableChip
            key={time}
            label={formatClockTime(time)}
            onPress={() => pickNewTime(time)}
            onRemove={() => changeTimes(without(times, time))}
          />
        ))}
        {times.length < LIMITS.dailyTimeCount && (
          <AppButton
            label="Add a time"
            icon="plus"
            variant={times.length > 0 ? 'text' : 'tonal'}
            onPress={pickNewTime}
          />
        )}
      </View>
    </Field>
  );
}

const styles = StyleSheet.create({
  times: { flexDirection: 'row', flexWrap: 'wrap', gap: SPACING.sm },
});
