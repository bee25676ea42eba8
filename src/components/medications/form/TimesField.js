import without from 'lodash/without';
import { useController, useFormContext } from 'react-hook-form';
import { StyleSheet, View } from 'react-native';
import { LIMITS } from '../../../config/limits';
import { SPACING } from '../../../config/theme';
import { useDialogs } from '../../../hooks/useDialogs';
import { useFormatters } from '../../../hooks/useFormatters';
import { listTimePresets } from '../../../domain/medications/timePresets';
import { useRecords } from '../../../hooks/useRecords';
import { useToday } from '../../../hooks/useToday';
import { AppButton } from '../../common/AppButton';
import { RemovableChip } from '../../common/RemovableChip';
import { TimeZoneNote } from '../../doses/TimeZoneNote';
import { Field } from '../../forms/Field';

/** The picker opens on the first of these that is not yet in the list. */
const INITIAL_TIMES = ['08:00', '20:00', '14:00', '12:00', '16:00', '22:00'];

const PRESET_LABELS = ['Once a day', 'Twice a day', '3 times a day'];

/** Picks the one to six distinct `HH:mm` times of the draft `scheduleName`. While it has none, it offers presets. */
export function TimesField({ scheduleName }) {
  const name = `${scheduleName}.times`;
  const presets = listTimePresets(useRecords('medication'), useToday());
  const { pickTime } = useDialogs();
  const { formatClockTime } = useFormatters();
  const { setError, clearErrors, getValues, setValue } = useFormContext();
  const { field, fieldState } = useController({ name });
  const times = field.value;

  function changeTimes(nextTimes) {
    clearErrors(name);
    field.onChange(nextTimes.sort());
  }

  function choosePreset(presetTimes) {
    const frequencyName = `${scheduleName}.frequency`;
    changeTimes([...presetTimes]);
    if (!getValues(frequencyName)) {
      clearErrors(frequencyName);
      setValue(frequencyName, 'daily', { shouldDirty: true });
    }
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
        {times.length === 0 &&
          presets.map((presetTimes, index) => (
            <AppButton
              key={index}
              label={PRESET_LABELS[index]}
              variant="tonal"
              onPress={() => choosePreset(presetTimes)}
            />
          ))}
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
            variant="text"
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
