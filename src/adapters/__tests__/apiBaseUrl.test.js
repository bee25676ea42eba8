function loadApiBaseUrl({ configuredUrl, scriptURL }) {
  jest.resetModules();
  jest.doMock('../../config/buildSettings', () => ({
    CONFIGURED_API_URL: configuredUrl,
  }));
  require('react-native').NativeModules.SourceCode.getConstants = () => ({
    scriptURL,
  });
  return require('../apiBaseUrl').getApiBaseUrl();
}

test.each([
  ['an Android emulator', 'http://10.0.2.2:8081/index.bundle', '10.0.2.2'],
  ['a phone on Wi-Fi', 'http://192.168.1.20:8081/index.bundle', '192.168.1.20'],
  ['an IPv6 host', 'http://[::1]:8081/index.bundle', '[::1]'],
  ['an embedded bundle', 'file:///app/main.jsbundle', 'localhost'],
])(
  'a debug build finds the development server for %s',
  (title, scriptURL, host) => {
    expect(loadApiBaseUrl({ scriptURL })).toBe(`http://${host}:3000`);
  },
);

test('a configured address takes precedence and loses its trailing slash', () => {
  const apiBaseUrl = loadApiBaseUrl({
    configuredUrl: 'https://goldcrest.invalid/',
    scriptURL: 'http://localhost:8081/index.bundle',
  });
  expect(apiBaseUrl).toBe('https://goldcrest.invalid');
});
