import { useEffect } from 'react';
import {
  useController,
  useFormContext,
  useFormState,
  useWatch,
} from 'react-hook-form';
import { StyleSheet, View, useWindowDimensions } from 'react-native';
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
  MISSING_COUNT_FIELD,
  getCountParseOptions,
  readAncInputs,
  resolveFormAnc,
  validateCount,
} from '../../schemas/bloodCount';
import { SegmentedControl } from '../common/SegmentedControl';
import { NumberField } from '../forms/NumberField';
import { BoundToggle } from './BoundToggle';

const BOUND_PREFIX_PATTERN = /^\s*<\s*/;
// In a narrower window, the unit control leaves too little width for six digits.
const MINIMUM_INLINE_UNIT_WIDTH = 360;

/**
 * The blood count form's count `name` with its bound toggle and unit, and below it the same count
 * in the other unit, or `emptyHint`. Changing the unit keeps the typed number. Other props go to
 * the `NumberField`.
 */
export function CountField({ name, context, emptyHint, ...props }) {
  const { isLargeText } = useFontScale();
  const { width } = useWindowDimensions();
  const { label, units } = COUNT_FIELDS[name];
  const textName = `${name}.text`;
  const { field: textField } = useController({ name: textName });
  const { field: unitField } = useController({ name: `${name}.unit` });
  const { field: boundField } = useController({ name: `${name}.isBound` });
  const text = textField.value;
  const unit = unitField.value;
  const isBound = boundField.value;
  const { count } = validateCount(name, { text, unit, isBound }, context);

  // The form revalidates only the value that changed, and these two errors depend on others.
  const { trigger } = useFormContext();
  const { isSubmitted } = useFormState();
  useEffect(() => {
    if (isSubmitted) {
      trigger([textName, MISSING_COUNT_FIELD]);
    }
  }, [isSubmitted, text, textName, trigger, unit, isBound]);

  function changeText(typedText) {
    if (BOUND_PREFIX_PATTERN.test(typedText)) {
      boundField.onChange(true);
    }
    textField.onChange(typedText.replace(BOUND_PREFIX_PATTERN, ''));
  }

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
  const unitProps =
    isLargeText || width < MINIMUM_INLINE_UNIT_WIDTH
      ? { footer: unitControl }
      : { trailing: <View style={styles.units}>{unitControl}</View> };

  return (
    <NumberField
      name={textName}
      label={label}
      hint={
        count
          ? `Same as ${formatCountReading(count, getOtherCountUnit(name, unit))}`
          : emptyHint
      }
      leading={
        <BoundToggle
          label={label}
          isBound={isBound}
          onChange={boundField.onChange}
        />
      }
      onChangeText={changeText}
      {...getCountParseOptions(unit)}
      // Without a decimal key, 0.36 typed under the wrong unit would become 36.
      inputMode="decimal"
      formatCandidate={candidate =>
        formatCountInBothUnits(
          { value: toStoredCount(candidate, unit), isBound },
          name,
          unit,
        )
      }
      {...unitProps}
      {...props}
    />
  );
}

/** The neutrophils as a percentage and as the ANC, which shows the calculated value while blank. */
export function NeutrophilFields({ context, nextName }) {
  const values = useWatch();
  const { unit } = values.anc;
  const { anc, isAncCalculated } = resolveFormAnc(
    readAncInputs(values, context),
    context,
  );
  return (
    <>
      <NumberField
        name="neutrophilPct"
        label="Neutrophils as a percentage"
        unit="%"
        hint="Only if the report shows a % sign. Add segs and bands together."
        nextName="anc.text"
      />
      <CountField
        name="anc"
        label="Neutrophils as a count (ANC)"
        context={context}
        placeholder={isAncCalculated ? formatCountValue(anc, unit) : undefined}
        emptyHint={
          isAncCalculated
            ? `Calculated: ${formatCountInBothUnits(anc, 'anc', unit)}`
            : 'Leave blank to calculate it from the WBC and the percentage.'
        }
        nextName={nextName}
      />
    </>
  );
}

const styles = StyleSheet.create({
  units: { width: 164 },
});
