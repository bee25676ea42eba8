import { StyleSheet } from 'react-native';
import { ActivityIndicator } from 'react-native-paper';
import { TOUCH_TARGET_SIZE } from '../../config/theme';
import { useAction } from '../../hooks/useAction';
import { useDialogs } from '../../hooks/useDialogs';
import { IconButton } from '../common/IconButton';

/** Offers `options` for the row `title`. Each option's `value` is the async function that it runs. */
export function RowMenuButton({ title, options }) {
  const { chooseOption } = useDialogs();
  const [runAction, isRunning] = useAction();

  async function openMenu() {
    const action = await chooseOption({ title, options });
    if (action) {
      await runAction(action);
    }
  }

  return isRunning ? (
    <ActivityIndicator
      size={20}
      aria-label="Working"
      style={styles.indicator}
    />
  ) : (
    <IconButton
      icon="dots-vertical"
      label={`Options for ${title}`}
      onPress={openMenu}
    />
  );
}

const styles = StyleSheet.create({
  indicator: { width: TOUCH_TARGET_SIZE, height: TOUCH_TARGET_SIZE },
});
