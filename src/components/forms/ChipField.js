import { useController } from 'react-hook-form';
import { StyleSheet, View } from 'react-native';
import { SPACING } from '../../config/theme';
import { ChoiceChip } from '../common/ChoiceChip';
import { Field } from './Field';

/** Chips for one choice among `options` (`{value, label, icon?}`) as the form value `name`. */
export function ChipField({ name, label, hint, options }) {
  const { field, fieldState } = useController({ name });
  return (
    <Field label={label} hint={hint} error={fieldState.error?.message}>
      <View role="radiogroup" aria-label={label} style={styles.chips}>
        {options.map(option => (
          <ChoiceChip
            key={option.value}
            label={option.label}
            icon={option.icon}
            isSelected={option.value === field.value}
            onPress={() => field.onChange(option.value)}
            style={styles.chip}
          />
        ))}
      </View>
    </Field>
  );
}

const styles = StyleSheet.create({
  chips: { flexDirection: 'row', flexWrap: 'wrap', gap: SPACING.sm },
  chip: { flexGrow: 1 },
});
