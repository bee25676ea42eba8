import { createFakeServiceAdapters } from '../../dev/fakes/createFakeServiceAdapters';
import { createTestFamily } from '../../dev/testing/createTestPhone';
import { credentialsByService } from '../adapters/__tests__/support/keychainMock';
import { files } from '../adapters/__tests__/support/reactNativeFsMock';
import { API_URL, createNativePhone } from './support/createNativePhone';

let family;
let phone;

beforeEach(() => {
  family = createTestFamily();
  phone = createNativePhone(family);
});

test('the root component has the name that the native projects start', async () => {
  const { componentName } = await phone.startProcess();
  expect(componentName).toBe('Goldcrest');
});

test('the native and the fake adapters have the same names', async () => {
  const { adapters } = await phone.startProcess();
  const expectedNames = [
    ...Object.keys(createFakeServiceAdapters()),
    'httpAdapter',
    'DateTimePicker',
  ];
  expect(Object.keys(adapters).sort()).toEqual(expectedNames.sort());
});

test('a first launch renders the sign-in screen', async () => {
  await phone.startProcess();
  const screen = await phone.mountApp();
  expect(screen.getByText('E-mail me a code')).toBeTruthy();
});

test('a background event polls the configured server with the token in the keychain', async () => {
  await phone.signIn();
  await phone.startProcess();
  phone.requests.length = 0;
  await phone.runBackgroundFetch('task-1');
  const [{ password: token }] = credentialsByService.values();
  expect(phone.requests).toContainEqual(
    expect.objectContaining({
      url: expect.stringContaining(`${API_URL}/patients`),
      headers: expect.objectContaining({ Authorization: `Bearer ${token}` }),
    }),
  );
});

test("a provider's call button opens the dialer", async () => {
  const fields = { name: 'Dr. Okafor', phone: '(212) 555-0142' };
  family.addRecord('provider', { ...fields, isOnCall: false });
  const { reactNative } = await phone.signIn();
  await phone.mountApp();
  await phone.press('More', 'tab');
  await phone.press(/^Care Team/);
  await phone.press('Call Dr. Okafor');
  expect(reactNative.Linking.openURL).toHaveBeenCalledWith('tel:2125550142');
});

test('Export PDF shares a rendered file that names the child', async () => {
  await phone.signIn();
  await phone.mountApp();
  await phone.press('Reports', 'tab');
  await phone.press(/^Export PDF/);
  const [{ url, type }] =
    phone.libraries['react-native-share'].open.mock.lastCall;
  const html = files.get(decodeURIComponent(new URL(url).pathname));
  expect({ type, html }).toEqual({
    type: 'application/pdf',
    html: expect.stringContaining('Sam'),
  });
});
