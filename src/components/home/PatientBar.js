import { StyleSheet, View } from 'react-native';
import { RADII, SPACING, TOUCH_TARGET_SIZE } from '../../config/theme';
import { getFirstName } from '../../domain/team/people';
import { useFontScale } from '../../hooks/useFontScale';
import { usePatient } from '../../hooks/usePatient';
import { AppText } from '../common/AppText';
import { Avatar } from '../common/Avatar';
import { Icon } from '../common/Icon';
import { Touchable } from '../common/Touchable';
import { usePatientSwitcher } from '../layout/usePatientSwitcher';
import { SyncIndicator } from '../sync/SyncIndicator';
import { LogButton } from './LogButton';

/** The child, which switches to another, and Log. Unless `isCompact`, the sync state is below the name. */
export function PatientBar({ isCompact = false, style, ...props }) {
  const { name } = usePatient();
  const { fontScale } = useFontScale();
  const switchPatient = usePatientSwitcher();
  return (
    <View style={[styles.bar, style]} {...props}>
      <Avatar name={name} tone="accent" size={isCompact ? 32 : 48} />
      <View
        style={[
          styles.text,
          !isCompact && styles.lowerOverhang,
          !isCompact && fontScale <= 1 && styles.upperOverhang,
        ]}
      >
        <Touchable
          aria-label={`${name}. Switch child`}
          onPress={switchPatient}
          style={[styles.switcher, !isCompact && styles.upperTarget]}
          contentStyle={styles.switcherContent}
        >
          <AppText
            variant={isCompact ? 'sectionTitle' : 'screenTitle'}
            color="onHeader"
            numberOfLines={1}
            style={styles.name}
          >
            {getFirstName(name)}
          </AppText>
          <Icon name="chevron-down" color="onHeader" />
        </Touchable>
        {!isCompact && <SyncIndicator />}
      </View>
      <LogButton />
    </View>
  );
}

const styles = StyleSheet.create({
  bar: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.md,
    paddingHorizontal: SPACING.lg,
    paddingVertical: SPACING.sm,
  },
  text: { flex: 1 },
  // Two lines of text with a full touch target each: one extends upward and the other downward.
  // Larger text fills the upper target, so the scroll view would clip its overhang.
  upperOverhang: { marginTop: -17 },
  lowerOverhang: { marginBottom: -29 },
  upperTarget: { justifyContent: 'flex-end' },
  switcher: {
    alignSelf: 'flex-start',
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
});
