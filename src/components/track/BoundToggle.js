import { StyleSheet } from 'react-native';
import { RADII, TOUCH_TARGET_SIZE } from '../../config/theme';
import { useAppTheme } from '../../hooks/useAppTheme';
import { Icon } from '../common/Icon';
import { Touchable } from '../common/Touchable';

/** Switches the count `label` between "=" and "<", which a number pad has no key for. */
export function BoundToggle({ label, isBound, onChange }) {
  const { colors } = useAppTheme();
  return (
    <Touchable
      role="checkbox"
      aria-checked={isBound}
      aria-label={`${label} is less than this number`}
      onPress={() => onChange(!isBound)}
      style={[
        styles.button,
        { backgroundColor: isBound ? colors.primary : colors.surfaceVariant },
      ]}
      contentStyle={styles.content}
    >
      <Icon
        name={isBound ? 'less-than' : 'equal'}
        size={20}
        color={isBound ? 'onPrimary' : 'onSurfaceVariant'}
      />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    width: TOUCH_TARGET_SIZE,
    height: TOUCH_TARGET_SIZE,
    borderRadius: RADII.control,
  },
  content: { alignItems: 'center', justifyContent: 'center' },
});
