import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { useCareTeamCall } from '../../components/careTeam/useCareTeamCall';
import { AppButton } from '../../components/common/AppButton';
import { ButtonRow } from '../../components/common/ButtonRow';
import { TimeZoneNote } from '../../components/doses/TimeZoneNote';
import { Sheet } from '../../components/layout/Sheet';
import { useSaveConfirmation } from '../../components/medications/form/useSaveConfirmation';
import { ScheduleVersionCard } from '../../components/medications/ScheduleVersionCard';
import { SPACING } from '../../config/theme';
import { describeCurrentSchedules } from '../../domain/medications/scheduleDescriptions';
import { getScheduleVersions } from '../../domain/medications/scheduleVersions';
import {
  describeVersions,
  formatVersionsTitle,
} from '../../domain/medications/versionDescriptions';
import { useAction } from '../../hooks/useAction';
import { useCaregiverName } from '../../hooks/useCaregiverName';
import { useFormatters } from '../../hooks/useFormatters';
import { useRecord } from '../../hooks/useRecords';
import { useServices } from '../../hooks/useServices';

const AVATAR_TONES = ['primary', 'info', 'accent'];

function VersionChoice({ medication, versions }) {
  const navigation = useNavigation();
  const { medications } = useServices();
  const getCaregiverName = useCaregiverName();
  const careTeamCall = useCareTeamCall();
  const confirmSave = useSaveConfirmation({ baseMedication: medication });
  const [runAction, isSaving] = useAction();
  const [selectedRevision, setSelectedRevision] = useState(null);
  const version = versions.find(
    ({ revision }) => revision === selectedRevision,
  );

  async function keepVersion() {
    const fields = await confirmSave({ schedules: version.schedules });
    if (fields) {
      await medications.keepVersion({ medication, fields });
    }
  }

  return (
    <Sheet
      icon="source-branch"
      tone="warning"
      title={formatVersionsTitle(medication.name, versions)}
      message={describeVersions(versions, { getCaregiverName })}
    >
      <View role="radiogroup" aria-label="Versions" style={styles.versions}>
        {versions.map((item, index) => (
          <ScheduleVersionCard
            key={item.revision}
            version={item}
            tone={AVATAR_TONES[index]}
            isSelected={item === version}
            onPress={() => setSelectedRevision(item.revision)}
          />
        ))}
      </View>
      <TimeZoneNote />
      <AppButton
        label="Keep this version"
        isDisabled={!version}
        isLoading={isSaving}
        onPress={() => runAction(keepVersion)}
      />
      <ButtonRow>
        <AppButton
          label="Enter it again"
          variant="outlined"
          onPress={() =>
            navigation.replace('MedicationForm', {
              medicationId: medication.id,
              isRestart: true,
            })
          }
        />
        <AppButton {...careTeamCall} variant="outlined" />
      </ButtonRow>
    </Sheet>
  );
}

function SingleVersion({ medication }) {
  const navigation = useNavigation();
  const formatters = useFormatters();
  const schedules =
    medication && describeCurrentSchedules(medication, formatters);
  return (
    <Sheet
      icon="check-bold"
      tone="primary"
      title={
        medication
          ? `${medication.name} has one version now`
          : 'This medication was deleted'
      }
      message={schedules ? `It is ${schedules}.` : 'No doses are due.'}
    >
      <AppButton label="Done" onPress={navigation.goBack} />
    </Sheet>
  );
}

/** Shows a medication's unresolved versions, of which the user keeps one. Params: `{medicationId}`. */
export function ScheduleVersionsSheet({ route }) {
  const { today } = useFormatters();
  const medication = useRecord('medication', route.params.medicationId);
  const versions = medication && getScheduleVersions(medication, today);
  return versions ? (
    <VersionChoice medication={medication} versions={versions} />
  ) : (
    <SingleVersion medication={medication} />
  );
}

const styles = StyleSheet.create({
  versions: { gap: SPACING.sm },
});
