import { useWatch } from 'react-hook-form';
import { DOSE_UNITS } from '../../config/labels';
import { getDoseParseOptions } from '../../schemas/schedule';
import { FieldRow } from '../forms/FieldRow';
import { NumberField } from '../forms/NumberField';
import { SelectField } from '../forms/SelectField';

const UNIT_OPTIONS = Object.entries(DOSE_UNITS).map(
  ([value, { label, description }]) => ({ value, label, description }),
);

/** A row with the form values `doseAmount` and `doseUnit`, inside `name` if given, then `children`. */
export function DoseAmountFields({ name, label, children }) {
  const prefix = name ? `${name}.` : '';
  const doseUnit = useWatch({ name: `${prefix}doseUnit` });
  return (
    <FieldRow minimumWidth={108}>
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
