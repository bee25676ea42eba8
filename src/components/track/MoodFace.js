import { View } from 'react-native';
import Svg, { Circle, Path } from 'react-native-svg';
import { MOOD_COLORS } from '../../config/colors';
import { useAppTheme } from '../../hooks/useAppTheme';

const MOUTH_PATHS = {
  1: 'M15 34q9-11 18 0',
  2: 'M17 32.5q7-5 14 0',
  3: 'M17 31h14',
  4: 'M17 29.5q7 6 14 0',
  5: 'M15 28q9 12 18 0',
};

/** The decorative face of a mood `score` from 1 to 5. */
export function MoodFace({ score, size = 44 }) {
  const { colors } = useAppTheme();
  return (
    <View aria-hidden>
      <Svg width={size} height={size} viewBox="0 0 48 48">
        <Circle cx={24} cy={24} r={24} fill={MOOD_COLORS[score - 1]} />
        <Circle cx={17} cy={19.5} r={2.6} fill={colors.onAccent} />
        <Circle cx={31} cy={19.5} r={2.6} fill={colors.onAccent} />
        <Path
          d={MOUTH_PATHS[score]}
          fill="none"
          stroke={colors.onAccent}
          strokeWidth={2.6}
          strokeLinecap="round"
        />
      </Svg>
    </View>
  );
}
