import range from 'lodash/range';
import { LIMITS } from '../../config/limits';
import { formatTemperatureInBothUnits } from '../../domain/tracking/temperature';
import { useTemperatureUnit } from '../../hooks/useTemperatureUnit';
import { SelectField } from '../forms/SelectField';
import { TextField } from '../forms/TextField';

// Counted in tenths of a degree, which avoids floating-point steps.
const THRESHOLDS_C = range(
  LIMITS.maximumFeverThresholdC * 10,
  LIMITS.minimumFeverThresholdC * 10 - 1,
).map(tenths => tenths / 10);

/** The family's fever instructions and the temperature at which the alert starts. */
export function FeverFields() {
  const temperatureUnit = useTemperatureUnit();
  return (
    <>
      <TextField
        name="feverInstructions"
        label="Fever instructions (optional)"
        hint="What your care team told you to do. Shown with every fever alert."
        multiline
      />
      <SelectField
        name="feverThresholdC"
        label="Fever alert from"
        hint="Lower it if your care team gave you a lower number."
        options={THRESHOLDS_C.map(value => ({
          value,
          label: formatTemperatureInBothUnits(value, temperatureUnit),
        }))}
      />
    </>
  );
}
