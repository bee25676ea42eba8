import max from 'lodash/max';
import { useWatch } from 'react-hook-form';
import { StyleSheet, View } from 'react-native';
import {
  describeSchedule,
  formatDoseAmount,
  formatNextDates,
} from '../../../domain/format/doseFormats';
import { formatList, joinSentences } from '../../../domain/format/text';
import { getFirstDate } from '../../../domain/medications/medicationEdits';
import { useFormatters } from '../../../hooks/useFormatters';
import { useNow } from '../../../hooks/useNow';
import { AppText } from '../../common/AppText';
import { Card } from '../../common/Card';
import { useSchedulePreview } from './useSchedulePreview';

// The summary is pinned above Save, so very large text would cover the fields.
const MAXIMUM_PINNED_TEXT_SCALE = 1.3;

function describeTodayDoses(doses, { formatClockTime }) {
  const texts = doses.map(
    dose =>
      `${formatDoseAmount(dose)} at ${formatClockTime(dose.scheduledTime)}`,
  );
  return texts.length > 0
    ? `Left today: ${formatList(texts)}.`
    : 'No more doses today.';
}

function describeEdit({ plan, todayDoses }, formatters) {
  return plan.areNewTimesDeferred
    ? `So that today gains no dose, new times start tomorrow. ${describeTodayDoses(todayDoses, formatters)}`
    : 'Applies from today. Earlier days stay as they were.';
}

/** Returns the note on today's doses before `now`, which become due on saving, or null. */
function describeElapsedDoses({ todayDoses }, { formatClockTime }, now) {
  const times = todayDoses
    .filter(dose => dose.scheduledAt < now)
    .map(dose => formatClockTime(dose.scheduledTime));
  return times.length > 0
    ? `${formatList(times)} today will show as due or late. Log what was already given.`
    : null;
}

function describeHolds({ currentHolds }, { formatDayAndTime }) {
  if (currentHolds.length === 0) {
    return null;
  }
  const ends = currentHolds.map(hold => hold.endsAt);
  return ends.every(Boolean)
    ? `On hold until ${formatDayAndTime(max(ends))}.`
    : 'On hold until someone resumes it.';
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
      {Boolean(note) && (
        <AppText variant="secondary" color="onInfoContainer" {...textProps}>
          {note}
        </AppText>
      )}
    </View>
  );
}

/** The sentence and next dates of one of several schedules, once it is complete. */
export function DraftSentence({ index, target }) {
  const formatters = useFormatters();
  const { schedules, listNextDoseDates } = useSchedulePreview(target);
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

/** Restates the form's complete schedules, and says when an edit applies. */
export function FormSummary({ target, mode }) {
  const formatters = useFormatters();
  const now = useNow();
  const preview = useSchedulePreview(target);
  const firstDate = useWatch({ name: 'firstDate' });
  const { schedules, isComplete, plan, listNextDoseDates } = preview;
  if (!isComplete) {
    return null;
  }
  const isStartMoved =
    firstDate && firstDate !== getFirstDate(target.baseMedication);
  const note = joinSentences([
    isStartMoved &&
      `The first day becomes ${formatters.formatShortDate(firstDate)}.`,
    plan &&
      (plan.areNewTimesDeferred || (mode === 'edit' && !isStartMoved)) &&
      describeEdit(preview, formatters),
    mode !== 'edit' && describeElapsedDoses(preview, formatters, now),
    describeHolds(preview, formatters),
  ]);
  return (
    <SummaryLines
      sentence={
        schedules.length === 1
          ? formatSentence(schedules[0], formatters)
          : `${schedules.length} schedules, as shown above.`
      }
      nextDates={listNextDoseDates()}
      note={note}
      maxFontSizeMultiplier={MAXIMUM_PINNED_TEXT_SCALE}
    />
  );
}

const styles = StyleSheet.create({
  lines: { gap: 2 },
});
