import { AppRegistry } from 'react-native';
import { App } from '../../src/App';
import { createServices } from '../../src/createServices';
import * as selectors from '../../src/store/selectors';
import { selectDoses } from '../../src/store/selectors/doseSelectors';
import { createPreviewAdapters } from './createPreviewAdapters';
import { simulateTextScale } from './textScale';

const parameters = new URLSearchParams(window.location.search);
const adapters = createPreviewAdapters({
  deviceName: parameters.get('device') ?? 'default',
  initialDeviceState: JSON.parse(parameters.get('state')),
});
const { store, services } = createServices(adapters);
adapters.backgroundScheduler.scheduleTask(services.lifecycle.runBackgroundTask);

await Promise.all([
  adapters.fileSystem.ready,
  ...[...document.fonts].map(font => font.load()),
]);

// The panel and the end-to-end tests control the simulated phone through this object.
window.goldcrest = {
  adapters,
  services,
  store,
  selectors: { ...selectors, selectDoses },
  setTextScale: simulateTextScale(),
};

AppRegistry.registerComponent('Goldcrest', () => App);
AppRegistry.runApplication('Goldcrest', {
  rootTag: document.getElementById('root'),
  initialProps: { store, services, adapters },
});
