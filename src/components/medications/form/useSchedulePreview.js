import { useWatch } from 'react-hook-form';
import {
  listLogsOfDay,
  planScheduleEdit,
} from '../../../domain/medications/medicationEdits';
import {
  hasDosesOn,
  listNextDates,
} from '../../../domain/medications/schedules';
import { addDays } from '../../../domain/time/dates';
import { useFormatters } from '../../../hooks/useFormatters';
import { useRecord, useRecordsInRange } from '../../../hooks/useRecords';
import { parseScheduleDraft } from '../../../schemas/schedule';

const NEXT_DATE_COUNT = 3;

/**
 * Returns what saving the form would do, as the user types.
 * - `schedules`: those entered, with undefined for an incomplete one.
 * - `plan`: the result of `planScheduleEdit` for an edit of `baseMedication`, once all are complete.
 * - `remainingSchedules`: today's schedules after the save, with only their unlogged times.
 * - `listNextDoseDates(schedules)`: their next three dates with a dose left to give.
 */
export function useSchedulePreview(baseMedication) {
  const medication = useRecord('medication', baseMedication?.id);
  const { today, timeZone } = useFormatters();
  const doseLogs = useRecordsInRange('doseLog', today, today);
  const schedules = useWatch({ name: 'schedules' }).map(
    draft => parseScheduleDraft(draft).schedule,
  );
  const isComplete = schedules.length > 0 && schedules.every(Boolean);
  const plan =
    medication && isComplete
      ? planScheduleEdit({
          medication,
          baseMedication,
          schedules,
          doseLogs,
          timeZone,
          today,
        })
      : null;

  const loggedTimes = listLogsOfDay({
    medicationId: medication?.id,
    doseLogs,
    date: today,
    timeZone,
  }).map(log => log.scheduledTime);
  const remainingSchedules = (plan?.schedules ?? schedules.filter(Boolean))
    .filter(schedule => hasDosesOn(schedule, today))
    .map(schedule => ({
      ...schedule,
      times: schedule.times.filter(time => !loggedTimes.includes(time)),
    }))
    .filter(schedule => schedule.times.length > 0);
  const fromDate = remainingSchedules.length > 0 ? today : addDays(today, 1);

  return {
    schedules,
    isComplete,
    plan,
    remainingSchedules,
    listNextDoseDates: items => listNextDates(items, fromDate, NEXT_DATE_COUNT),
  };
}
