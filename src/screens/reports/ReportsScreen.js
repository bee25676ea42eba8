import { useNavigation } from '@react-navigation/native';
import partition from 'lodash/partition';
import { useState } from 'react';
import { AppButton } from '../../components/common/AppButton';
import { EmptyState } from '../../components/common/EmptyState';
import { ListCard } from '../../components/common/ListCard';
import { ListRow } from '../../components/common/ListRow';
import { SegmentedControl } from '../../components/common/SegmentedControl';
import { ScrollContent } from '../../components/layout/ScrollContent';
import { TabScreen } from '../../components/layout/TabScreen';
import { CountTrendCard } from '../../components/reports/CountTrendCard';
import { DoseTotalsCard } from '../../components/reports/DoseTotalsCard';
import { MoodTrendCard } from '../../components/reports/MoodTrendCard';
import { SideEffectFrequencyCard } from '../../components/reports/SideEffectFrequencyCard';
import { TemperatureTrendCard } from '../../components/reports/TemperatureTrendCard';
import { useDoseTotals } from '../../components/reports/useDoseTotals';
import { useReport } from '../../components/reports/useReport';
import { ExportPdfRow } from '../../components/summary/ExportPdfRow';
import { formatList } from '../../domain/format/text';
import { COUNT_FIELDS } from '../../domain/tracking/bloodCounts';
import { MINIMUM_TREND_POINT_COUNT } from '../../domain/tracking/reports';

const PERIOD_OPTIONS = [7, 30, 90].map(value => ({
  value,
  label: `${value} days`,
}));
const DEFAULT_DAY_COUNT = 30;
const NO_TREND_MESSAGE = 'Add at least two entries to see a trend.';

/** The Reports tab: trends, side effects and doses over 7, 30 or 90 days, and the PDF export. */
export function ReportsScreen() {
  const navigation = useNavigation();
  const [dayCount, setDayCount] = useState(DEFAULT_DAY_COUNT);
  const {
    period,
    countTrends,
    moodPoints,
    temperaturePoints,
    sideEffectCounts,
  } = useReport(dayCount);
  const doseTotals = useDoseTotals(period);

  const [shownCountTrends, missingCountTrends] = partition(
    countTrends,
    ({ points }) => points.length >= MINIMUM_TREND_POINT_COUNT,
  );
  const hasMoodTrend = moodPoints.length >= MINIMUM_TREND_POINT_COUNT;
  const hasTemperatureTrend =
    temperaturePoints.length >= MINIMUM_TREND_POINT_COUNT;
  const missingTrendLabels = [
    ...missingCountTrends.map(({ name }) => COUNT_FIELDS[name].label),
    ...(hasMoodTrend ? [] : ['Mood']),
  ];
  const isEmpty =
    shownCountTrends.length === 0 &&
    !hasMoodTrend &&
    !hasTemperatureTrend &&
    sideEffectCounts.length === 0 &&
    doseTotals.length === 0;

  return (
    <TabScreen
      title="Reports"
      controls={
        <SegmentedControl
          label="Period"
          options={PERIOD_OPTIONS}
          value={dayCount}
          onChange={setDayCount}
        />
      }
    >
      <ScrollContent>
        <ExportPdfRow dayCount={dayCount} />
        {shownCountTrends.map(trend => (
          <CountTrendCard key={trend.name} period={period} {...trend} />
        ))}
        {hasTemperatureTrend && (
          <TemperatureTrendCard points={temperaturePoints} period={period} />
        )}
        {hasMoodTrend && <MoodTrendCard points={moodPoints} period={period} />}
        {sideEffectCounts.length > 0 && (
          <SideEffectFrequencyCard counts={sideEffectCounts} />
        )}
        {doseTotals.length > 0 && <DoseTotalsCard totals={doseTotals} />}
        {isEmpty && (
          <EmptyState
            title={`No trend in the last ${dayCount} days`}
            message={NO_TREND_MESSAGE}
          >
            <AppButton
              label="Add an entry"
              icon="plus"
              onPress={() => navigation.navigate('Track')}
            />
          </EmptyState>
        )}
        {!isEmpty && missingTrendLabels.length > 0 && (
          <ListCard>
            <ListRow
              icon="chart-line"
              title={formatList(missingTrendLabels)}
              subtitle={NO_TREND_MESSAGE}
              onPress={() =>
                navigation.navigate('Track', {
                  entityType:
                    missingCountTrends.length > 0 ? 'bloodCount' : 'moodEntry',
                })
              }
            />
          </ListCard>
        )}
      </ScrollContent>
    </TabScreen>
  );
}
