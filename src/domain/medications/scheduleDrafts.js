import without from 'lodash/without';
import { addDays, countDaysBetween } from '../time/dates';
import { listLastSchedules } from './schedules';

// A draft is a schedule as the medication form holds it. These functions return the form's drafts
// with further ones that copy everything except the amount, which the user must enter.

const WORKDAYS = [1, 2, 3, 4, 5];
const WEEKEND = [6, 7];

function copyDraft(draft, changes) {
  return { ...draft, doseAmount: '', hasStarted: false, ...changes };
}

function getCopyStartDate(draft, today) {
  return draft.hasStarted ? today : draft.startDate;
}

/** Lists the weekdays that a draft for other days would get; none if the drafts leave no such day. */
export function listOtherWeekdays(drafts) {
  const lastDrafts = listLastSchedules(drafts);
  if (lastDrafts.every(draft => draft.frequency === 'weekly')) {
    const usedWeekdays = lastDrafts.flatMap(draft => draft.weekdays);
    return without([...WORKDAYS, ...WEEKEND], ...usedWeekdays);
  }
  const isSplittable = lastDrafts.length === 1;
  return isSplittable && lastDrafts[0].frequency === 'daily' ? WEEKEND : [];
}

/** Adds a draft for the unused weekdays. A daily draft becomes Monday to Friday, and the new one the weekend. */
export function addOtherDaysDraft(drafts, today) {
  const source = listLastSchedules(drafts).at(-1);
  const workdayFields = { frequency: 'weekly', weekdays: WORKDAYS };
  return [
    ...drafts.map(draft =>
      draft === source && draft.frequency === 'daily'
        ? { ...draft, ...workdayFields }
        : draft,
    ),
    copyDraft(source, {
      frequency: 'weekly',
      weekdays: listOtherWeekdays(drafts),
      startDate: getCopyStartDate(source, today),
    }),
  ];
}

/** Adds a draft for the same days at other times. */
export function addOtherTimesDraft(drafts, today) {
  const source = listLastSchedules(drafts).at(-1);
  const startDate = getCopyStartDate(source, today);
  return [...drafts, copyDraft(source, { times: [], startDate })];
}

/** Ends the last drafts on the day before `startDate`, and continues each of them from that date. */
export function addLaterDrafts(drafts, startDate) {
  const sources = listLastSchedules(drafts);
  const endDate = addDays(startDate, -1);
  return [
    ...drafts.map(draft =>
      sources.includes(draft) ? { ...draft, endDate } : draft,
    ),
    ...sources.map(source =>
      copyDraft(source, {
        startDate,
        // A step of a taper is proposed with the length of the step before it.
        endDate:
          source.endDate &&
          addDays(
            startDate,
            countDaysBetween(source.startDate, source.endDate),
          ),
      }),
    ),
  ];
}
