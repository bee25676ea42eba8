import { StyleSheet, View } from 'react-native';
import { RADII, SPACING, TOUCH_TARGET_SIZE } from '../../config/theme';
import { getFirstName } from '../../domain/team/people';
import { useAppTheme } from '../../hooks/useAppTheme';
import { usePatient } from '../../hooks/usePatient';
import { AppText } from '../common/AppText';
import { Avatar } from '../common/Avatar';
import { Icon } from '../common/Icon';
import { Touchable } from '../common/Touchable';
import { usePatientSwitcher } from './usePatientSwitcher';

/** The current patient's name as a button that switches to another patient. */
export function PatientSwitcher() {
  const { colors } = useAppTheme();
  const patient = usePatient();
  const openSwitcher = usePatientSwitcher();
  return (
    <Touchable
      onPress={openSwitcher}
      aria-label={`${patient.name}, switch child`}
      style={styles.button}
      contentStyle={styles.content}
    >
      <View style={[styles.pill, { backgroundColor: colors.primaryContainer }]}>
        <Avatar name={patient.name} tone="accent" size={28} />
        <AppText
          variant="label"
          color="onPrimaryContainer"
          numberOfLines={1}
          maxFontSizeMultiplier={1.3}
          style={styles.name}
        >
          {getFirstName(patient.name)}
        </AppText>
        <Icon name="chevron-down" size={18} color="onPrimaryContainer" />
      </View>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    flexShrink: 1,
    minHeight: TOUCH_TARGET_SIZE,
    borderRadius: RADII.pill,
  },
  content: { justifyContent: 'center' },
  pill: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 6,
    padding: SPACING.xs,
    paddingRight: SPACING.sm,
    borderRadius: RADII.pill,
  },
  name: { flexShrink: 1 },
});
