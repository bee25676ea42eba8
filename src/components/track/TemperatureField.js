import isNil from 'lodash/isNil';
import { useWatch } from 'react-hook-form';
import { getFirstName } from '../../domain/team/people';
import { isFever } from '../../domain/tracking/fever';
import { formatTemperatureInBothUnits } from '../../domain/tracking/temperature';
import { usePatient } from '../../hooks/usePatient';
import { validateTemperature } from '../../schemas/sideEffect';
import { Banner } from '../common/Banner';
import { NumberField } from '../forms/NumberField';

/** Shows before the save whether `sideEffect` triggers a new fever alert. */
function FeverAlertPreview({ sideEffect, context }) {
  const { name, feverThresholdC } = usePatient();
  const { record, temperatureUnit } = context;
  if (isFever(sideEffect, feverThresholdC)) {
    const wasFever = record && isFever(record, feverThresholdC);
    return wasFever ? null : (
      <Banner
        tone="error"
        icon="thermometer-alert"
        message={`Saving this shows the fever alert to everyone who cares for ${getFirstName(name)}.`}
      />
    );
  }
  return sideEffect.kind === 'fever' ? (
    <Banner
      message={`The fever alert starts at ${formatTemperatureInBothUnits(feverThresholdC, temperatureUnit)}, so this entry won’t raise it.`}
    />
  ) : null;
}

/** The side effect form's temperature, typed in either unit and echoed in both. */
export function TemperatureField({ context }) {
  const [kind, text] = useWatch({ name: ['kind', 'temperature'] });
  const { value: temperatureC, message } = validateTemperature(text, context);
  return (
    <NumberField
      name="temperature"
      label="Temperature (optional)"
      icon="thermometer"
      unit={context.temperatureUnit === 'F' ? '°F or °C' : '°C or °F'}
      hint={
        isNil(temperatureC)
          ? undefined
          : formatTemperatureInBothUnits(temperatureC, context.temperatureUnit)
      }
      formatCandidate={String}
      footer={
        !message && (
          <FeverAlertPreview
            sideEffect={{ kind, temperatureC }}
            context={context}
          />
        )
      }
    />
  );
}
