import { StyleSheet, View } from 'react-native';
import { MOOD_LABELS } from '../../config/labels';
import { RADII, SPACING } from '../../config/theme';
import { formatDate } from '../../domain/format/dateFormats';
import { useAppTheme } from '../../hooks/useAppTheme';
import { AppText } from '../common/AppText';
import { Card } from '../common/Card';
import { MoodFace } from '../track/MoodFace';

const FACE_SIZE = 30;

/** The face of each day's mean mood, a week per row. `days` is `[{date, score}]`. */
export function MoodDays({ days }) {
  const { colors } = useAppTheme();
  return (
    <Card style={styles.days}>
      {days.map(({ date, score }) => (
        <View
          key={date}
          accessible
          role="img"
          aria-label={`${formatDate(date, 'MMM D')}: ${MOOD_LABELS[Math.round(score)] ?? 'no mood'}`}
          style={styles.day}
        >
          {score === null ? (
            <View style={[styles.blank, { borderColor: colors.outline }]} />
          ) : (
            <MoodFace score={Math.round(score)} size={FACE_SIZE} />
          )}
          <AppText variant="caption">{formatDate(date, 'D')}</AppText>
        </View>
      ))}
    </Card>
  );
}

const styles = StyleSheet.create({
  days: { flexDirection: 'row', flexWrap: 'wrap', gap: 0, rowGap: SPACING.md },
  day: { width: '14.25%', alignItems: 'center', gap: 2 },
  blank: {
    width: FACE_SIZE,
    height: FACE_SIZE,
    borderWidth: 1,
    borderStyle: 'dashed',
    borderRadius: RADII.pill,
  },
});
