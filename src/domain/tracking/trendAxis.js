import sortBy from 'lodash/sortBy';
import { addDays, countDaysBetween } from '../time/dates';

const MIDDAY = '12:00';

// The axis is the patient's wall clock written as UTC, so the phone's time zone cannot shift it.
function toAxisPosition(date, time) {
  return new Date(`${date}T${time}:00.000Z`);
}

/**
 * Returns the rows `{position, value, tickDate?}` of a line chart over the whole period. The chart
 * takes its extent and its labels from its rows, so both ends and `tickCount` evenly spaced dates
 * are rows with a null value.
 */
export function createTrendRows(points, { fromDate, toDate }, tickCount) {
  const dayStep = countDaysBetween(fromDate, toDate) / (tickCount - 1);
  const tickRows = Array.from({ length: tickCount }, (_, index) => {
    const tickDate = addDays(fromDate, Math.round(index * dayStep));
    return {
      position: toAxisPosition(tickDate, MIDDAY),
      value: null,
      tickDate,
    };
  });
  const endRows = [fromDate, addDays(toDate, 1)].map(date => ({
    position: toAxisPosition(date, '00:00'),
    value: null,
  }));
  const pointRows = points.map(({ date, time, value }) => ({
    position: toAxisPosition(date, time ?? MIDDAY),
    value,
  }));
  return sortBy([...endRows, ...tickRows, ...pointRows], 'position');
}

/** Returns a function that maps the extent of `values` onto `[start, end]`, or a single value midway. */
export function createLinearScale(values, [start, end]) {
  const minimum = Math.min(...values);
  const extent = Math.max(...values) - minimum;
  return value =>
    start + (end - start) * (extent === 0 ? 0.5 : (value - minimum) / extent);
}
