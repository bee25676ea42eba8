import { StyleSheet } from 'react-native';
import { useSelector } from 'react-redux';
import { AppText } from '../../components/common/AppText';
import { Banner } from '../../components/common/Banner';
import { Screen } from '../../components/layout/Screen';
import { ExportPdfRow } from '../../components/summary/ExportPdfRow';
import { KeyFactsCard } from '../../components/summary/KeyFactsCard';
import { SummarySection } from '../../components/summary/SummarySection';
import { useConnectionProblem } from '../../hooks/useConnectionProblem';
import { useFormatters } from '../../hooks/useFormatters';
import { useNow } from '../../hooks/useNow';
import { usePatient } from '../../hooks/usePatient';
import { useTemperatureUnit } from '../../hooks/useTemperatureUnit';
import { selectSyncStatus } from '../../store/selectors';
import { selectSummary } from '../../store/selectors/summarySelectors';

function OfflineNotice() {
  const { formatDayAndTime } = useFormatters();
  const { lastSyncedAt } = useSelector(selectSyncStatus);
  const problem = useConnectionProblem();
  if (!problem || !lastSyncedAt) {
    return null;
  }
  return (
    <Banner
      icon={problem.icon}
      title={problem.title}
      message={`Last updated: ${formatDayAndTime(lastSyncedAt)}. Other caregivers’ newer entries are missing.`}
    />
  );
}

/** The patient's summary, built from cached records so that it works offline. */
export function SummaryScreen() {
  const patient = usePatient();
  const now = useNow();
  const { uses24HourClock } = useFormatters();
  const temperatureUnit = useTemperatureUnit();
  const summary = useSelector(state =>
    selectSummary(state, patient.id, { now, uses24HourClock, temperatureUnit }),
  );

  return (
    <Screen title="Summary">
      <OfflineNotice />
      <KeyFactsCard summary={summary} />
      <ExportPdfRow />
      {summary.sections.map(section => (
        <SummarySection key={section.title} {...section} />
      ))}
      <AppText
        variant="secondary"
        style={styles.footnote}
      >{`As of ${summary.timeText}`}</AppText>
    </Screen>
  );
}

const styles = StyleSheet.create({
  footnote: { textAlign: 'center' },
});
