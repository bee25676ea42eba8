import { StyleSheet, View } from 'react-native';
import { FONTS, RADII, TONES } from '../../config/theme';
import { getInitial } from '../../domain/team/people';
import { useAppTheme } from '../../hooks/useAppTheme';
import { AppText } from './AppText';

/** A person's initial in a circle tinted with a `TONES` key. */
export function Avatar({ name, tone = 'primary', size = 44 }) {
  const { colors } = useAppTheme();
  const { background, foreground } = TONES[tone];
  return (
    <View
      aria-hidden
      style={[
        styles.circle,
        { width: size, height: size, backgroundColor: colors[background] },
      ]}
    >
      <AppText
        color={foreground}
        allowFontScaling={false}
        style={[
          styles.initial,
          { fontSize: size * 0.42, lineHeight: size * 0.6 },
        ]}
      >
        {getInitial(name)}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  circle: {
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADII.pill,
  },
  initial: { fontFamily: FONTS.bold },
});
