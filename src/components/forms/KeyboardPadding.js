import { KeyboardAvoidingView, StyleSheet } from 'react-native';

/** Fills the screen above the keyboard. Edge-to-edge Android needs the padding as iOS does. */
export function KeyboardPadding({ children }) {
  return (
    <KeyboardAvoidingView behavior="padding" style={styles.fill}>
      {children}
    </KeyboardAvoidingView>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
});
