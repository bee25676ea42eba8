import { StyleSheet, View } from 'react-native';
import { RADII, SPACING, TONES } from '../../config/theme';
import { useAppTheme } from '../../hooks/useAppTheme';
import { AppText } from './AppText';
import { IconButton } from './IconButton';
import { Touchable } from './Touchable';

/** One value of a list field, with a remove button. `onPress` makes its label a button too. */
export function RemovableChip({ label, tone = 'primary', onRemove, onPress }) {
  const { colors } = useAppTheme();
  const { background, foreground } = TONES[tone];
  const text = (
    <AppText variant="button" color={foreground} style={styles.text}>
      {label}
    </AppText>
  );
  return (
    <View style={[styles.chip, { backgroundColor: colors[background] }]}>
      {onPress ? (
        <Touchable
          onPress={() => onPress()}
          aria-label={`Change ${label}`}
          style={styles.button}
          contentStyle={styles.buttonContent}
        >
          {text}
        </Touchable>
      ) : (
        text
      )}
      <IconButton
        icon="close"
        label={`Remove ${label}`}
        color={foreground}
        onPress={onRemove}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  chip: {
    flexDirection: 'row',
    alignItems: 'center',
    maxWidth: '100%',
    borderRadius: RADII.control,
    overflow: 'hidden',
  },
  button: { alignSelf: 'stretch', flexShrink: 1 },
  buttonContent: { justifyContent: 'center' },
  text: { flexShrink: 1, paddingLeft: SPACING.lg, paddingVertical: SPACING.xs },
});
