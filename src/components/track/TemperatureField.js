import isNil from 'lodash/isNil';
import { useWatch } from 'react-hook-form';
import { getFirstName } from '../../domain/team/people';
import { isFever, isHistoricalFever } from '../../domain/tracking/fever';
import { formatTemperatureInBothUnits } from '../../domain/tracking/temperature';
import { usePatient } from '../../hooks/usePatient';
import { validateTemperature } from '../../schemas/sideEffect';
import { Banner } from '../common/Banner';
import { NumberField } from '../forms/NumberField';

/** Shows before the save whether `sideEffect` triggers a new fever alert. */
function FeverAlertPreview({ sideEffect, context }) {
  const { name, feverThresholdC } = usePatient();
  const { now, record, temperatureUnit } = context;
  if (!isFever(sideEffect, feverThresholdC)) {
    return sideEffect.kind === 'fever' && sideEffect.severity ? (
      <Banner
        message={`The fever alert starts at ${formatTemperatureInBothUnits(feverThresholdC, temperatureUnit)}, so this entry won’t raise it.`}
      />
    ) : null;
  }
  if (record && isFever(record, feverThresholdC)) {
    return null;
  }
  return isHistoricalFever(sideEffect.at, now) ? (
    <Banner message="This fever was more than 24 hours ago, so it is saved without an alert." />
  ) : (
    <Banner
      tone="error"
      icon="thermometer-alert"
      message={`Saving this shows the fever alert to everyone who cares for ${getFirstName(name)}.`}
    />
  );
}

/** The form's temperature, typed in either unit and echoed in both. Other props go to the `NumberField`. */
export function TemperatureField({ context, ...props }) {
  const [kind, severity, at, text] = useWatch({
    name: ['kind', 'severity', 'at', 'temperature'],
  });
  const { value: temperatureC, message } = validateTemperature(text, context);
  return (
    <NumberField
      name="temperature"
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
            sideEffect={{ kind, severity, at, temperatureC }}
            context={context}
          />
        )
      }
      {...props}
    />
  );
}
