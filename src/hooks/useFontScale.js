import { useWindowDimensions } from 'react-native';

const LARGE_FONT_SCALE = 1.5;

/** Returns the phone's text size as `{fontScale, isLargeText}`; `fontScale` is 1 at the default size. */
export function useFontScale() {
  const { fontScale } = useWindowDimensions();
  return { fontScale, isLargeText: fontScale >= LARGE_FONT_SCALE };
}
