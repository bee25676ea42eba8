import { Banner } from '../../components/common/Banner';
import { LogExtraDoseButton } from '../../components/doses/LogExtraDoseButton';
import { Screen } from '../../components/layout/Screen';
import { MedicationHistory } from '../../components/medications/history/MedicationHistory';
import { HoldBanners } from '../../components/medications/HoldBanners';
import {
  MedicationActions,
  MedicationMenu,
} from '../../components/medications/MedicationActions';
import { MedicationMissing } from '../../components/medications/MedicationMissing';
import { MedicationOverview } from '../../components/medications/MedicationOverview';
import {
  MEDICATION_STATUSES,
  isFinished,
} from '../../components/medications/statuses';
import { ScheduleVersionBanners } from '../../components/medications/ScheduleVersionBanners';
import { useHoldActions } from '../../components/medications/useHoldActions';
import { useMedicationStatus } from '../../components/medications/useMedicationStatus';
import { PhotoSection } from '../../components/photos/PhotoSection';
import { ConflictNotice } from '../../components/sync/ConflictNotice';
import { getFinishDate } from '../../domain/medications/medications';
import { useFormatters } from '../../hooks/useFormatters';
import { useRecord } from '../../hooks/useRecords';

function FinishBanner({ medication, status }) {
  const { timeZone, formatDay, formatDayAndTime } = useFormatters();
  return (
    <Banner
      tone="neutral"
      icon={MEDICATION_STATUSES[status].icon}
      title="No doses are due"
      message={
        medication.stoppedAt
          ? `Stopped: ${formatDayAndTime(medication.stoppedAt)}`
          : `Last day: ${formatDay(getFinishDate(medication, timeZone))}`
      }
    />
  );
}

function MedicationDetail({ medication }) {
  const status = useMedicationStatus()(medication);
  const { cancelHold } = useHoldActions(medication);
  return (
    <Screen
      title="Medication"
      action={<MedicationMenu medication={medication} status={status} />}
    >
      <MedicationOverview medication={medication} status={status}>
        <ScheduleVersionBanners medicationId={medication.id} />
        <ConflictNotice entityType="medication" entityId={medication.id} />
        {isFinished(status) ? (
          <FinishBanner medication={medication} status={status} />
        ) : (
          <HoldBanners medicationId={medication.id} onCancel={cancelHold} />
        )}
      </MedicationOverview>
      <MedicationActions medication={medication} status={status} />
      <LogExtraDoseButton medicationId={medication.id} />
      <MedicationHistory medication={medication} status={status} />
      <PhotoSection medication={medication} />
    </Screen>
  );
}

/** One medication with its holds, actions, history and photos. Params: `{medicationId}`. */
export function MedicationDetailScreen({ route }) {
  const medication = useRecord('medication', route.params.medicationId);
  return medication ? (
    <MedicationDetail medication={medication} />
  ) : (
    <MedicationMissing />
  );
}
