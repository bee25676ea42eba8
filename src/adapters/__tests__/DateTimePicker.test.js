import NativeDateTimePicker, {
  DateTimePickerAndroid,
} from '@react-native-community/datetimepicker';
import { render } from '@testing-library/react-native';
import { Platform } from 'react-native';
import { getTimeZone } from 'react-native-localize';
import { DateTimePicker } from '../DateTimePicker';

jest.mock('@react-native-community/datetimepicker', () => ({
  __esModule: true,
  default: jest.fn(() => null),
  DateTimePickerAndroid: { open: jest.fn(), dismiss: jest.fn() },
}));
jest.mock('react-native-localize', () => ({ getTimeZone: jest.fn() }));

const DATE_PROPS = { mode: 'date', value: '2027-01-10' };
const TIME_PROPS = { mode: 'time', value: '08:00' };

function renderPicker(props) {
  const callbacks = { onChange: jest.fn(), onDismiss: jest.fn() };
  const view = render(
    <DateTimePicker label="Start" {...callbacks} {...props} />,
  );
  const nativePicker =
    Platform.OS === 'android'
      ? DateTimePickerAndroid.open
      : NativeDateTimePicker;
  const [nativeProps] = nativePicker.mock.lastCall;
  const selectInstant = instant =>
    nativeProps.onValueChange({}, new Date(instant));
  return { ...callbacks, view, nativeProps, selectInstant };
}

beforeEach(() => {
  jest.clearAllMocks();
  getTimeZone.mockReturnValue('Pacific/Auckland');
});

test("a date and its bounds are shown as noon in the phone's zone", () => {
  const { nativeProps } = renderPicker({
    ...DATE_PROPS,
    minimumDate: '2027-01-05',
    maximumDate: '2027-01-20',
  });
  expect(nativeProps).toMatchObject({
    timeZoneName: 'Pacific/Auckland',
    value: new Date('2027-01-09T23:00:00Z'),
    minimumDate: new Date('2027-01-04T23:00:00Z'),
    maximumDate: new Date('2027-01-19T23:00:00Z'),
  });
});

test("a selected date is reported in the phone's zone", () => {
  const { onChange, selectInstant } = renderPicker(DATE_PROPS);
  selectInstant('2027-01-11T23:00:00Z');
  expect(onChange).toHaveBeenCalledWith('2027-01-12');
});

test('a zone that Intl does not know falls back to UTC', () => {
  getTimeZone.mockReturnValue('Unknown/Zone');
  expect(renderPicker(DATE_PROPS).nativeProps).toMatchObject({
    timeZoneName: 'UTC',
    value: new Date('2027-01-10T12:00:00Z'),
  });
});

test("a clock time is shown in UTC, whatever the phone's zone", () => {
  const { nativeProps } = renderPicker(TIME_PROPS);
  expect(nativeProps.timeZoneName).toBe('UTC');
  expect(nativeProps.value.toISOString()).toContain('T08:00:00');
});

test('a selected clock time is reported as HH:mm', () => {
  const { onChange, selectInstant } = renderPicker(TIME_PROPS);
  selectInstant('2000-01-01T02:30:00Z');
  expect(onChange).toHaveBeenCalledWith('02:30');
});

if (Platform.OS === 'ios') {
  test.each([
    ['inline', DATE_PROPS],
    ['spinner', TIME_PROPS],
  ])('the %s picker is labelled', (display, props) => {
    expect(renderPicker(props).nativeProps).toMatchObject({
      display,
      accessibilityLabel: 'Start',
    });
  });
}

if (Platform.OS === 'android') {
  test('the dialog follows uses24HourClock', () => {
    const { nativeProps } = renderPicker({
      ...TIME_PROPS,
      uses24HourClock: true,
    });
    expect(nativeProps.is24Hour).toBe(true);
  });

  test('a new callback is used without reopening the dialog', () => {
    const { view, selectInstant } = renderPicker(TIME_PROPS);
    const onChange = jest.fn();
    view.rerender(
      <DateTimePicker
        {...TIME_PROPS}
        onChange={onChange}
        onDismiss={jest.fn()}
      />,
    );
    selectInstant('2000-01-01T09:15:00Z');
    expect(onChange).toHaveBeenCalledWith('09:15');
    expect(DateTimePickerAndroid.open).toHaveBeenCalledTimes(1);
  });

  test.each(['onDismiss', 'onError'])(
    "the dialog's %s calls onDismiss",
    callbackName => {
      const { nativeProps, onDismiss } = renderPicker(DATE_PROPS);
      nativeProps[callbackName]();
      expect(onDismiss).toHaveBeenCalledTimes(1);
    },
  );

  test('unmounting closes the dialog without calling onDismiss', () => {
    const { view, nativeProps, onDismiss } = renderPicker(DATE_PROPS);
    view.unmount();
    nativeProps.onDismiss();
    expect(DateTimePickerAndroid.dismiss).toHaveBeenCalledWith('date');
    expect(onDismiss).not.toHaveBeenCalled();
  });
}
