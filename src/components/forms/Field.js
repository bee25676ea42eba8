import { useContext, useEffect, useRef } from 'react';
import { StyleSheet, View } from 'react-native';
import { SPACING } from '../../config/theme';
import { FieldScrollContext } from '../../context/contexts';
import { useAnnouncement } from '../../hooks/useAnnouncement';
import { AppText } from '../common/AppText';
import { Icon } from '../common/Icon';

/** A control with its label above, and its `error` or else its `hint` below. `footer` follows those. */
export function Field({
  label,
  hint,
  error,
  isFocused = false,
  footer,
  children,
}) {
  const fieldRef = useRef(null);
  const fieldScroll = useContext(FieldScrollContext);
  useAnnouncement(error);

  useEffect(() => {
    if (error) {
      fieldScroll.invalidFieldRefs.add(fieldRef);
      return () => {
        fieldScroll.invalidFieldRefs.delete(fieldRef);
      };
    }
  }, [error, fieldScroll]);

  useEffect(() => {
    if (isFocused) {
      fieldScroll.setFocusedField(fieldRef);
      return () => fieldScroll.setFocusedField(null);
    }
  }, [isFocused, fieldScroll]);

  return (
    <View ref={fieldRef} collapsable={false} style={styles.field}>
      {label ? <AppText variant="label">{label}</AppText> : null}
      {children}
      {error ? (
        <View style={styles.error}>
          <Icon name="alert-circle" size={18} color="error" />
          <AppText variant="secondary" color="error" style={styles.errorText}>
            {error}
          </AppText>
        </View>
      ) : null}
      {hint && !error ? <AppText variant="secondary">{hint}</AppText> : null}
      {footer}
    </View>
  );
}

const styles = StyleSheet.create({
  field: { gap: 6 },
  error: { flexDirection: 'row', gap: SPACING.xs },
  errorText: { flex: 1 },
});
