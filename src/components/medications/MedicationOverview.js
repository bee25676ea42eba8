import upperFirst from 'lodash/upperFirst';
import { StyleSheet, View } from 'react-native';
import { MEDICATION_ROUTES } from '../../config/labels';
import { SPACING } from '../../config/theme';
import {
  formatDose,
  formatScheduleDates,
  formatTiming,
} from '../../domain/format/doseFormats';
import { listShownSchedules } from '../../domain/medications/medications';
import { useFontScale } from '../../hooks/useFontScale';
import { useFormatters } from '../../hooks/useFormatters';
import { AppText } from '../common/AppText';
import { IconTile } from '../common/IconTile';
import { ListCard } from '../common/ListCard';
import { PendingBadge } from '../common/PendingBadge';
import { StatusChip } from '../common/StatusChip';
import { TimeZoneNote } from '../doses/TimeZoneNote';
import { NextDoseBanner } from './NextDoseBanner';
import { MEDICATION_STATUSES, isFinished } from './statuses';

function ScheduleBlock({ schedule, isCurrent }) {
  const formatters = useFormatters();
  return (
    <View accessible style={styles.block}>
      <AppText
        variant="figure"
        color={isCurrent ? 'onSurface' : 'onSurfaceVariant'}
      >
        {formatDose(schedule.doseAmount, schedule.doseUnit)}
      </AppText>
      <AppText>{upperFirst(formatTiming(schedule, formatters))}</AppText>
      <AppText variant="secondary">
        {formatScheduleDates(schedule, formatters.today)}
      </AppText>
    </View>
  );
}

/** A medication's name, route and status, then `children`, then its schedules and instructions. */
export function MedicationOverview({ medication, status, children }) {
  const { today, timeZone } = useFormatters();
  const schedules = listShownSchedules(medication, { today, timeZone });
  const { isLargeText } = useFontScale();
  const route = MEDICATION_ROUTES[medication.route];
  const statusProps = MEDICATION_STATUSES[status];
  return (
    <>
      <View style={styles.heading}>
        {!isLargeText && (
          <IconTile icon={route.icon} tone={statusProps.tone} size={56} />
        )}
        <View style={styles.headingText}>
          <AppText variant="sheetTitle">{medication.name}</AppText>
          <View style={styles.details}>
            <StatusChip {...statusProps} />
            {route.phrase && (
              <AppText variant="secondary">{route.label}</AppText>
            )}
            {medication.isPending && <PendingBadge />}
          </View>
        </View>
      </View>
      {children}
      {status === 'active' && <NextDoseBanner medication={medication} />}
      {(schedules.length > 0 || Boolean(medication.instructions)) && (
        <ListCard>
          {schedules.map((schedule, index) => (
            <ScheduleBlock
              key={index}
              schedule={schedule}
              isCurrent={!isFinished(status) && schedule.startDate <= today}
            />
          ))}
          {medication.instructions ? (
            <View accessible style={styles.block}>
              <AppText variant="label">Instructions</AppText>
              <AppText>{medication.instructions}</AppText>
            </View>
          ) : null}
        </ListCard>
      )}
      <TimeZoneNote />
    </>
  );
}

const styles = StyleSheet.create({
  heading: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.md,
    paddingBottom: SPACING.xs,
  },
  headingText: { flex: 1, gap: SPACING.xs },
  details: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    gap: SPACING.sm,
  },
  block: { gap: 2, padding: SPACING.lg },
});
