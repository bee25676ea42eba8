import NativeDateTimePicker, {
  DateTimePickerAndroid,
} from '@react-native-community/datetimepicker';
import { useEffect, useEffectEvent } from 'react';
import { Platform, StyleSheet, useWindowDimensions } from 'react-native';
import { getTimeZone } from 'react-native-localize';
import { useTheme } from 'react-native-paper';
import {
  isSupportedTimeZone,
  toInstant,
  toLocalDate,
  toLocalTime,
} from '../domain/time/timeZones';

const REFERENCE_DATE = '2000-01-01';
// The iOS calendar needs 320 points, plus the margins of the sheet around it.
const MINIMUM_CALENDAR_WINDOW_WIDTH = 360;

// A clock time is picked in UTC, where no time is skipped or repeated.
function toNativeTimeProps({ value, onChange }) {
  return {
    mode: 'time',
    timeZoneName: 'UTC',
    value: new Date(toInstant(REFERENCE_DATE, value, 'UTC')),
    onValueChange: (event, date) =>
      onChange(toLocalTime(date.toISOString(), 'UTC')),
  };
}

// A date is picked in the phone's zone, in which the calendar marks today and applies its bounds.
function toNativeDateProps({ value, minimumDate, maximumDate, onChange }) {
  const timeZone = isSupportedTimeZone(getTimeZone()) ? getTimeZone() : 'UTC';
  const toNoon = date =>
    date ? new Date(toInstant(date, '12:00', timeZone)) : undefined;
  return {
    mode: 'date',
    timeZoneName: timeZone,
    value: toNoon(value),
    minimumDate: toNoon(minimumDate),
    maximumDate: toNoon(maximumDate),
    onValueChange: (event, date) =>
      onChange(toLocalDate(date.toISOString(), timeZone)),
  };
}

// The library's component would reopen the dialog, resetting the selection, whenever a callback changes.
function AndroidDialog({ nativeProps, uses24HourClock, onDismiss }) {
  const { mode } = nativeProps;
  const handleValueChange = useEffectEvent(nativeProps.onValueChange);
  const handleDismiss = useEffectEvent(onDismiss);
  const openDialog = useEffectEvent(callbacks =>
    DateTimePickerAndroid.open({
      ...nativeProps,
      is24Hour: uses24HourClock,
      ...callbacks,
    }),
  );

  useEffect(() => {
    let isMounted = true;
    const reportDismissal = () => isMounted && handleDismiss();
    openDialog({
      onValueChange: (...args) => isMounted && handleValueChange(...args),
      onDismiss: reportDismissal,
      onError: reportDismissal,
    });
    return () => {
      isMounted = false;
      DateTimePickerAndroid.dismiss(mode);
    };
  }, [mode]);

  return null;
}

// It follows the phone's 12 or 24 hour setting by itself.
function IosInlinePicker({ nativeProps, label }) {
  const { colors, dark } = useTheme();
  const { width } = useWindowDimensions();
  const showsCalendar =
    nativeProps.mode === 'date' && width >= MINIMUM_CALENDAR_WINDOW_WIDTH;
  return (
    <NativeDateTimePicker
      {...nativeProps}
      accentColor={colors.primary}
      accessibilityLabel={label}
      display={showsCalendar ? 'inline' : 'spinner'}
      style={styles.picker}
      themeVariant={dark ? 'dark' : 'light'}
    />
  );
}

/**
 * Picks a date (`YYYY-MM-DD`) or a clock time (`HH:mm`). Android shows its dialog and calls
 * `onChange` or `onDismiss` once. iOS renders inline and calls `onChange` on each change.
 */
export function DateTimePicker(props) {
  const { mode, label, uses24HourClock, onDismiss } = props;
  const nativeProps =
    mode === 'time' ? toNativeTimeProps(props) : toNativeDateProps(props);
  return Platform.OS === 'android' ? (
    <AndroidDialog
      nativeProps={nativeProps}
      uses24HourClock={uses24HourClock}
      onDismiss={onDismiss}
    />
  ) : (
    <IosInlinePicker nativeProps={nativeProps} label={label} />
  );
}

const styles = StyleSheet.create({
  picker: { alignSelf: 'center' },
});
