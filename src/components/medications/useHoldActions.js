import { UserFacingError } from '../../domain/errors';
import {
  formatHoldPeriod,
  getDayPeriod,
  isDayHeld,
} from '../../domain/medications/holds';
import { listOpenHolds } from '../../domain/medications/medications';
import { hasDosesOn, listNextDates } from '../../domain/medications/schedules';
import { useAction } from '../../hooks/useAction';
import { useDialogs } from '../../hooks/useDialogs';
import { useFormatters } from '../../hooks/useFormatters';
import { useNow } from '../../hooks/useNow';
import { useRecords } from '../../hooks/useRecords';
import { useServices } from '../../hooks/useServices';
import { useSnackbar } from '../../hooks/useSnackbar';
import { useHoldCreation } from './useHoldCreation';

const OFFERED_DAY_COUNT = 4;

/** Returns `skipDay()`, `cancelHold(hold)` and `resumeDoses()`, each with its confirmation and snackbar. */
export function useHoldActions(medication) {
  const { patientId, id: medicationId, name, schedules } = medication;
  const { medications } = useServices();
  const createHold = useHoldCreation(medicationId);
  const { chooseOption, confirm, pickDate } = useDialogs();
  const { showSnackbar } = useSnackbar();
  const [runAction] = useAction();
  const formatters = useFormatters();
  const { today, timeZone, formatDay } = formatters;
  const holds = listOpenHolds({
    medicationId,
    medicationHolds: useRecords('medicationHold'),
    now: useNow(),
  });

  async function askForDay() {
    const dates = listNextDates(
      schedules,
      today,
      OFFERED_DAY_COUNT + holds.length,
    )
      .filter(date => !isDayHeld(holds, date, timeZone))
      .slice(0, OFFERED_DAY_COUNT);
    const answer = await chooseOption({
      title: 'Skip which day?',
      message: `${name} won’t be due that day, and nobody is reminded.`,
      options: [
        ...dates.map(date => ({ value: date, label: formatDay(date) })),
        { value: 'other', label: 'Another day' },
      ],
    });
    return answer === 'other'
      ? pickDate({ title: 'Day to skip', value: today, minimumDate: today })
      : answer;
  }

  async function skipDay() {
    const date = await askForDay();
    if (!date) {
      return;
    }
    if (!schedules.some(schedule => hasDosesOn(schedule, date))) {
      throw new UserFacingError(
        `${name} has no dose on that day (${formatDay(date)}), so nothing was skipped.`,
      );
    }
    await createHold(
      getDayPeriod(date, timeZone),
      `Day skipped: ${formatDay(date)}`,
    );
  }

  async function cancelHold(hold) {
    const isConfirmed = await confirm({
      title: 'Cancel this hold?',
      message: `${name} will be due as usual: ${formatHoldPeriod(hold, formatters)}.`,
      confirmLabel: 'Cancel the hold',
      cancelLabel: 'Keep it',
    });
    if (isConfirmed) {
      await medications.cancelHold({ patientId, holdId: hold.id });
    }
  }

  async function resumeDoses() {
    const isConfirmed = await confirm({
      title: `Resume ${name}?`,
      message:
        'Doses are due again from now on, for everyone on the team. Those that were held stay held.',
      confirmLabel: 'Resume now',
      cancelLabel: 'Keep on hold',
    });
    if (isConfirmed) {
      await medications.resumeMedication({ patientId, medicationId });
      showSnackbar(`${name} resumed`);
    }
  }

  return {
    skipDay: () => runAction(skipDay),
    cancelHold: hold => runAction(() => cancelHold(hold)),
    resumeDoses: () => runAction(resumeDoses),
  };
}
