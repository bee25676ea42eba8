import { StyleSheet, View } from 'react-native';
import { RADII } from '../../config/theme';
import { useAppTheme } from '../../hooks/useAppTheme';

/** The outlined box of a text or picker field. */
export function FieldBox({ isFocused, isInvalid, children }) {
  const { colors } = useAppTheme();
  const highlightColor = isInvalid ? colors.error : colors.primary;
  const isHighlighted = isFocused || isInvalid;
  return (
    <View
      style={[
        styles.box,
        isHighlighted && styles.highlighted,
        {
          backgroundColor: colors.surface,
          borderColor: isHighlighted ? highlightColor : colors.outline,
        },
      ]}
    >
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  box: {
    flexDirection: 'row',
    alignItems: 'center',
    minHeight: 52,
    padding: 1,
    borderWidth: 1,
    borderRadius: RADII.control,
    overflow: 'hidden',
  },
  highlighted: { padding: 0, borderWidth: 2 },
});
