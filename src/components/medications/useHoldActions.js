import { useNavigation } from '@react-navigation/native';
import max from 'lodash/max';
import min from 'lodash/min';
import { joinSentences } from '../../domain/format/text';
import { describeCurrentSchedules } from '../../domain/medications/scheduleDescriptions';
import { addMinutes } from '../../domain/time/dates';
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
import { useHoldChangeMessage } from './useHoldChangeMessage';
import { useHoldCreation } from './useHoldCreation';
import { useLastGivenAt } from './useLastGivenAt';

const OFFERED_DAY_COUNT = 4;

/** Returns `skipDay()`, `cancelHold(hold)` and `resumeDoses()`, each with its confirmation and snackbar. */
export function useHoldActions(medication) {
  const { patientId, id: medicationId, name, schedules } = medication;
  const navigation = useNavigation();
  const now = useNow();
  const lastGivenAt = useLastGivenAt(medicationId);
  const describeChange = useHoldChangeMessage(medication);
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
    now,
  });

  async function askForDay() {
    const dates = listNextDates(
      schedules,
      today,
      OFFERED_DAY_COUNT + holds.length,
    )
      .filter(date => !isDayHeld(holds, date, { timeZone, now }))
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
    const { startsAt, endsAt } = getDayPeriod(date, timeZone);
    const afterLastDose = lastGivenAt && addMinutes(lastGivenAt, 1);
    await createHold(
      { startsAt: min([max([startsAt, afterLastDose]), endsAt]), endsAt },
      `Day skipped: ${formatDay(date)}`,
    );
  }

  async function cancelHold(hold) {
    const isConfirmed = await confirm({
      title: 'Cancel this hold?',
      message:
        hold.startsAt > now
          ? `${name} will be due as usual: ${formatHoldPeriod(hold, formatters)}.`
          : joinSentences([
              'This is for a hold that was entered by mistake: it is removed for everyone.',
              describeChange(hold, null),
            ]),
      confirmLabel: 'Cancel the hold',
      cancelLabel: 'Keep it',
    });
    if (isConfirmed) {
      await medications.cancelHold({ patientId, holdId: hold.id });
      showSnackbar('Hold cancelled');
    }
  }

  async function resumeDoses() {
    const answer = await chooseOption({
      title: `Resume ${name}?`,
      message:
        'Doses are due again from now on, for everyone on the team. Those that were held stay held.',
      isGuarded: true,
      options: [
        {
          value: 'same',
          label: 'Resume now',
          description: describeCurrentSchedules(medication, formatters),
          icon: 'play',
          tone: 'primary',
        },
        {
          value: 'different',
          label: 'Resume with a different amount',
          description: 'It stays on hold until you save',
          icon: 'pencil-outline',
          tone: 'primary',
        },
      ],
    });
    if (answer === 'different') {
      navigation.navigate('MedicationForm', { medicationId, isResuming: true });
    } else if (answer === 'same') {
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
