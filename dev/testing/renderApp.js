import { act, fireEvent, render, screen } from '@testing-library/react-native';
import { Platform, TextInput } from 'react-native';
import { App } from '../../src/App';
import { FakeDateTimePicker } from '../fakes/DateTimePicker';
import { createPlatformPhone } from './carePlans';

export { TEST_NOW, createTestFamily } from './createTestPhone';

const ANIMATION_MILLISECONDS = 600;

jest.useFakeTimers();

/** Lets promises, animations and timers run for `milliseconds`. */
export function advanceTime(milliseconds = ANIMATION_MILLISECONDS) {
  return act(() => jest.advanceTimersByTimeAsync(milliseconds));
}

/** Renders the whole app on Sam's Home. It takes and returns what `createTestPhone` does. */
export async function renderApp(family, { user, adapters } = {}) {
  const phonePromise = createPlatformPhone(family, {
    user,
    adapters: { DateTimePicker: FakeDateTimePicker, ...adapters },
  });
  await advanceTime();
  const phone = await phonePromise;
  render(<App {...phone} />);
  await advanceTime();
  return phone;
}

/** Presses the control with this accessible name and role, and waits for what it opens or closes. */
export async function press(name, role = 'button') {
  fireEvent.press(screen.getByRole(role, { name }));
  await advanceTime();
  await advanceTime();
}

/** Replaces the text of the input with this label. */
export async function fill(label, text) {
  fireEvent.changeText(screen.getByLabelText(label), text);
  await advanceTime(0);
}

/** Opens the date or time picker of the button with this name and picks `value`. */
export async function pickValue(name, value) {
  await press(name);
  fireEvent.changeText(
    screen.UNSAFE_getByType(FakeDateTimePicker).findByType(TextInput),
    value,
  );
  await advanceTime();
  if (Platform.OS === 'ios') {
    await press('Done');
  }
}
