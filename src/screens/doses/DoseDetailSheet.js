import { useNavigation } from '@react-navigation/native';
import { StyleSheet, View } from 'react-native';
import { AppText } from '../../components/common/AppText';
import { Banner } from '../../components/common/Banner';
import { ListCard } from '../../components/common/ListCard';
import { StatusChip } from '../../components/common/StatusChip';
import { DoseDetailActions } from '../../components/doses/DoseDetailActions';
import { DoseLogMenu } from '../../components/doses/DoseLogMenu';
import { DoseLogRow } from '../../components/doses/DoseLogRow';
import { DuplicateDoseBanner } from '../../components/doses/DuplicateDoseBanner';
import { InlineNote } from '../../components/doses/InlineNote';
import { MissingDoseSheet } from '../../components/doses/MissingDoseSheet';
import { TimeZoneNote } from '../../components/doses/TimeZoneNote';
import { Sheet } from '../../components/layout/Sheet';
import { MEDICATION_ROUTES } from '../../config/labels';
import { SPACING } from '../../config/theme';
import {
  DOSE_STATUSES,
  formatDoseTime,
} from '../../domain/doses/doseDescriptions';
import { findUnansweredDuplicate } from '../../domain/doses/doseLogs';
import { findHoldAt } from '../../domain/doses/doses';
import { formatDoseAmount } from '../../domain/format/doseFormats';
import { joinDetails } from '../../domain/format/text';
import { useCaregiverName } from '../../hooks/useCaregiverName';
import { useDose } from '../../hooks/useDoses';
import { useFormatters } from '../../hooks/useFormatters';
import { useRecord, useRecords } from '../../hooks/useRecords';

function HoldBanner({ dose }) {
  const { formatDayAndTime } = useFormatters();
  const getCaregiverName = useCaregiverName();
  const holds = useRecords('medicationHold');
  const hold = findHoldAt(holds, dose.medicationId, dose.scheduledAt);
  if (!hold) {
    return null;
  }
  return (
    <Banner
      icon="pause-circle-outline"
      title={`Put on hold by ${getCaregiverName(hold.by)}`}
      message={[
        `From: ${formatDayAndTime(hold.startsAt)}`,
        `Until: ${hold.endsAt ? formatDayAndTime(hold.endsAt) : 'someone resumes it'}`,
        hold.note && `“${hold.note}”`,
      ]
        .filter(Boolean)
        .join('\n')}
    />
  );
}

/** The `DoseDetail` route: one dose, all of its logs, and its actions. */
export function DoseDetailSheet({ route }) {
  const navigation = useNavigation();
  const formatters = useFormatters();
  const dose = useDose(route.params);
  const medication = useRecord('medication', route.params.medicationId);
  if (!dose) {
    return <MissingDoseSheet />;
  }
  const { doseLogs } = dose;
  const duplicate = findUnansweredDuplicate(doseLogs);

  function closeIfDoseIsRemoved() {
    if (dose.isUnscheduled && doseLogs.length === 1) {
      navigation.goBack();
    }
  }

  return (
    <Sheet title={dose.medicationName}>
      <View style={styles.summary}>
        <AppText color="onSurfaceVariant" style={styles.details}>
          {joinDetails([
            formatDoseAmount(dose),
            MEDICATION_ROUTES[medication?.route]?.phrase,
            !dose.scheduledTime && 'as needed',
            `${formatters.formatDay(dose.scheduledDate)}, ${formatDoseTime(dose, formatters)}`,
          ])}
        </AppText>
        <StatusChip {...DOSE_STATUSES[dose.status]} />
      </View>
      <TimeZoneNote />
      {dose.isUnscheduled && dose.scheduledTime && (
        <InlineNote icon="history">
          This dose is no longer in the schedule. Its log is kept.
        </InlineNote>
      )}
      {duplicate && <DuplicateDoseBanner doseLog={duplicate.doseLog} />}
      <HoldBanner dose={dose} />
      {doseLogs.length > 0 && (
        <ListCard>
          {doseLogs.map(doseLog => (
            <DoseLogRow
              key={doseLog.id}
              doseLog={doseLog}
              dose={dose}
              action={
                <DoseLogMenu
                  doseLog={doseLog}
                  dose={dose}
                  onRemoved={closeIfDoseIsRemoved}
                />
              }
            />
          ))}
        </ListCard>
      )}
      <DoseDetailActions dose={dose} />
    </Sheet>
  );
}

const styles = StyleSheet.create({
  summary: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    gap: SPACING.sm,
    marginTop: -SPACING.sm,
  },
  details: { flexShrink: 1 },
});
