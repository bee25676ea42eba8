import takeRight from 'lodash/takeRight';
import { useStore } from 'react-redux';
import { LIMITS } from '../../../config/limits';
import {
  findEarlyCycleWarning,
  getCycleDayCount,
} from '../../../domain/medications/cycleWarnings';
import {
  hasScheduleChanges,
  planScheduleEdit,
} from '../../../domain/medications/medicationEdits';
import {
  METHOTREXATE_INTERVAL_DAY_COUNT,
  findMethotrexateWarning,
  listSameNameMedications,
} from '../../../domain/medications/medicationWarnings';
import {
  describeConcurrentEdit,
  describeEarlyCycleWarning,
  describeMethotrexateWarning,
  describeSameName,
} from '../../../domain/medications/saveQuestions';
import { addDays } from '../../../domain/time/dates';
import { useAdapters } from '../../../hooks/useAdapters';
import { useDialogs } from '../../../hooks/useDialogs';
import { useFormatters } from '../../../hooks/useFormatters';
import { usePatient } from '../../../hooks/usePatient';
import { useRecords } from '../../../hooks/useRecords';
import { selectRecordsInRange } from '../../../store/selectors';
import { useSaveContext } from './useSaveContext';

const CHECK_REQUEST = 'Check the label or ask your care team before saving.';
// Twice the interval, because a log is stored under its scheduled day and may be given later.
const MINIMUM_LOG_DAY_COUNT = 2 * METHOTREXATE_INTERVAL_DAY_COUNT;

/**
 * Returns `confirmSave(fields)`. It resolves to null if the user declines a warning, and otherwise
 * to `fields` with the record of what was confirmed. `target` is that of `useSaveContext`.
 */
export function useSaveConfirmation(target) {
  const { baseMedication } = target;
  const store = useStore();
  const { id: patientId } = usePatient();
  const { confirm } = useDialogs();
  const { hapticFeedback } = useAdapters();
  const formatters = useFormatters();
  const { today, timeZone } = formatters;
  const medications = useRecords('medication');
  const { medication: stored, context } = useSaveContext(target);

  function listDrugWarnings(medication) {
    const dayCount = Math.max(
      MINIMUM_LOG_DAY_COUNT,
      getCycleDayCount(medication, today),
    );
    const doseLogs = selectRecordsInRange(
      store.getState(),
      patientId,
      'doseLog',
      addDays(today, -dayCount),
      null,
    );
    const options = { medication, medications, doseLogs, timeZone, today };
    const methotrexate = findMethotrexateWarning(options);
    const earlyCycle = findEarlyCycleWarning({
      ...options,
      oldSchedules: stored?.schedules ?? [],
    });
    return [
      methotrexate && describeMethotrexateWarning(methotrexate, formatters),
      earlyCycle &&
        describeEarlyCycleWarning(earlyCycle, medication.name, formatters),
    ].filter(Boolean);
  }

  async function confirmEach(warnings) {
    for (const {
      title,
      message,
      confirmLabel = 'I checked, save it',
    } of warnings) {
      hapticFeedback.notifyWarning();
      const isConfirmed = await confirm({
        icon: 'alert-outline',
        title,
        message: `${message} ${CHECK_REQUEST}`,
        confirmLabel,
        cancelLabel: 'Go back',
        isCautionary: true,
      });
      if (!isConfirmed) {
        return false;
      }
    }
    return true;
  }

  return async function confirmSave(fields) {
    if (fields.schedules.length === 0) {
      return fields;
    }
    const plan =
      stored &&
      planScheduleEdit({
        medication: stored,
        baseMedication,
        fields,
        ...context,
      });
    const replacesOtherEdit =
      plan &&
      hasScheduleChanges(baseMedication.schedules, stored.schedules, today);
    const { schedules } = plan ?? stored ?? fields;
    const medication = { ...stored, ...fields, schedules };
    const sameDrugs = listSameNameMedications({
      medication,
      medications,
      today,
    });
    const isConfirmed = await confirmEach([
      ...(replacesOtherEdit
        ? [describeConcurrentEdit(stored, formatters)]
        : []),
      ...sameDrugs.map(other => describeSameName(other, formatters)),
      ...listDrugWarnings(medication),
    ]);
    if (!isConfirmed) {
      return null;
    }
    const intendedIds = [
      ...(stored?.intendedWithMedicationIds ?? []),
      ...sameDrugs.map(({ id }) => id),
    ];
    return {
      ...fields,
      ...(replacesOtherEdit && { resolvedVersionRevision: stored.revision }),
      ...(sameDrugs.length > 0 && {
        intendedWithMedicationIds: takeRight(
          intendedIds,
          LIMITS.intendedMedicationCount,
        ),
      }),
    };
  };
}
