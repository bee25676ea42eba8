import { useNavigation, useRoute } from '@react-navigation/native';
import { useEffect } from 'react';
import { useController } from 'react-hook-form';
import { formatTimeZone } from '../../domain/format/dateFormats';
import { Field } from '../forms/Field';
import { PickerButton } from '../forms/PickerButton';

/** The form value `timeZone`. The picker returns its choice as the route's `timeZone` parameter. */
export function TimeZoneField() {
  const navigation = useNavigation();
  const pickedTimeZone = useRoute().params?.timeZone;
  const {
    field: { value, onChange },
    fieldState,
  } = useController({ name: 'timeZone' });

  useEffect(() => {
    if (pickedTimeZone) {
      onChange(pickedTimeZone);
    }
  }, [pickedTimeZone, onChange]);

  return (
    <Field
      label="Time zone"
      hint="Dose times follow this zone on every caregiver’s phone."
      error={fieldState.error?.message}
    >
      <PickerButton
        label="Time zone"
        text={formatTimeZone(value)}
        icon="chevron-right"
        isInvalid={fieldState.invalid}
        onPress={() =>
          navigation.navigate('TimeZonePicker', { timeZone: value })
        }
      />
    </Field>
  );
}
