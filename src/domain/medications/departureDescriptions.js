import {
  formatDoseTime,
  formatRepetitionCount,
} from '../doses/doseDescriptions';
import { findPrimaryLog, listAdministrations } from '../doses/doseLogs';
import { DOSE_RESULTS } from '../doses/doseResults';
import { SUSPENSION_LABELS } from '../doses/warningDescriptions';
import { formatDuration, formatShortDate } from '../format/dateFormats';
import { formatDoseAmount, formatScheduleDates } from '../format/doseFormats';
import { formatCount, joinDetails } from '../format/text';
import {
  MINUTES_PER_DAY,
  addDays,
  addMinutes,
  countMinutesBetween,
} from '../time/dates';
import { toLocalDate } from '../time/timeZones';

const WARNING_STYLE = { icon: 'alert-outline', tone: 'warning' };

// "50 mg and 75 mg" would read as one dose.
function formatAmounts(amounts) {
  return amounts.length > 1
    ? `${amounts.join(' or ')}, as scheduled`
    : amounts[0];
}

function describeAmountChange(change, { today }) {
  const { date, amounts, previousAmounts, isLatest } = change;
  const pastVerb = isLatest ? 'Now' : 'Changed to';
  return {
    icon: 'swap-horizontal',
    title: `${date > today ? 'Changes to' : pastVerb} ${formatAmounts(amounts)}`,
    detail: `Was ${previousAmounts.join(' or ')} until ${formatShortDate(addDays(date, -1), today)}`,
  };
}

function describeInterruption({ date, record }, result, { today, timeZone }) {
  const { label, icon, tone } = DOSE_RESULTS[result];
  const { startsAt, endsAt, note, by } = record;
  const description = { icon, tone, note, userId: by };
  if (!endsAt) {
    const preposition = date > today ? 'from' : 'since';
    const title = `${label} ${preposition} ${formatShortDate(date, today)}`;
    return { ...description, title, detail: 'No end date' };
  }
  const minuteCount = countMinutesBetween(startsAt, endsAt);
  const dayCount = Math.round(minuteCount / MINUTES_PER_DAY);
  const duration =
    dayCount > 0 ? formatCount(dayCount, 'day') : formatDuration(minuteCount);
  // `endsAt` is exclusive, so one that is midnight ends the day before.
  const lastDate = toLocalDate(addMinutes(endsAt, -1), timeZone);
  return {
    ...description,
    title: `${label} for ${duration}`,
    detail: formatScheduleDates({ startDate: date, endDate: lastDate }, today),
  };
}

function getDoseHeading({ type, dose }) {
  if (type === 'repeated') {
    const count = listAdministrations(dose.doseLogs).length;
    return {
      ...WARNING_STYLE,
      title: `Logged ${formatRepetitionCount(count)}`,
    };
  }
  if (type in SUSPENSION_LABELS) {
    return { ...WARNING_STYLE, title: SUSPENSION_LABELS[type] };
  }
  const { label, icon, tone } = DOSE_RESULTS[type];
  return {
    icon,
    tone,
    title: type === 'vomited' ? 'Given, then vomited' : label,
  };
}

function describeDoseDeparture(departure, context) {
  const { dose } = departure;
  const { doseLogs } = dose;
  return {
    ...getDoseHeading(departure),
    detail: joinDetails([
      formatDoseTime(dose, context),
      formatDoseAmount(dose),
    ]),
    note: doseLogs.find(log => log.note)?.note,
    userId: findPrimaryLog(doseLogs)?.loggedBy,
  };
}

/**
 * Returns `{title, detail, icon, tone?, note?, userId?}` for a `Departure`. `context` is
 * `{today, timeZone, uses24HourClock}`.
 */
export function describeDeparture(departure, context) {
  switch (departure.type) {
    case 'amountChange':
      return describeAmountChange(departure, context);
    case 'hold':
      return describeInterruption(departure, 'held', context);
    case 'hospitalStay':
      return describeInterruption(departure, 'inHospital', context);
    default:
      return describeDoseDeparture(departure, context);
  }
}
