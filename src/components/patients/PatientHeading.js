import { StyleSheet, View } from 'react-native';
import { SPACING } from '../../config/theme';
import { useFontScale } from '../../hooks/useFontScale';
import { usePatient } from '../../hooks/usePatient';
import { AppText } from '../common/AppText';
import { Avatar } from '../common/Avatar';

/** The patient's avatar and name above `details`. `children` end the row. */
export function PatientHeading({ details, children }) {
  const { name } = usePatient();
  const { isLargeText } = useFontScale();
  return (
    <View style={styles.row}>
      {!isLargeText && <Avatar name={name} tone="accent" size={56} />}
      <View style={styles.text}>
        <AppText variant="sectionTitle">{name}</AppText>
        <AppText variant="secondary">{details}</AppText>
      </View>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: SPACING.md },
  text: { flex: 1 },
});
