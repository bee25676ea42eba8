import { StyleSheet, View } from 'react-native';
import { Logo } from '../../components/common/Logo';
import { useAppTheme } from '../../hooks/useAppTheme';
import { useLightStatusBar } from '../../hooks/useLightStatusBar';

/** Continues the native launch screen while storage loads. */
export function LaunchScreen() {
  const { colors } = useAppTheme();
  useLightStatusBar(true);
  return (
    <View
      accessible
      role="progressbar"
      aria-label="Opening Goldcrest"
      style={[styles.screen, { backgroundColor: colors.header }]}
    >
      <Logo size={144} />
    </View>
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1, alignItems: 'center', justifyContent: 'center' },
});
