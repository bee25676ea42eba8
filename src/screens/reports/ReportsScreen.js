import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { AppButton } from '../../components/common/AppButton';
import { Deferred } from '../../components/common/Deferred';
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
const FIRST_SCREEN_CARD_COUNT = 2;
const NO_TREND_MESSAGE = 'Add at least two entries to see a trend.';

const hasTrend = points => points.length >= MINIMUM_TREND_POINT_COUNT;

function listChartCards(report) {
  const {
    period,
    countTrends,
    moodPoints,
    temperaturePoints,
    sideEffectCounts,
  } = report;
  return [
    ...countTrends
      .filter(({ points }) => hasTrend(points))
      .map(trend => (
        <CountTrendCard key={trend.name} period={period} {...trend} />
      )),
    hasTrend(temperaturePoints) && (
      <TemperatureTrendCard
        key="temperature"
        points={temperaturePoints}
        period={period}
      />
    ),
    hasTrend(moodPoints) && (
      <MoodTrendCard key="mood" points={moodPoints} period={period} />
    ),
    sideEffectCounts.length > 0 && (
      <SideEffectFrequencyCard key="sideEffects" counts={sideEffectCounts} />
    ),
  ].filter(Boolean);
}

function MissingTrends({ report: { countTrends, moodPoints } }) {
  const navigation = useNavigation();
  const countLabels = countTrends
    .filter(({ points }) => !hasTrend(points))
    .map(({ name }) => COUNT_FIELDS[name].label);
  const labels = [...countLabels, ...(hasTrend(moodPoints) ? [] : ['Mood'])];
  if (labels.length === 0) {
    return null;
  }
  const entityType = countLabels.length > 0 ? 'bloodCount' : 'moodEntry';
  return (
    <ListCard>
      <ListRow
        icon="chart-line"
        title={formatList(labels)}
        subtitle={NO_TREND_MESSAGE}
        onPress={() => navigation.navigate('Track', { entityType })}
      />
    </ListCard>
  );
}

function ReportFooter({ report, dayCount, hasCharts }) {
  const navigation = useNavigation();
  const doseTotals = useDoseTotals(report.period);
  if (!hasCharts && doseTotals.length === 0) {
    return (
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
    );
  }
  return (
    <>
      {doseTotals.length > 0 && <DoseTotalsCard totals={doseTotals} />}
      <MissingTrends report={report} />
    </>
  );
}

/** The Reports tab: trends, side effects and doses over 7, 30 or 90 days, and the PDF export. */
export function ReportsScreen() {
  const [dayCount, setDayCount] = useState(DEFAULT_DAY_COUNT);
  const report = useReport(dayCount);
  const cards = listChartCards(report);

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
        {cards.slice(0, FIRST_SCREEN_CARD_COUNT)}
        <Deferred>
          {cards.slice(FIRST_SCREEN_CARD_COUNT)}
          <ReportFooter
            report={report}
            dayCount={dayCount}
            hasCharts={cards.length > 0}
          />
        </Deferred>
      </ScrollContent>
    </TabScreen>
  );
}
