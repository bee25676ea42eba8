import { StyleSheet, View } from 'react-native';
import { SPACING } from '../../config/theme';
import { usePressGuard } from '../../hooks/usePressGuard';
import { AppButton } from '../common/AppButton';
import { SheetContent } from '../layout/SheetContent';

/**
 * A question with one confirming and one cancelling button. `isCautionary` makes cancelling the
 * main action, and keeps the second tap of a double tap from confirming.
 */
export function ConfirmDialog({
  title,
  message,
  icon,
  content,
  confirmLabel,
  cancelLabel = 'Cancel',
  isDestructive = false,
  isCautionary = false,
  onAnswer,
}) {
  const isGuarded = usePressGuard(null, { isInitiallyGuarded: isCautionary });
  const confirmVariant = isDestructive ? 'destructive' : 'filled';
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
          variant={isCautionary ? 'outlined' : confirmVariant}
          isDisabled={isGuarded}
          onPress={() => onAnswer(true)}
        />
        <AppButton
          label={cancelLabel}
          variant={isCautionary ? 'filled' : 'outlined'}
          onPress={() => onAnswer(false)}
        />
      </View>
    </SheetContent>
  );
}

const styles = StyleSheet.create({
  buttons: { gap: SPACING.sm, marginTop: SPACING.sm },
});
