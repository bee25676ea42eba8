import { StyleSheet } from 'react-native';
import { SPACING } from '../../config/theme';
import { AppText } from '../common/AppText';
import { Icon } from '../common/Icon';
import { IconButton } from '../common/IconButton';
import { Touchable } from '../common/Touchable';
import { FieldBox } from './FieldBox';

/** A field box that shows `text` or else `placeholder`, and opens a picker. `onClear` adds a button. */
export function PickerButton({
  label,
  text,
  placeholder,
  icon,
  isInvalid,
  onPress,
  onClear,
}) {
  const canClear = Boolean(onClear && text);
  return (
    <FieldBox isInvalid={isInvalid}>
      <Touchable
        onPress={() => onPress()}
        aria-label={`${label}: ${text || placeholder}`}
        style={styles.button}
        contentStyle={[styles.content, canClear && styles.contentBeforeClear]}
      >
        <AppText
          color={text ? 'onSurface' : 'onSurfaceVariant'}
          style={styles.text}
        >
          {text || placeholder}
        </AppText>
        {icon && !canClear && <Icon name={icon} size={20} />}
      </Touchable>
      {canClear && (
        <IconButton icon="close" label={`Clear ${label}`} onPress={onClear} />
      )}
    </FieldBox>
  );
}

const styles = StyleSheet.create({
  button: { flex: 1, alignSelf: 'stretch' },
  content: {
    flexDirection: 'row',
    alignItems: 'center',
    paddingLeft: SPACING.md,
    paddingRight: SPACING.sm,
    paddingVertical: SPACING.xs,
  },
  contentBeforeClear: { paddingRight: 0 },
  text: { flex: 1 },
});
