import { StyleSheet, View } from 'react-native';
import { ROLE_LABELS } from '../../config/labels';
import { SPACING } from '../../config/theme';
import { formatAge } from '../../domain/people';
import { joinDetails } from '../../domain/text';
import { usePatient } from '../../hooks/usePatient';
import { useToday } from '../../hooks/useToday';
import { AppText } from '../common/AppText';
import { Avatar } from '../common/Avatar';
import { Card } from '../common/Card';
import { Icon } from '../common/Icon';

/** The provided patient as one button: name, age and the user's role. */
export function PatientCard({ onPress }) {
  const { name, dateOfBirth, role } = usePatient();
  const details = joinDetails([
    formatAge(dateOfBirth, useToday()),
    ROLE_LABELS[role],
  ]);
  return (
    <Card onPress={onPress} aria-label={`${name}, ${details}`}>
      <View style={styles.row}>
        <Avatar name={name} tone="accent" size={56} />
        <View style={styles.text}>
          <AppText variant="sectionTitle">{name}</AppText>
          <AppText variant="secondary">{details}</AppText>
        </View>
        <Icon name="chevron-right" />
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: SPACING.md },
  text: { flex: 1 },
});
