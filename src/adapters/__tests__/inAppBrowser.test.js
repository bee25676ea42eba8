import { Linking } from 'react-native';
import { InAppBrowser } from 'react-native-inappbrowser-reborn';
import { createDeferred } from '../../../dev/testing/promises';
import { createInAppBrowser } from '../inAppBrowser';

jest.mock('react-native-inappbrowser-reborn', () => ({
  InAppBrowser: { isAvailable: jest.fn(), open: jest.fn() },
}));

const RESOURCE_URL = 'https://resources.invalid/article';

beforeEach(() => {
  jest.clearAllMocks();
  jest.spyOn(console, 'warn').mockImplementation();
  InAppBrowser.isAvailable.mockResolvedValue(true);
  InAppBrowser.open.mockResolvedValue({ type: 'cancel' });
});

test('openUrl uses the in-app browser', async () => {
  await createInAppBrowser().openUrl(RESOURCE_URL);
  expect(InAppBrowser.open).toHaveBeenCalledWith(
    RESOURCE_URL,
    expect.any(Object),
  );
  expect(Linking.openURL).not.toHaveBeenCalled();
});

test('without an in-app browser, the default browser opens', async () => {
  InAppBrowser.isAvailable.mockResolvedValue(false);
  await createInAppBrowser().openUrl(RESOURCE_URL);
  expect(Linking.openURL).toHaveBeenCalledWith(RESOURCE_URL);
});

test('when the in-app browser rejects, the default browser opens', async () => {
  InAppBrowser.open.mockRejectedValue(new Error('No activity'));
  await createInAppBrowser().openUrl(RESOURCE_URL);
  expect(Linking.openURL).toHaveBeenCalledWith(RESOURCE_URL);
});

test('a call is ignored while the browser is open', async () => {
  const closing = createDeferred();
  InAppBrowser.open.mockReturnValue(closing.promise);
  const { openUrl } = createInAppBrowser();
  const firstCall = openUrl(RESOURCE_URL);
  await openUrl(RESOURCE_URL);
  closing.resolve();
  await firstCall;
  expect(InAppBrowser.open).toHaveBeenCalledTimes(1);
});

test('the browser opens again after it was closed', async () => {
  const { openUrl } = createInAppBrowser();
  await openUrl(RESOURCE_URL);
  await openUrl(RESOURCE_URL);
  expect(InAppBrowser.open).toHaveBeenCalledTimes(2);
});

test.each(['http://resources.invalid', 'tel:5550102030'])(
  '%s is rejected',
  async url => {
    await expect(createInAppBrowser().openUrl(url)).rejects.toThrow('HTTPS');
  },
);
