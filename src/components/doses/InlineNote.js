import { StyleSheet, View } from 'react-native';
import { SPACING } from '../../config/theme';
import { AppText } from '../common/AppText';
import { Icon } from '../common/Icon';

/** A line of secondary text after a small icon. Other props go to the text. */
export function InlineNote({ icon, color = 'onSurfaceVariant', ...props }) {
  return (
    <View style={styles.note}>
      <Icon name={icon} size={18} color={color} />
      <AppText
        variant="secondary"
        color={color}
        style={styles.text}
        {...props}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  note: { flexDirection: 'row', gap: SPACING.sm },
  text: { flex: 1 },
});
