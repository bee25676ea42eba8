import { TransitionPresets } from '@react-navigation/stack';
import { StyleSheet } from 'react-native';
import { SCRIM_OPACITY } from '../config/theme';

const SHEET_TIMING = { animation: 'timing', config: { duration: 220 } };

function interpolateSheetStyle({ current: { progress }, layouts }) {
  const translateY = progress.interpolate({
    inputRange: [0, 1],
    outputRange: [layouts.screen.height, 0],
  });
  const opacity = progress.interpolate({
    inputRange: [0, 1],
    outputRange: [0, SCRIM_OPACITY],
  });
  return {
    cardStyle: { transform: [{ translateY }] },
    overlayStyle: { opacity },
  };
}

const styles = StyleSheet.create({
  card: { flex: 1 },
});

export const COMMON_SCREEN_OPTIONS = {
  headerShown: false,
  cardStyle: styles.card,
};

/** Stack options for each `presentation` of a route. */
export const PRESENTATION_OPTIONS = {
  screen: {},
  form: { ...TransitionPresets.ModalSlideFromBottomIOS, gestureEnabled: false },
  sheet: {
    presentation: 'transparentModal',
    cardOverlayEnabled: true,
    cardStyleInterpolator: interpolateSheetStyle,
    transitionSpec: { open: SHEET_TIMING, close: SHEET_TIMING },
    gestureEnabled: false,
  },
};
