import { useWatch } from 'react-hook-form';
import { DOSE_UNITS } from '../../config/labels';
import { getDoseParseOptions } from '../../schemas/schedule';
import { FieldRow } from '../forms/FieldRow';
import { NumberField } from '../forms/NumberField';
import { SelectField } from '../forms/SelectField';

// A longer label does not fit a third of the row.
const SHORT_UNIT_LENGTH = 8;
const UNIT_OPTIONS = Object.entries(DOSE_UNITS).map(
  ([value, { label, description }]) => ({ value, label, description }),
);

/** A row with the form values `doseAmount` and `doseUnit`, inside `name` if given, then `children`. */
export function DoseAmountFields({ name, label, children }) {
  const prefix = name ? `${name}.` : '';
  const doseUnit = useWatch({ name: `${prefix}doseUnit` });
  const hasLongUnit = DOSE_UNITS[doseUnit]?.label.length > SHORT_UNIT_LENGTH;
  return (
    <FieldRow minimumWidth={hasLongUnit ? 150 : 108}>
      <NumberField
        name={`${prefix}doseAmount`}
        label={label}
        {...getDoseParseOptions(doseUnit)}
      />
      <SelectField
        name={`${prefix}doseUnit`}
        label="Unit"
        options={UNIT_OPTIONS}
      />
      {children}
    </FieldRow>
  );
}
