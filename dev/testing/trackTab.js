import { act } from '@testing-library/react-native';
import { selectRecords } from '../../src/store/selectors';
import { press, renderApp } from './renderApp';

/**
 * Renders the app on the Track tab's `segmentLabel`, in °C. It returns the phone of `renderApp`
 * with `listRecords(entityType)`.
 */
export async function renderTrackTab(family, segmentLabel, options) {
  const phone = await renderApp(family, options);
  await act(() =>
    phone.services.settings.updateSettings({ temperatureUnit: 'C' }),
  );
  await press('Track', 'tab');
  await press(segmentLabel, 'radio');
  return {
    ...phone,
    listRecords: entityType =>
      selectRecords(phone.store.getState(), family.patientId, entityType),
  };
}
