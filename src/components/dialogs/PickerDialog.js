import { useState } from 'react';
import { useAdapters } from '../../hooks/useAdapters';
import { AppButton } from '../common/AppButton';
import { SheetContent } from '../layout/SheetContent';

function Picker({ title, ...props }) {
  const { DateTimePicker, clock } = useAdapters();
  return (
    <DateTimePicker
      label={title}
      uses24HourClock={clock.uses24HourClock()}
      {...props}
    />
  );
}

/** Android's date or time picker, which is a system dialog with its own buttons. */
export function SystemPickerDialog({ onAnswer, ...props }) {
  return (
    <Picker {...props} onChange={onAnswer} onDismiss={() => onAnswer(null)} />
  );
}

/** An inline date or time picker with a Done button. */
export function PickerDialog({ onAnswer, ...props }) {
  const [value, setValue] = useState(props.value);
  return (
    <SheetContent title={props.title}>
      <Picker
        {...props}
        value={value}
        onChange={setValue}
        onDismiss={() => onAnswer(null)}
      />
      <AppButton label="Done" onPress={() => onAnswer(value)} />
    </SheetContent>
  );
}
