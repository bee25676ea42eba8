import { StyleSheet, View } from 'react-native';
import { RADII, SPACING } from '../../config/theme';
import { useAppTheme } from '../../hooks/useAppTheme';
import { usePatient } from '../../hooks/usePatient';
import { CareChips } from '../care/CareChips';
import { AllergyChip } from '../patients/AllergyChip';
import { LowAncChip } from '../track/LowAncChip';
import { PatientBar } from './PatientBar';

/** Home's green header: the `PatientBar` and the chips. `isBarHidden` while a compact bar covers it. */
export function HomeHeader({ isBarHidden }) {
  const { colors } = useAppTheme();
  const { allergies } = usePatient();
  return (
    <View style={[styles.header, { backgroundColor: colors.header }]}>
      <PatientBar aria-hidden={isBarHidden} />
      <View style={styles.chips}>
        {allergies.map(allergy => (
          <AllergyChip key={allergy} allergy={allergy} />
        ))}
        <LowAncChip />
        <CareChips />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  header: {
    paddingBottom: SPACING.md,
    borderBottomLeftRadius: RADII.sheet,
    borderBottomRightRadius: RADII.sheet,
  },
  chips: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    gap: SPACING.sm,
    // The sync state's touch target extends under the chips.
    pointerEvents: 'box-none',
    paddingTop: 2,
    paddingHorizontal: SPACING.lg,
  },
});
