import { StyleSheet, View } from 'react-native';
import { SPACING, TONES } from '../../config/theme';
import { useAppTheme } from '../../hooks/useAppTheme';
import { AppText } from '../common/AppText';

/** The tinted band above the rows of one time. `children` follow the `title`; `action` ends the band. */
export function DoseGroupHeader({
  title,
  tone,
  action,
  isCompact = false,
  children,
}) {
  const { colors } = useAppTheme();
  const { background, foreground } = TONES[tone];
  return (
    <View style={[styles.band, { backgroundColor: colors[background] }]}>
      <View style={[styles.text, isCompact && styles.compact]}>
        <AppText
          variant={isCompact ? 'label' : 'rowTitle'}
          role="heading"
          color={foreground}
        >
          {title}
        </AppText>
        {children}
      </View>
      {action}
    </View>
  );
}

const styles = StyleSheet.create({
  band: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
  },
  text: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    columnGap: SPACING.sm,
    maxWidth: '100%',
    paddingLeft: SPACING.lg,
    paddingVertical: SPACING.md,
  },
  compact: { paddingVertical: 6 },
});
