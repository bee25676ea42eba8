import { StyleSheet, View } from 'react-native';
import { useSelector } from 'react-redux';
import { useCareTeamCall } from '../../components/careTeam/useCareTeamCall';
import { AppButton } from '../../components/common/AppButton';
import { AppText } from '../../components/common/AppText';
import { Banner } from '../../components/common/Banner';
import { ButtonRow } from '../../components/common/ButtonRow';
import { Card } from '../../components/common/Card';
import { StatusChip } from '../../components/common/StatusChip';
import { Screen } from '../../components/layout/Screen';
import { AllergyChip } from '../../components/patients/AllergyChip';
import { PatientHeading } from '../../components/patients/PatientHeading';
import { SummarySection } from '../../components/summary/SummarySection';
import { usePdfExport } from '../../components/summary/usePdfExport';
import { SPACING } from '../../config/theme';
import { useFormatters } from '../../hooks/useFormatters';
import { useNow } from '../../hooks/useNow';
import { usePatient } from '../../hooks/usePatient';
import { useTemperatureUnit } from '../../hooks/useTemperatureUnit';
import { selectSyncStatus } from '../../store/selectors';
import { selectSummary } from '../../store/selectors/summarySelectors';

function OfflineNotice() {
  const { formatDayAndTime } = useFormatters();
  const { isOnline, lastSyncedAt } = useSelector(selectSyncStatus);
  if (isOnline || !lastSyncedAt) {
    return null;
  }
  return (
    <Banner
      icon="cloud-off-outline"
      title="You’re offline"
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
  const careTeamCall = useCareTeamCall();
  const [exportPdf, isExporting] = usePdfExport();
  const summary = useSelector(state =>
    selectSummary(state, patient.id, { now, uses24HourClock, temperatureUnit }),
  );

  return (
    <Screen title="Summary">
      <OfflineNotice />
      <Card>
        <PatientHeading details={summary.birthText} />
        {summary.diagnosis ? <AppText>{summary.diagnosis}</AppText> : null}
        <View style={styles.allergies}>
          {summary.allergies.map(allergy => (
            <AllergyChip key={allergy} allergy={allergy} />
          ))}
          {summary.allergies.length === 0 && (
            <StatusChip label="No allergies entered" />
          )}
        </View>
        <ButtonRow>
          <AppButton {...careTeamCall} />
          <AppButton
            label="Export PDF"
            icon="file-export-outline"
            variant="tonal"
            isLoading={isExporting}
            onPress={exportPdf}
          />
        </ButtonRow>
      </Card>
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
  allergies: { flexDirection: 'row', flexWrap: 'wrap', gap: SPACING.sm },
  footnote: { textAlign: 'center' },
});
