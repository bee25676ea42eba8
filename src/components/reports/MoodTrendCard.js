import { MOOD_LABELS } from '../../config/labels';
import { useFontScale } from '../../hooks/useFontScale';
import { MoodFace } from '../track/MoodFace';
import { TrendCard } from './TrendCard';

const SCORE_DOMAIN = [1, 5];

function getMoodLabel(score) {
  return MOOD_LABELS[Math.round(score)];
}

/** The trend of the mood. A point without a time is the mean of its day. */
export function MoodTrendCard({ points, period }) {
  const { isLargeText } = useFontScale();
  const { value, time } = points.at(-1);
  return (
    <TrendCard
      title="Mood"
      figure={getMoodLabel(value)}
      unitLabel={time ? null : 'daily average'}
      badge={!isLargeText && <MoodFace score={Math.round(value)} />}
      points={points}
      period={period}
      formatReading={point => getMoodLabel(point.value)}
      formatYLabel={getMoodLabel}
      yDomain={SCORE_DOMAIN}
    />
  );
}
