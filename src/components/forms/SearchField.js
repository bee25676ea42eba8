import { StyleSheet, TextInput, View } from 'react-native';
import { SPACING, TOUCH_TARGET_SIZE, TYPOGRAPHY } from '../../config/theme';
import { useAppTheme } from '../../hooks/useAppTheme';
import { Icon } from '../common/Icon';
import { FieldBox } from './FieldBox';

/** A filter for a list, outside any form. `label` is also its placeholder. */
export function SearchField({ label, value, onChangeText }) {
  const { colors, dark } = useAppTheme();
  return (
    <FieldBox>
      <View style={styles.icon}>
        <Icon name="magnify" />
      </View>
      <TextInput
        aria-label={label}
        placeholder={label}
        value={value}
        onChangeText={onChangeText}
        autoCorrect={false}
        returnKeyType="search"
        placeholderTextColor={colors.onSurfaceVariant}
        cursorColor={colors.primary}
        keyboardAppearance={dark ? 'dark' : 'light'}
        style={[styles.input, { color: colors.onSurface }]}
      />
    </FieldBox>
  );
}

const styles = StyleSheet.create({
  icon: { paddingLeft: SPACING.md },
  input: {
    flex: 1,
    minWidth: 0,
    minHeight: TOUCH_TARGET_SIZE,
    paddingHorizontal: SPACING.sm,
    fontFamily: TYPOGRAPHY.body.fontFamily,
    fontSize: TYPOGRAPHY.body.fontSize,
  },
});
