import max from 'lodash/max';
import { useWatch } from 'react-hook-form';
import { planScheduleEdit } from '../../../domain/medications/medicationEdits';
import {
  listNextOpenDates,
  listOpenDoses,
} from '../../../domain/medications/savePreview';
import { toLocalDate } from '../../../domain/time/timeZones';
import { useToday } from '../../../hooks/useToday';
import { parseScheduleDraft } from '../../../schemas/schedule';
import { useSaveContext } from './useSaveContext';

/**
 * Returns what saving the form would do, as the user types. `target` is `{baseMedication, isResuming}`.
 * - `schedules`: those entered, with undefined for an incomplete one.
 * - `plan`: the result of `planScheduleEdit` for an edit, once all are complete.
 * - `todayDoses`: today's due and late doses after the save.
 * - `listNextDoseDates(schedules?)`: the next three dates with such a dose.
 */
export function useSchedulePreview(target) {
  const today = useToday();
  const { medication, currentHolds, context } = useSaveContext(target);
  const [drafts, firstDate, startsWithNextDose] = useWatch({
    name: ['schedules', 'firstDate', 'startsWithNextDose'],
  });
  const schedules = drafts.map(draft => parseScheduleDraft(draft).schedule);
  const isComplete = schedules.length > 0 && schedules.every(Boolean);
  const plan =
    medication && isComplete
      ? planScheduleEdit({
          medication,
          baseMedication: target.baseMedication,
          fields: { schedules, firstDate, startsWithNextDose },
          ...context,
        })
      : null;
  const savedMedication = {
    id: medication?.id,
    schedules: (plan ?? medication)?.schedules ?? schedules.filter(Boolean),
    trackedFrom: medication
      ? medication.trackedFrom
      : startsWithNextDose && context.now,
  };
  const fromDate = max([
    today,
    ...currentHolds.map(
      ({ endsAt }) => endsAt && toLocalDate(endsAt, context.timeZone),
    ),
  ]);

  return {
    schedules,
    isComplete,
    plan,
    currentHolds,
    todayDoses: listOpenDoses(savedMedication, today, context),
    listNextDoseDates: (items = savedMedication.schedules) =>
      listNextOpenDates(
        { ...savedMedication, schedules: items },
        fromDate,
        context,
      ),
  };
}
