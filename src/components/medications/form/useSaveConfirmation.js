import { describeSchedule } from '../../../domain/format/doseFormats';
import { formatList } from '../../../domain/format/text';
import {
  hasScheduleChanges,
  planScheduleEdit,
} from '../../../domain/medications/medicationEdits';
import { listCurrentSchedules } from '../../../domain/medications/medications';
import {
  METHOTREXATE_INTERVAL_DAY_COUNT,
  findMethotrexateWarning,
  findSameNameMedication,
} from '../../../domain/medications/medicationWarnings';
import { addDays } from '../../../domain/time/dates';
import { useAdapters } from '../../../hooks/useAdapters';
import { useDialogs } from '../../../hooks/useDialogs';
import { useFormatters } from '../../../hooks/useFormatters';
import {
  useRecord,
  useRecords,
  useRecordsInRange,
} from '../../../hooks/useRecords';

const DESCRIBED_SCHEDULE_COUNT = 2;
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

function describeCurrentSchedules(medication, formatters) {
  return listCurrentSchedules(medication, formatters.today)
    .slice(0, DESCRIBED_SCHEDULE_COUNT)
    .map(schedule => describeSchedule(schedule, formatters))
    .join('; ');
}

function describeSameName(other, formatters) {
  return {
    title: `${other.name} is already on the list`,
    message: `It is entered as ${describeCurrentSchedules(other, formatters)}. With both entries, the doses of both are shown as due.`,
  };
}

function describeConcurrentEdit(medication, formatters) {
  const schedules = describeCurrentSchedules(medication, formatters);
  return {
    title: 'The schedule changed while you were editing',
    message: `It is now ${schedules || 'ended'}. Saving replaces that with what you entered.`,
  };
}

/**
 * Returns `confirmSave(fields)`, which resolves to whether the user accepts each warning about the
 * form's `fields`. `baseMedication` is the record being edited, if any, as it was when the form opened.
 */
export function useSaveConfirmation(baseMedication) {
  const { confirm } = useDialogs();
  const { hapticFeedback } = useAdapters();
  const formatters = useFormatters();
  const { today, timeZone } = formatters;
  const medications = useRecords('medication');
  const storedMedication = useRecord('medication', baseMedication?.id);
  // Twice the interval, because a log is stored under its scheduled day and may be given later.
  const fromDate = addDays(today, -2 * METHOTREXATE_INTERVAL_DAY_COUNT);
  const doseLogs = useRecordsInRange('doseLog', fromDate, null);

  function listWarnings(fields) {
    const context = { medications, doseLogs, timeZone, today };
    const plan =
      storedMedication &&
      planScheduleEdit({
        ...context,
        medication: storedMedication,
        baseMedication,
        schedules: fields.schedules,
      });
    const replacesOtherEdit =
      plan &&
      hasScheduleChanges({
        ...context,
        medication: { schedules: baseMedication.schedules },
        schedules: storedMedication.schedules,
      });
    const { schedules } = plan ?? storedMedication ?? fields;
    const medication = { ...fields, id: storedMedication?.id, schedules };
    const sameName = findSameNameMedication({ ...context, medication });
    const methotrexate = findMethotrexateWarning({ ...context, medication });
    return [
      replacesOtherEdit && describeConcurrentEdit(storedMedication, formatters),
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
        isCautionary: true,
      });
      if (!isConfirmed) {
        return false;
      }
    }
    return true;
  };
}
