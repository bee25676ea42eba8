import { useState } from 'react';
import { useController, useFormContext, useWatch } from 'react-hook-form';
import { StyleSheet, View } from 'react-native';
import { WEIGHT_UNITS, formatWeight } from '../../domain/tracking/weight';
import { usePatient } from '../../hooks/usePatient';
import { useToday } from '../../hooks/useToday';
import { toWeightInput, validateWeight } from '../../schemas/weight';
import { SegmentedControl } from '../common/SegmentedControl';
import { DateField } from '../forms/DateField';
import { NumberField } from '../forms/NumberField';

const UNIT_OPTIONS = Object.keys(WEIGHT_UNITS).map(value => ({
  value,
  label: value,
}));

/** The patient form's optional weight, its unit and the day of the weighing. */
export function WeightFields() {
  const patient = usePatient();
  const today = useToday();
  const [isTyped, setIsTyped] = useState(false);
  const { setValue, getFieldState } = useFormContext();
  const weight = useWatch({ name: 'weight' });
  const { field: textField } = useController({ name: 'weight.text' });
  const { field: unitField } = useController({ name: 'weight.unit' });
  const { value: weightKg } = validateWeight(weight);

  // A new weight must not inherit the date of the previous one.
  function changeText(text) {
    textField.onChange(text);
    setIsTyped(true);
    if (!getFieldState('weight.date').isDirty) {
      setValue('weight.date', today);
    }
  }

  // The stored weight is converted. A typed number stays, since the user is correcting its unit.
  function changeUnit(weightUnit) {
    unitField.onChange(weightUnit);
    if (!isTyped) {
      textField.onChange(toWeightInput({ today, weightUnit, patient }).text);
    }
  }

  return (
    <>
      <NumberField
        name="weight.text"
        label="Weight (optional)"
        hint={
          weightKg
            ? formatWeight(weightKg)
            : 'It appears in Summary and the PDF.'
        }
        onChangeText={changeText}
        trailing={
          <View style={styles.units}>
            <SegmentedControl
              label="Weight unit"
              options={UNIT_OPTIONS}
              value={unitField.value}
              onChange={changeUnit}
            />
          </View>
        }
      />
      {weight.text !== '' && (
        <DateField name="weight.date" label="Weighed on" maximumDate={today} />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  units: { width: 120 },
});
