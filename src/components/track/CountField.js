import isNil from 'lodash/isNil';
import { useEffect } from 'react';
import {
  useController,
  useFormContext,
  useFormState,
  useWatch,
} from 'react-hook-form';
import { StyleSheet, View } from 'react-native';
import {
  COUNT_FIELDS,
  COUNT_UNITS,
  formatCountInBothUnits,
  formatCountReading,
  formatCountValue,
  getOtherCountUnit,
  toStoredCount,
} from '../../domain/tracking/bloodCounts';
import { useFontScale } from '../../hooks/useFontScale';
import {
  NO_COUNT_ERROR_FIELD,
  getCountParseOptions,
  neutrophilPctSchema,
  resolveFormAnc,
  validateCount,
} from '../../schemas/bloodCount';
import { SegmentedControl } from '../common/SegmentedControl';
import { NumberField } from '../forms/NumberField';

/**
 * The blood count form's count `name` with its unit, and below it the same count in the other unit,
 * or `emptyHint`. Changing the unit keeps the typed number. Other props go to the `NumberField`.
 */
export function CountField({ name, context, emptyHint, ...props }) {
  const { isLargeText } = useFontScale();
  const { label, units } = COUNT_FIELDS[name];
  const textName = `${name}.text`;
  const text = useWatch({ name: textName });
  const { field: unitField } = useController({ name: `${name}.unit` });
  const unit = unitField.value;
  const { value } = validateCount(name, { text, unit }, context);

  // The form revalidates only the value that changed, and these two errors depend on others.
  const { trigger } = useFormContext();
  const { isSubmitted } = useFormState();
  useEffect(() => {
    if (isSubmitted) {
      trigger([textName, NO_COUNT_ERROR_FIELD]);
    }
  }, [isSubmitted, text, textName, trigger, unit]);

  const unitControl = (
    <SegmentedControl
      label={`${label} unit`}
      options={units.map(option => ({
        value: option,
        label: COUNT_UNITS[option].label,
      }))}
      value={unit}
      onChange={unitField.onChange}
    />
  );
  const unitProps = isLargeText
    ? { footer: unitControl }
    : { trailing: <View style={styles.units}>{unitControl}</View> };

  return (
    <NumberField
      name={textName}
      label={label}
      hint={
        isNil(value)
          ? emptyHint
          : `Same as ${formatCountReading(value, getOtherCountUnit(name, unit))}`
      }
      {...getCountParseOptions(unit)}
      // Without a decimal key, 0.36 typed under the wrong unit would become 36.
      inputMode="decimal"
      formatCandidate={candidate =>
        formatCountInBothUnits(toStoredCount(candidate, unit), name, unit)
      }
      {...unitProps}
      {...props}
    />
  );
}

/** The `CountField` of the ANC. While it is blank, it shows the calculated value. */
export function AncField({ context, ...props }) {
  const [ancInput, wbcInput, neutrophilText] = useWatch({
    name: ['anc', 'wbc', 'neutrophilPct'],
  });
  const { anc, isAncCalculated } = resolveFormAnc(
    {
      anc: validateCount('anc', ancInput, context).value,
      wbc: validateCount('wbc', wbcInput, context).value,
      neutrophilPct: neutrophilPctSchema.safeParse(neutrophilText).data,
    },
    context,
  );
  return (
    <CountField
      name="anc"
      context={context}
      placeholder={
        isAncCalculated ? formatCountValue(anc, ancInput.unit) : undefined
      }
      emptyHint={
        isAncCalculated
          ? `Calculated: ${formatCountInBothUnits(anc, 'anc', ancInput.unit)}`
          : 'Leave blank to calculate it from WBC and neutrophils.'
      }
      {...props}
    />
  );
}

const styles = StyleSheet.create({
  units: { width: 164 },
});
