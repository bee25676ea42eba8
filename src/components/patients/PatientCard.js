import { StyleSheet, View } from 'react-native';
import {
  APPOINTMENT_TYPES,
  FEVER_STATUS,
  ROLE_LABELS,
} from '../../config/labels';
import { RADII, SPACING } from '../../config/theme';
import { DOSE_STATUSES } from '../../domain/doses/doseDescriptions';
import {
  formatDayAndTime,
  formatTimeZone,
} from '../../domain/format/dateFormats';
import { formatCount, joinDetails } from '../../domain/format/text';
import { formatAge } from '../../domain/team/people';
import { hasSameOffset } from '../../domain/time/timeZones';
import { useAdapters } from '../../hooks/useAdapters';
import { useAppTheme } from '../../hooks/useAppTheme';
import { useFormatters } from '../../hooks/useFormatters';
import { usePatient } from '../../hooks/usePatient';
import { useCaregiverList } from '../careTeam/useCaregiverList';
import { AppText } from '../common/AppText';
import { Card } from '../common/Card';
import { ChipRow } from '../common/ChipRow';
import { Icon } from '../common/Icon';
import { StatusChip } from '../common/StatusChip';
import { PatientHeading } from './PatientHeading';
import { usePatientOverview } from './usePatientOverview';

function listAttentionChips({
  hasFever,
  duplicateDoseCount,
  lateDoseCount,
  noticeCount,
}) {
  return [
    hasFever && { ...FEVER_STATUS, tone: 'alert' },
    duplicateDoseCount > 0 && {
      label: `${formatCount(duplicateDoseCount, 'dose')} logged twice`,
      icon: 'alert-outline',
      tone: 'error',
    },
    lateDoseCount > 0 && {
      ...DOSE_STATUSES.late,
      label: formatCount(lateDoseCount, 'late dose'),
    },
    noticeCount > 0 && {
      label: `${formatCount(noticeCount, 'change')} to check`,
      icon: 'account-edit-outline',
      tone: 'info',
    },
  ].filter(Boolean);
}

function describeNextItem(item, context, phoneTimeZone) {
  if (!item) {
    return { icon: 'calendar-blank-outline', text: 'Nothing coming up' };
  }
  const { at, doses, appointment } = item;
  const details = joinDetails([
    doses?.[0].medicationName ?? appointment.title,
    formatDayAndTime(at, context),
    !hasSameOffset(at, context.timeZone, phoneTimeZone) &&
      formatTimeZone(context.timeZone),
  ]);
  return {
    icon: doses ? 'pill' : APPOINTMENT_TYPES[appointment.type].icon,
    text: `Next: ${details}`,
  };
}

/** The provided patient as one button: age, the user's role, what needs attention and what is next. */
export function PatientCard({ isDuplicate, onPress }) {
  const { colors } = useAppTheme();
  const { clock } = useAdapters();
  const context = useFormatters();
  const { name, dateOfBirth, role } = usePatient();
  const overview = usePatientOverview();
  const caregiverList = useCaregiverList();
  const details = joinDetails([
    formatAge(dateOfBirth, context.today),
    ROLE_LABELS[role],
    isDuplicate && `With ${caregiverList}`,
  ]);
  const chips = listAttentionChips(overview);
  const next = describeNextItem(
    overview.nextItem,
    context,
    clock.getTimeZone(),
  );
  const label = [name, details, ...chips.map(chip => chip.label), next.text];
  return (
    <Card onPress={onPress} aria-label={label.join(', ')}>
      <PatientHeading details={details}>
        <Icon name="chevron-right" />
      </PatientHeading>
      <ChipRow>
        {chips.map(chip => (
          <StatusChip key={chip.label} {...chip} />
        ))}
      </ChipRow>
      <View style={[styles.next, { backgroundColor: colors.background }]}>
        <Icon name={next.icon} size={18} />
        <AppText variant="secondary" style={styles.nextText}>
          {next.text}
        </AppText>
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  next: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.sm,
    padding: SPACING.md,
    borderRadius: RADII.control,
  },
  nextText: { flex: 1 },
});
