import { useController } from 'react-hook-form';
import { StyleSheet } from 'react-native';
import { SPACING } from '../../config/theme';
import { formatNumberInput, parseDecimal } from '../../domain/format/numbers';
import { AppButton } from '../common/AppButton';
import { AppText } from '../common/AppText';
import { ButtonRow } from '../common/ButtonRow';
import { TextField } from './TextField';

/**
 * A number as the text form value `name`, for a schema from `schemas/decimal.js`. `isWholeNumber`
 * and `isDotGroupingLikely` must match that schema's. An ambiguous number that fails validation
 * shows both readings as buttons, labeled by `formatCandidate`, by default without the separators
 * that caused the ambiguity. Other props go to the `TextField`.
 */
export function NumberField({
  name,
  unit,
  isWholeNumber = false,
  isDotGroupingLikely = false,
  formatCandidate = value => [value, unit].join(' ').trim(),
  footer,
  ...props
}) {
  const { field, fieldState } = useController({ name });
  const options = { isWholeNumber, isDotGroupingLikely };
  const { candidates } = parseDecimal(field.value, options);

  return (
    <TextField
      name={name}
      inputMode={isWholeNumber ? 'numeric' : 'decimal'}
      autoComplete="off"
      autoCorrect={false}
      trailing={
        unit && (
          <AppText variant="secondary" style={styles.unit}>
            {unit}
          </AppText>
        )
      }
      footer={
        <>
          {candidates && fieldState.invalid && (
            <ButtonRow>
              {candidates.map(value => (
                <AppButton
                  key={value}
                  variant="tonal"
                  label={formatCandidate(value)}
                  onPress={() =>
                    field.onChange(formatNumberInput(value, options))
                  }
                />
              ))}
            </ButtonRow>
          )}
          {footer}
        </>
      }
      {...props}
    />
  );
}

const styles = StyleSheet.create({
  unit: { paddingRight: SPACING.md },
});
