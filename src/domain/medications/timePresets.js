import countBy from 'lodash/countBy';
import maxBy from 'lodash/maxBy';
import { listCurrentSchedules } from './medications';

/** @typedef {import('../../api/schema').components['schemas']} Schemas */

const MORNING = { from: '04:00', to: '11:00', defaultTime: '08:00' };
const MIDDAY = { from: '11:00', to: '17:00', defaultTime: '14:00' };
const EVENING = { from: '17:00', to: '24:00', defaultTime: '20:00' };
const PRESET_PERIODS = [
  [MORNING],
  [MORNING, EVENING],
  [MORNING, MIDDAY, EVENING],
];

function findMostFrequent(values) {
  const counts = countBy(values, String);
  return maxBy(values, value => counts[String(value)]);
}

/**
 * Lists the times for once, twice and three times a day: the child's most frequent set of that
 * size, or else the child's most frequent time in each period of the day.
 * @param {Schemas['Medication'][]} medications
 */
export function listTimePresets(medications, today) {
  const timeSets = medications
    .filter(medication => medication.active)
    .flatMap(medication => listCurrentSchedules(medication, today))
    .map(schedule => schedule.times);
  const getUsualTime = ({ from, to, defaultTime }) =>
    findMostFrequent(
      timeSets.flat().filter(time => from <= time && time < to),
    ) ?? defaultTime;
  return PRESET_PERIODS.map(
    periods =>
      findMostFrequent(
        timeSets.filter(times => times.length === periods.length),
      ) ?? periods.map(getUsualTime),
  );
}
