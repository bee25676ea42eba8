import { useNavigation } from '@react-navigation/native';
import { StyleSheet } from 'react-native';
import { RADII, TOUCH_TARGET_SIZE } from '../../config/theme';
import { describeHandover } from '../../domain/team/handovers';
import { useCaregiverName } from '../../hooks/useCaregiverName';
import { useFormatters } from '../../hooks/useFormatters';
import { StatusChip } from '../common/StatusChip';
import { Touchable } from '../common/Touchable';
import { useCurrentHandover, useOpenStay } from './useCare';

// Keeps the row of chips at a chip's height while the touch target stays full size.
const TARGET_OVERHANG = 11;

function ChipButton({ label, icon, routeName, action }) {
  const navigation = useNavigation();
  return (
    <Touchable
      aria-label={`${label}. ${action}`}
      onPress={() => navigation.navigate(routeName)}
      style={styles.button}
    >
      <StatusChip label={label} icon={icon} tone="header" />
    </Touchable>
  );
}

/** The header's chips for an open hospital stay and a handover in effect. */
export function CareChips() {
  const stay = useOpenStay();
  const handover = useCurrentHandover();
  const context = { ...useFormatters(), getCaregiverName: useCaregiverName() };
  return (
    <>
      {stay && (
        <ChipButton
          label="In hospital"
          icon="hospital-building"
          routeName="GoingHome"
          action="Open the stay"
        />
      )}
      {handover && (
        <ChipButton
          label={describeHandover(handover, context)}
          icon="account-heart"
          routeName="Handover"
          action="Open the handover"
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  button: {
    maxWidth: '100%',
    minHeight: TOUCH_TARGET_SIZE,
    marginVertical: -TARGET_OVERHANG,
    borderRadius: RADII.control,
  },
});
