import { useContext, useState } from 'react';
import { useController, useFormContext } from 'react-hook-form';
import { StyleSheet, TextInput, View } from 'react-native';
import { FONTS, SPACING, TOUCH_TARGET_SIZE } from '../../config/theme';
import { SubmitFormContext } from '../../context/contexts';
import { useAppTheme } from '../../hooks/useAppTheme';
import { Icon } from '../common/Icon';
import { Field } from './Field';
import { FieldBox } from './FieldBox';

/**
 * The text input of the form value `name`. The return key moves to `nextName`, or submits the
 * form if `isSubmitField`. `icon`, `leading` and `trailing` sit inside the box, `footer` below it.
 * Other props go to the `TextInput`.
 */
export function TextField({
  name,
  label,
  hint,
  icon,
  leading,
  trailing,
  footer,
  nextName,
  isSubmitField = false,
  multiline = false,
  style,
  onFocus,
  onBlur,
  ...props
}) {
  const { colors, dark } = useAppTheme();
  const { setFocus } = useFormContext();
  const submitForm = useContext(SubmitFormContext);
  const { field, fieldState } = useController({ name });
  const [isFocused, setIsFocused] = useState(false);
  const error = fieldState.error?.message;
  const returnKeyProps = nextName
    ? {
        returnKeyType: 'next',
        submitBehavior: 'submit',
        onSubmitEditing: () => setFocus(nextName),
      }
    : {
        returnKeyType: multiline ? 'default' : 'done',
        onSubmitEditing: isSubmitField ? submitForm : undefined,
      };

  return (
    <Field
      label={label}
      hint={hint}
      error={error}
      isFocused={isFocused}
      footer={footer}
    >
      <FieldBox isFocused={isFocused} isInvalid={Boolean(error)}>
        {icon && (
          <View style={styles.icon}>
            <Icon name={icon} />
          </View>
        )}
        {leading}
        <TextInput
          ref={field.ref}
          value={field.value}
          onChangeText={field.onChange}
          onFocus={() => {
            setIsFocused(true);
            onFocus?.();
          }}
          onBlur={() => {
            setIsFocused(false);
            field.onBlur();
            onBlur?.();
          }}
          aria-label={label}
          accessibilityHint={error ?? hint}
          multiline={multiline}
          placeholderTextColor={colors.onSurfaceVariant}
          cursorColor={colors.primary}
          keyboardAppearance={dark ? 'dark' : 'light'}
          style={[
            styles.input,
            multiline && styles.multiline,
            { color: colors.onSurface },
            style,
          ]}
          {...returnKeyProps}
          {...props}
        />
        {trailing}
      </FieldBox>
    </Field>
  );
}

const styles = StyleSheet.create({
  icon: { paddingLeft: SPACING.md, marginRight: -SPACING.xs },
  input: {
    flex: 1,
    minWidth: 0,
    minHeight: TOUCH_TARGET_SIZE,
    paddingHorizontal: SPACING.md,
    paddingVertical: SPACING.sm,
    fontFamily: FONTS.regular,
    fontSize: 17,
  },
  multiline: {
    minHeight: 84,
    maxHeight: 168,
    paddingTop: SPACING.md,
    textAlignVertical: 'top',
  },
});
