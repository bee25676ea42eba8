import { addDays } from '../../../domain/dates';
import { describeSchedule } from '../../../domain/doseFormats';
import { planScheduleEdit } from '../../../domain/medicationEdits';
import { listCurrentSchedules } from '../../../domain/medications';
import {
  METHOTREXATE_INTERVAL_DAY_COUNT,
  findMethotrexateWarning,
  findSameNameMedication,
} from '../../../domain/medicationWarnings';
import { formatList } from '../../../domain/text';
import { useAdapters } from '../../../hooks/useAdapters';
import { useDialogs } from '../../../hooks/useDialogs';
import { useFormatters } from '../../../hooks/useFormatters';
import { useRecords, useRecordsInRange } from '../../../hooks/useRecords';

const CHECK_REQUEST = 'Check the label or ask your care team before saving.';

function describeMethotrexateWarning({ type, dates }, { formatShortDate }) {
  return type === 'asNeeded'
    ? {
        title: 'Methotrexate as needed?',
        message: 'This would let it be given by mouth on any day.',
      }
    : {
        title: 'Methotrexate on more than one day a week?',
        message: `It would be given by mouth on ${dates.length} days in one week: ${formatList(dates.map(formatShortDate))}.`,
      };
}

function describeSameName(other, formatters) {
  const sentences = listCurrentSchedules(other, formatters.today)
    .slice(0, 2)
    .map(schedule => describeSchedule(schedule, formatters));
  return {
    title: `${other.name} is already on the list`,
    message: `It is entered as ${sentences.join(
      '; ',
    )}. With both entries, the doses of both are shown as due.`,
  };
}

/**
 * Returns `confirmSave(fields)`, which resolves to whether the user accepts each warning about the
 * form's `fields`. `storedMedication` is the record being edited, if any.
 */
export function useSaveConfirmation(storedMedication) {
  const { confirm } = useDialogs();
  const { hapticFeedback } = useAdapters();
  const formatters = useFormatters();
  const { today, timeZone } = formatters;
  const medications = useRecords('medication');
  // Twice the interval, because a log is stored under its scheduled day and may be given later.
  const fromDate = addDays(today, -2 * METHOTREXATE_INTERVAL_DAY_COUNT);
  const doseLogs = useRecordsInRange('doseLog', fromDate, null);

  function listWarnings(fields) {
    const context = { medications, doseLogs, timeZone, today };
    const schedules = storedMedication
      ? (planScheduleEdit({
          ...context,
          medication: storedMedication,
          schedules: fields.schedules,
        })?.schedules ?? storedMedication.schedules)
      : fields.schedules;
    const medication = { ...fields, id: storedMedication?.id, schedules };
    const sameName = findSameNameMedication({ ...context, medication });
    const methotrexate = findMethotrexateWarning({ ...context, medication });
    return [
      sameName && describeSameName(sameName, formatters),
      methotrexate && describeMethotrexateWarning(methotrexate, formatters),
    ].filter(Boolean);
  }

  return async function confirmSave(fields) {
    const warnings = fields.schedules.length > 0 ? listWarnings(fields) : [];
    for (const { title, message } of warnings) {
      hapticFeedback.notifyWarning();
      const isConfirmed = await confirm({
        icon: 'alert-outline',
        title,
        message: `${message} ${CHECK_REQUEST}`,
        confirmLabel: 'I checked, save it',
        cancelLabel: 'Go back',
        isDestructive: true,
      });
      if (!isConfirmed) {
        return false;
      }
    }
    return true;
  };
}
