import { Linking, Platform } from 'react-native';
import { createSystemLinks } from '../systemLinks';

const { callPhoneNumber, openDateSettings } = createSystemLinks();

test('callPhoneNumber opens a tel URI without formatting characters', async () => {
  await callPhoneNumber('(555) 010-2030');
  expect(Linking.openURL).toHaveBeenCalledWith('tel:5550102030');
});

test('callPhoneNumber rejects text without a number', async () => {
  await expect(callPhoneNumber('front desk')).rejects.toMatchObject({
    code: 'failed',
  });
});

test('callPhoneNumber rejects on a device without a dialer', async () => {
  Linking.openURL.mockRejectedValueOnce(new Error('Unable to open URL'));
  await expect(callPhoneNumber('5550102030')).rejects.toThrow('Unable to open');
});

test("openDateSettings opens Date & Time on Android and the app's settings on iOS", async () => {
  await openDateSettings();
  expect([
    Linking.sendIntent.mock.calls,
    Linking.openSettings.mock.calls,
  ]).toEqual(
    Platform.select({
      android: [[['android.settings.DATE_SETTINGS']], []],
      ios: [[], [[]]],
    }),
  );
});
