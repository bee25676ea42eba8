import { View } from 'react-native';
import Svg, { Circle, Path } from 'react-native-svg';
import { LOGO_COLORS } from '../../config/colors';

/** The Goldcrest bird of `assets/logo.svg`. */
export function Logo({ size }) {
  const { wing, back, breast, crest, beak, eye, eyeHighlight, cheek } =
    LOGO_COLORS;
  return (
    <View aria-hidden>
      <Svg width={size} height={size} viewBox="0 0 120 120">
        <Path d="M30 70 6 56c-2-1-4 1-3 3l10 22c6 5 14 6 21 4z" fill={wing} />
        <Path
          d="M51 102v11m16-11v11"
          stroke={beak}
          strokeWidth={3.5}
          strokeLinecap="round"
        />
        <Path
          d="M62 20c-4-7-3-13 0-17 5 2 9 6 11 11 1-4 3-7 6-9 4 5 5 12 3 19z"
          fill={crest}
        />
        <Path d="M100 46l15 5-14 6z" fill={beak} />
        <Path
          d="M70 18c19 0 33 15 33 36 0 30-17 50-44 50-21 0-37-13-37-31 0-12 8-18 14-27 7-13 14-28 34-28z"
          fill={breast}
        />
        <Path
          d="M70 18c10 0 18 4 24 10-14-1-25 4-29 17-2 7 2 13 1 22-2 15-17 24-38 23-4-5-6-11-6-17 0-12 8-18 14-27 7-13 14-28 34-28z"
          fill={back}
        />
        <Path d="M55 58c6 9 0 23-22 24 2-12 10-22 22-24z" fill={wing} />
        <Path d="M55 22c12-7 28-5 39 6-12-3-26-4-39-6z" fill={crest} />
        <Circle cx={85} cy={46} r={4.6} fill={eye} />
        <Circle cx={86.5} cy={44.5} r={1.4} fill={eyeHighlight} />
        <Circle cx={84} cy={61} r={6} fill={cheek} />
      </Svg>
    </View>
  );
}
