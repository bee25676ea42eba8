import { StyleSheet, View } from 'react-native';
import { RADII, SPACING, TOUCH_TARGET_SIZE } from '../../config/theme';
import { joinDetails } from '../../domain/format/text';
import { formatAge, getFirstName } from '../../domain/team/people';
import { useAppTheme } from '../../hooks/useAppTheme';
import { useFontScale } from '../../hooks/useFontScale';
import { usePatient } from '../../hooks/usePatient';
import { useToday } from '../../hooks/useToday';
import { AppText } from '../common/AppText';
import { Avatar } from '../common/Avatar';
import { Icon } from '../common/Icon';
import { Touchable } from '../common/Touchable';
import { usePatientSwitcher } from '../layout/usePatientSwitcher';
import { AllergyChip } from '../patients/AllergyChip';
import { SyncIndicator } from '../sync/SyncIndicator';
import { LowAncChip } from '../track/LowAncChip';

/** Home's green header: the child, the sync state, every allergy and a low ANC. */
export function HomeHeader() {
  const { colors } = useAppTheme();
  const { name, dateOfBirth, diagnosis, allergies } = usePatient();
  const { isLargeText } = useFontScale();
  const switchPatient = usePatientSwitcher();
  const details = joinDetails([formatAge(dateOfBirth, useToday()), diagnosis]);

  return (
    <View style={[styles.header, { backgroundColor: colors.header }]}>
      <View style={styles.patient}>
        <Avatar name={name} tone="accent" size={52} />
        <View style={styles.text}>
          <View style={styles.nameRow}>
            <Touchable
              aria-label={`${name}. Switch child`}
              onPress={switchPatient}
              style={styles.switcher}
              contentStyle={styles.switcherContent}
            >
              <AppText
                variant="screenTitle"
                color="onHeader"
                numberOfLines={1}
                style={styles.name}
              >
                {getFirstName(name)}
              </AppText>
              <Icon name="chevron-down" color="onHeader" />
            </Touchable>
            <SyncIndicator />
          </View>
          <AppText
            variant="secondary"
            color="onHeaderVariant"
            style={!isLargeText && styles.details}
          >
            {details}
          </AppText>
        </View>
      </View>
      <View style={styles.chips}>
        {allergies.map(allergy => (
          <AllergyChip key={allergy} allergy={allergy} />
        ))}
        <LowAncChip />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  header: {
    gap: SPACING.xs,
    paddingHorizontal: SPACING.lg,
    paddingBottom: SPACING.lg,
    borderBottomLeftRadius: RADII.sheet,
    borderBottomRightRadius: RADII.sheet,
  },
  patient: { flexDirection: 'row', alignItems: 'center', gap: SPACING.md },
  text: { flex: 1 },
  nameRow: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
  },
  switcher: {
    maxWidth: '100%',
    minWidth: TOUCH_TARGET_SIZE,
    minHeight: TOUCH_TARGET_SIZE,
    borderRadius: RADII.control,
  },
  switcherContent: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.xs,
  },
  name: { flexShrink: 1 },
  // Moves up into the unused part of the name's touch target.
  details: {
    marginTop: -SPACING.sm,
    paddingBottom: SPACING.sm,
    pointerEvents: 'none',
  },
  chips: { flexDirection: 'row', flexWrap: 'wrap', gap: SPACING.sm },
});
