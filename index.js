// First, because uuid needs the crypto.getRandomValues that it installs.
import 'react-native-get-random-values';
import { AppRegistry } from 'react-native';
import { name as appName } from './app.json';
import { createNativeAdapters } from './src/adapters/createNativeAdapters';
import { App } from './src/App';
import { createServices } from './src/createServices';

// Created outside React: background tasks and notification handlers run without a mounted App.
const adapters = createNativeAdapters();
const { store, services } = createServices(adapters);

function Root() {
  return <App store={store} services={services} adapters={adapters} />;
}

AppRegistry.registerComponent(appName, () => Root);
adapters.backgroundScheduler.scheduleTask(services.lifecycle.runBackgroundTask);
