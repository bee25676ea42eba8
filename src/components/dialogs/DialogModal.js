import { Platform, StyleSheet, View } from 'react-native';
import Modal from 'react-native-modal';
import { SCRIM_OPACITY } from '../../config/theme';
import { useAppTheme } from '../../hooks/useAppTheme';
import { useReducedMotion } from '../../hooks/useReducedMotion';
import { SheetFrame } from '../layout/SheetFrame';

const ANIMATION_MILLISECONDS = 180;

/** The only use of react-native-modal: a bottom sheet above everything else. */
export function DialogModal({ label, isVisible, onClose, onHidden, children }) {
  const { colors } = useAppTheme();
  // The library reads 0 as "use the default duration".
  const duration = useReducedMotion() ? 1 : ANIMATION_MILLISECONDS;
  // On iOS, `onModalHide` precedes the dismissal of the view controller, during which nothing
  // else can be presented. Android has no `onDismiss`.
  const hiddenProps =
    Platform.OS === 'ios' ? { onDismiss: onHidden } : { onModalHide: onHidden };
  return (
    <Modal
      aria-label={label}
      isVisible={isVisible}
      onBackButtonPress={onClose}
      {...hiddenProps}
      // The default backdrop is an unlabeled button to screen readers.
      customBackdrop={
        <View style={[styles.backdrop, { backgroundColor: colors.scrim }]} />
      }
      backdropOpacity={SCRIM_OPACITY}
      animationInTiming={duration}
      animationOutTiming={duration}
      backdropTransitionInTiming={duration}
      // These two props prevent the backdrop from flickering on close.
      backdropTransitionOutTiming={1}
      hideModalContentWhileAnimating
      statusBarTranslucent
      navigationBarTranslucent
      style={styles.modal}
    >
      <SheetFrame onClose={onClose}>{children}</SheetFrame>
    </Modal>
  );
}

const styles = StyleSheet.create({
  modal: { margin: 0 },
  backdrop: { flex: 1 },
});
