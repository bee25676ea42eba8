import { StyleSheet } from 'react-native';
import { SPACING } from '../../config/theme';
import { IconButton } from '../common/IconButton';
import { usePhoneCall } from './usePhoneCall';

/** A `ListRow` action that calls the provider `name` at `phone`. */
export function CallButton({ name, phone }) {
  const callPhoneNumber = usePhoneCall();
  return (
    <IconButton
      icon="phone"
      tone="primary"
      label={`Call ${name}`}
      onPress={() => callPhoneNumber(phone)}
      style={styles.button}
    />
  );
}

const styles = StyleSheet.create({
  // Unlike a bare icon, the tinted circle must line up with the row's padding.
  button: { marginRight: SPACING.sm },
});
