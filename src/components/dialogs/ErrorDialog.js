import { AppButton } from '../common/AppButton';
import { SheetContent } from '../layout/SheetContent';

/** Says that an action failed, and why. */
export function ErrorDialog({ message, onAnswer }) {
  return (
    <SheetContent
      icon="alert-circle-outline"
      tone="error"
      title="That didn’t work"
      message={message}
    >
      <AppButton label="OK" onPress={() => onAnswer(null)} />
    </SheetContent>
  );
}
