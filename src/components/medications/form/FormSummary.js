import { StyleSheet, View } from 'react-native';
import {
  describeSchedule,
  formatDose,
  formatNextDates,
} from '../../../domain/format/doseFormats';
import { formatList } from '../../../domain/format/text';
import { toInstant } from '../../../domain/time/timeZones';
import { useFormatters } from '../../../hooks/useFormatters';
import { useNow } from '../../../hooks/useNow';
import { AppText } from '../../common/AppText';
import { Card } from '../../common/Card';
import { useSchedulePreview } from './useSchedulePreview';

// The summary is pinned above Save, so very large text would cover the fields.
const MAXIMUM_PINNED_TEXT_SCALE = 1.3;

function describeEdit({ plan, remainingSchedules }, { formatClockTime }) {
  if (!plan.areNewTimesDeferred) {
    return 'Applies from today. Earlier days stay as they were.';
  }
  const doses = remainingSchedules.map(
    ({ doseAmount, doseUnit, times }) =>
      `${formatDose(doseAmount, doseUnit)} at ${formatList(
        times.map(formatClockTime),
      )}`,
  );
  const remainder =
    doses.length > 0
      ? `Left today: ${formatList(doses)}.`
      : 'No more doses today.';
  return `A dose is already logged today, so new times start tomorrow. ${remainder}`;
}

/** Returns the note on today's times before `now`, which become due on saving, or null. */
function describePassedTimes({ remainingSchedules }, formatters, now) {
  const { today, timeZone, formatClockTime } = formatters;
  const passedTimes = remainingSchedules
    .flatMap(schedule => schedule.times)
    .filter(time => toInstant(today, time, timeZone) < now)
    .sort();
  return passedTimes.length > 0
    ? `${formatList(passedTimes.map(formatClockTime))} today will show as due or late. Log what was already given.`
    : null;
}

function formatSentence(schedule, formatters) {
  const ending = schedule.endDate
    ? `, through ${formatters.formatShortDate(schedule.endDate)}`
    : '';
  return `${describeSchedule(schedule, formatters)}${ending}.`;
}

function SummaryLines({ sentence, nextDates, note, ...textProps }) {
  const { today } = useFormatters();
  return (
    <View accessible style={styles.lines}>
      <AppText variant="label" color="onSurface" {...textProps}>
        {sentence}
      </AppText>
      {nextDates.length > 0 && (
        <AppText variant="secondary" color="onSurface" {...textProps}>
          {formatNextDates(nextDates, today)}
        </AppText>
      )}
      {note && (
        <AppText variant="secondary" color="onInfoContainer" {...textProps}>
          {note}
        </AppText>
      )}
    </View>
  );
}

/** The sentence and next dates of one of several schedules, once it is complete. */
export function DraftSentence({ index, medication }) {
  const formatters = useFormatters();
  const { schedules, listNextDoseDates } = useSchedulePreview(medication);
  const schedule = schedules[index];
  if (!schedule) {
    return null;
  }
  return (
    <Card>
      <SummaryLines
        sentence={formatSentence(schedule, formatters)}
        nextDates={listNextDoseDates([schedule])}
      />
    </Card>
  );
}

/** Restates the form's complete schedules, and says when an edit of `medication` applies. */
export function FormSummary({ medication }) {
  const formatters = useFormatters();
  const now = useNow();
  const preview = useSchedulePreview(medication);
  const { schedules, isComplete, plan, listNextDoseDates } = preview;
  if (!isComplete) {
    return null;
  }
  const note = medication
    ? plan && describeEdit(preview, formatters)
    : describePassedTimes(preview, formatters, now);
  return (
    <SummaryLines
      sentence={
        schedules.length === 1
          ? formatSentence(schedules[0], formatters)
          : `${schedules.length} schedules, as shown above.`
      }
      nextDates={listNextDoseDates(plan?.schedules ?? schedules)}
      note={note}
      maxFontSizeMultiplier={MAXIMUM_PINNED_TEXT_SCALE}
    />
  );
}

const styles = StyleSheet.create({
  lines: { gap: 2 },
});
