import uniq from 'lodash/uniq';
import { formatDose } from '../../../domain/format/doseFormats';
import { formatList } from '../../../domain/format/text';
import { planScheduleEdit } from '../../../domain/medications/medicationEdits';
import { listRespelledNames } from '../../../domain/medications/medicationNames';
import { listChangedElapsedDoses } from '../../../domain/medications/savePreview';
import { getScheduleVersions } from '../../../domain/medications/scheduleVersions';
import { useDialogs } from '../../../hooks/useDialogs';
import { useFormatters } from '../../../hooks/useFormatters';
import { useSaveConfirmation } from './useSaveConfirmation';
import { useSaveContext } from './useSaveContext';

function formatAmounts(doses) {
  return formatList(
    uniq(doses.map(dose => formatDose(dose.doseAmount, dose.doseUnit))),
  );
}

/**
 * Returns `askSaveQuestions(fields)`, which asks about a near spelling, each warning and today's
 * elapsed doses. It resolves to `fields` with the answers, or to null on a cancel.
 */
export function useSaveQuestions(target) {
  const { baseMedication } = target;
  const { chooseOption } = useDialogs();
  const confirmSave = useSaveConfirmation(target);
  const { today, formatClockTime } = useFormatters();
  const { medication, context } = useSaveContext(target);

  function askName({ name }) {
    const names = name === baseMedication?.name ? [] : listRespelledNames(name);
    if (names.length === 0) {
      return name;
    }
    return chooseOption({
      isGuarded: true,
      title: `Did you mean ${names.join(' or ')}?`,
      message:
        'Compare it with the label. Different drugs can have similar names.',
      options: [
        ...names.map(value => ({
          value,
          label: `Use “${value}”`,
          icon: 'spellcheck',
        })),
        { value: name, label: `Keep “${name}”`, icon: 'pencil-outline' },
      ],
    });
  }

  function listChanges(fields) {
    // Two versions leave no old amount to keep.
    if (
      !medication ||
      fields.schedules.length === 0 ||
      getScheduleVersions(medication, today)
    ) {
      return [];
    }
    const plan = planScheduleEdit({
      medication,
      baseMedication,
      fields: { ...fields, startsWithNextDose: false },
      ...context,
    });
    return plan
      ? listChangedElapsedDoses(medication, plan.schedules, context)
      : [];
  }

  function askStartsWithNextDose(fields) {
    const changes = listChanges(fields);
    if (changes.length === 0) {
      return fields.startsWithNextDose;
    }
    const doses = changes.map(change => change.dose);
    const times = formatList(
      doses.map(dose => formatClockTime(dose.scheduledTime)),
    );
    return chooseOption({
      title: 'When does the new amount start?',
      message: `Not logged yet today: ${times}.`,
      isGuarded: true,
      options: [
        {
          value: true,
          label: 'With the next dose',
          description: `${times} stays ${formatAmounts(doses)}`,
          icon: 'clock-outline',
        },
        {
          value: false,
          label: 'Including earlier today',
          description: `${times} becomes ${formatAmounts(changes.map(change => change.newDose))}`,
          icon: 'history',
        },
      ],
    });
  }

  return async function askSaveQuestions(enteredFields) {
    const name = await askName(enteredFields);
    const fields = name && (await confirmSave({ ...enteredFields, name }));
    const startsWithNextDose = fields && (await askStartsWithNextDose(fields));
    return startsWithNextDose === null
      ? null
      : { ...fields, startsWithNextDose };
  };
}
