import { useMemo } from 'react';
import { FONTS } from '../../config/theme';
import { useAppTheme } from '../../hooks/useAppTheme';
import { useFontScale } from '../../hooks/useFontScale';

// SVG text ignores the phone's text size, and beyond this scale the labels crowd out the plot.
const MAXIMUM_FONT_SCALE = 1.3;

/** Returns the chart-kit theme for a chart on a card, with labels of `labelSize` points. */
export function useChartTheme(labelSize) {
  const { colors } = useAppTheme();
  const { fontScale } = useFontScale();
  const axisLabelSize = labelSize * Math.min(fontScale, MAXIMUM_FONT_SCALE);
  return useMemo(
    () => ({
      background: 'transparent',
      plotBackground: 'transparent',
      grid: colors.outlineVariant,
      axis: colors.outlineVariant,
      text: colors.onSurface,
      mutedText: colors.onSurfaceVariant,
      series: [colors.primary],
      typography: { fontFamily: FONTS.regular, axisLabelSize },
    }),
    [colors, axisLabelSize],
  );
}
