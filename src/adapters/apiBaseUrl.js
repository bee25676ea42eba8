import { NativeModules } from 'react-native';
import { CONFIGURED_API_URL } from '../config/buildSettings';

const DEVELOPMENT_SERVER_PORT = 3000;

function getMetroHost() {
  const { scriptURL } = NativeModules.SourceCode.getConstants();
  return scriptURL?.match(/^https?:\/\/(\[[^\]]+\]|[^:/]+)/)?.[1];
}

/**
 * Returns the server's address without a trailing slash. A debug build without GOLDCREST_API_URL
 * uses the machine that served its bundle. `babel.config.js` requires the variable for a release.
 */
export function getApiBaseUrl() {
  if (__DEV__ && !CONFIGURED_API_URL) {
    return `http://${getMetroHost() ?? 'localhost'}:${DEVELOPMENT_SERVER_PORT}`;
  }
  return CONFIGURED_API_URL.replace(/\/+$/, '');
}
