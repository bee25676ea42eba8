import max from 'lodash/max';
import {
  addLaterDrafts,
  addOtherDaysDraft,
  addOtherTimesDraft,
  listOtherWeekdays,
} from '../../../domain/medications/scheduleDrafts';
import { listLastSchedules } from '../../../domain/medications/schedules';
import { addDays } from '../../../domain/time/dates';
import { useDialogs } from '../../../hooks/useDialogs';
import { useToday } from '../../../hooks/useToday';

const OTHER_DAYS_OPTION = {
  value: 'otherDays',
  label: 'On other days',
  description: 'Such as one amount on weekdays and another on weekends',
  icon: 'calendar-week',
  tone: 'primary',
};
const OTHER_TIMES_OPTION = {
  value: 'otherTimes',
  label: 'At another time of day',
  description: 'Such as one amount in the morning and another at night',
  icon: 'clock-outline',
  tone: 'primary',
};
const LATER_OPTION = {
  value: 'later',
  label: 'From a later date',
  description: 'Such as the next step of a taper',
  icon: 'stairs-down',
  tone: 'primary',
};

/** Returns `askForAddition(drafts)`, which resolves to the drafts with the added ones, or to null. */
export function useScheduleAddition() {
  const { chooseOption, pickDate } = useDialogs();
  const today = useToday();

  function askForLaterDate(lastDrafts) {
    const [{ endDate }] = lastDrafts;
    if (endDate) {
      return addDays(endDate, 1);
    }
    const startDates = lastDrafts.map(draft =>
      draft.hasStarted ? today : draft.startDate,
    );
    const minimumDate = addDays(max(startDates), 1);
    return pickDate({
      title: 'First day of the new amount',
      value: minimumDate,
      minimumDate,
    });
  }

  return async function askForAddition(drafts) {
    const lastDrafts = listLastSchedules(drafts);
    const answer = await chooseOption({
      title: 'When is the amount different?',
      options: [
        listOtherWeekdays(drafts).length > 0 && OTHER_DAYS_OPTION,
        lastDrafts.at(-1).frequency !== 'asNeeded' && OTHER_TIMES_OPTION,
        LATER_OPTION,
      ].filter(Boolean),
    });
    switch (answer) {
      case 'otherDays':
        return addOtherDaysDraft(drafts, today);
      case 'otherTimes':
        return addOtherTimesDraft(drafts, today);
      case 'later': {
        const startDate = await askForLaterDate(lastDrafts);
        return startDate && addLaterDrafts(drafts, startDate);
      }
      default:
        return null;
    }
  };
}
