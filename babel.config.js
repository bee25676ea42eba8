const path = require('node:path');

const BUILD_SETTINGS_PATH = path.join(__dirname, 'src/config/buildSettings.js');
const HTTPS_URL_PATTERN = /^https:\/\/[^\s/?#@]+(\/[^\s?#]*)?$/;

module.exports = api => {
  const apiUrl = api.cache.using(() => process.env.GOLDCREST_API_URL ?? '');
  // Metro uses this environment for every release bundle, also from Gradle and Xcode.
  if (api.env('production') && !HTTPS_URL_PATTERN.test(apiUrl)) {
    throw new Error(
      `A release bundle requires GOLDCREST_API_URL to be an https:// address; received "${apiUrl}".`,
    );
  }

  return {
    presets: ['module:@react-native/babel-preset'],
    // zod uses `export * as`, which the React Native preset does not transform.
    plugins: ['@babel/plugin-transform-export-namespace-from'],
    overrides: [
      {
        // Limited to one file, so that no library embeds the build machine's environment.
        test: fileName => fileName === BUILD_SETTINGS_PATH,
        plugins: ['transform-inline-environment-variables'],
      },
    ],
  };
};
