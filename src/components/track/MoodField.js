import { useController } from 'react-hook-form';
import { StyleSheet, View } from 'react-native';
import { MOOD_LABELS } from '../../config/labels';
import { RADII, SPACING, TOUCH_TARGET_SIZE } from '../../config/theme';
import { useAdapters } from '../../hooks/useAdapters';
import { useAppTheme } from '../../hooks/useAppTheme';
import { MOOD_SCORES } from '../../schemas/moodEntry';
import { AppText } from '../common/AppText';
import { Touchable } from '../common/Touchable';
import { Field } from '../forms/Field';
import { MoodFace } from './MoodFace';

/** The five faces as the form value `name`. */
export function MoodField({ name }) {
  const { colors } = useAppTheme();
  const { hapticFeedback } = useAdapters();
  const { field, fieldState } = useController({ name });
  const selectedStyle = {
    backgroundColor: colors.primaryContainer,
    borderColor: colors.primary,
  };

  return (
    <Field error={fieldState.error?.message}>
      <View role="radiogroup" aria-label="Mood" style={styles.options}>
        {MOOD_SCORES.map(score => {
          const isSelected = score === field.value;
          return (
            <Touchable
              key={score}
              role="radio"
              aria-checked={isSelected}
              aria-label={MOOD_LABELS[score]}
              onPress={() => {
                hapticFeedback.notifySelection();
                field.onChange(score);
              }}
              style={[
                styles.option,
                isSelected ? selectedStyle : { borderColor: colors.surface },
              ]}
              contentStyle={styles.content}
            >
              <MoodFace score={score} size={46} />
              <AppText
                variant="label"
                color={isSelected ? 'onPrimaryContainer' : undefined}
                maxFontSizeMultiplier={1.3}
              >
                {MOOD_LABELS[score]}
              </AppText>
            </Touchable>
          );
        })}
      </View>
    </Field>
  );
}

const styles = StyleSheet.create({
  options: { flexDirection: 'row' },
  option: {
    flex: 1,
    minWidth: TOUCH_TARGET_SIZE,
    borderWidth: 2,
    borderRadius: RADII.card,
  },
  content: { alignItems: 'center', gap: 6, paddingVertical: SPACING.sm },
});
