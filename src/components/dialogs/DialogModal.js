import { StyleSheet, View } from 'react-native';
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
  return (
    <Modal
      // Not a native modal: UIKit refuses one while the share sheet, the in-app browser or the
      // photo picker is presented, and then reports neither a presentation nor a dismissal.
      coverScreen={false}
      isVisible={isVisible}
      onBackButtonPress={onClose}
      onModalHide={onHidden}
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
      style={styles.modal}
    >
      <View role="dialog" aria-modal aria-label={label} style={styles.dialog}>
        <SheetFrame onClose={onClose}>{children}</SheetFrame>
      </View>
    </Modal>
  );
}

const styles = StyleSheet.create({
  modal: { margin: 0 },
  dialog: { flex: 1 },
  backdrop: { flex: 1 },
});
