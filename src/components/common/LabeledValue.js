import { StyleSheet, View } from 'react-native';
import { AppText } from './AppText';

/** A value under its label, read as one by a screen reader. Other props go to the value's text. */
export function LabeledValue({ label, text, ...props }) {
  return (
    <View accessible style={styles.container}>
      <AppText variant="secondary">{label}</AppText>
      <AppText {...props}>{text}</AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  container: { gap: 2 },
});
