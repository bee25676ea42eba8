import { useState } from 'react';
import { useSelector } from 'react-redux';
import { getLocaleTemperatureUnit } from '../domain/tracking/temperature';
import { selectSettings } from '../store/selectors';

/** Returns "C" or "F": the `temperatureUnit` setting, else the unit of the phone's locale. */
export function useTemperatureUnit() {
  const [localeUnit] = useState(() =>
    getLocaleTemperatureUnit(Intl.DateTimeFormat().resolvedOptions().locale),
  );
  return (
    useSelector(state => selectSettings(state).temperatureUnit) ?? localeUnit
  );
}
