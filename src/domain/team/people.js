import { formatCount } from '../format/text';
import { countDaysBetween } from '../time/dates';

/** Returns the first word of `name`. */
export function getFirstName(name) {
  return name.trim().split(/\s+/)[0];
}

/** Returns the first code point of `name` in upper case. */
export function getInitial(name) {
  return ([...name.trim()][0] ?? '').toUpperCase();
}

/** Returns the age in years from 2 years on, else in months, else in days. */
export function formatAge(dateOfBirth, today) {
  const [birthYear, birthMonth, birthDay] = dateOfBirth.split('-').map(Number);
  const [year, month, day] = today.split('-').map(Number);
  const monthCount =
    (year - birthYear) * 12 + month - birthMonth - (day < birthDay ? 1 : 0);
  if (monthCount >= 24) {
    return formatCount(Math.floor(monthCount / 12), 'year');
  }
  if (monthCount >= 1) {
    return formatCount(monthCount, 'month');
  }
  return formatCount(Math.max(0, countDaysBetween(dateOfBirth, today)), 'day');
}
