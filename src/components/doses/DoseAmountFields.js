import { useWatch } from 'react-hook-form';
import { getDoseParseOptions } from '../../schemas/schedule';
import { NumberField } from '../forms/NumberField';

/** The form value `doseAmount`, in `doseUnit`. */
export function DoseAmountFields({ label }) {
  const doseUnit = useWatch({ name: 'doseUnit' });
  return (
    <NumberField
      name="doseAmount"
      label={label}
      unit={doseUnit}
      {...getDoseParseOptions(doseUnit)}
    />
  );
}
