import { StyleSheet, View } from 'react-native';
import { SPACING } from '../../config/theme';
import { AppButton } from '../common/AppButton';
import { SheetContent } from '../common/SheetContent';

/** A question with one confirming and one cancelling button. */
export function ConfirmDialog({
  title,
  message,
  icon,
  content,
  confirmLabel,
  cancelLabel = 'Cancel',
  isDestructive = false,
  onAnswer,
}) {
  return (
    <SheetContent
      icon={icon}
      tone={isDestructive ? 'error' : 'warning'}
      title={title}
      message={message}
    >
      {content}
      <View style={styles.buttons}>
        <AppButton
          label={confirmLabel}
          variant={isDestructive ? 'destructive' : 'filled'}
          onPress={() => onAnswer(true)}
        />
        <AppButton
          label={cancelLabel}
          variant="outlined"
          onPress={() => onAnswer(false)}
        />
      </View>
    </SheetContent>
  );
}

const styles = StyleSheet.create({
  buttons: { gap: SPACING.sm, marginTop: SPACING.sm },
});
