import isEqual from 'lodash/isEqual';
import { useStore } from 'react-redux';
import { getAmountAt, pickAmount } from '../../domain/doses/doseAmounts';
import {
  describeDose,
  formatDoseDayAndTime,
  formatTimePhrase,
} from '../../domain/doses/doseDescriptions';
import { isAwaitingLog } from '../../domain/doses/doses';
import {
  findNearerDose,
  isImplausiblyLate,
} from '../../domain/doses/doseTiming';
import { describeLogWarnings } from '../../domain/doses/warningDescriptions';
import { formatDose } from '../../domain/format/doseFormats';
import { useAdapters } from '../../hooks/useAdapters';
import { useDialogs } from '../../hooks/useDialogs';
import { usePatient } from '../../hooks/usePatient';
import { selectRecord } from '../../store/selectors';
import { selectNearbyDoses } from '../../store/selectors/doseSelectors';
import { useDescriptionContext } from '../sync/useDescriptionContext';

const CLOSING_LINE =
  'If you already gave this one, log it. If you are unsure, ask your care team.';

/**
 * Returns the questions that can precede a Given log. Each resolves at once if it does not apply.
 * - `chooseTime(dose)` resolves to `{dose, givenAt}`, possibly with a nearer dose, or null.
 * - `chooseAmount(dose, givenAt)` resolves to `{doseAmount, doseUnit}` or null.
 * - `confirmWarnings(warnings, doseLog)` is the callback of the dose service.
 */
export function useLogQuestions() {
  const store = useStore();
  const { id: patientId, timeZone } = usePatient();
  const { clock, hapticFeedback } = useAdapters();
  const { chooseOption, confirm } = useDialogs();
  const context = useDescriptionContext();

  async function chooseTime(dose) {
    const now = clock.getNow();
    const justNow = { dose, givenAt: now };
    if (!dose.scheduledTime) {
      return justNow;
    }
    const doses = selectNearbyDoses(store.getState(), patientId, now);
    if (!isImplausiblyLate({ dose, doses, instant: now, timeZone })) {
      return justNow;
    }
    const nearerDose = findNearerDose({ dose, doses, instant: now });
    return chooseOption({
      title: 'When was it given?',
      message: describeDose(dose, context),
      isGuarded: true,
      options: [
        {
          value: { dose, givenAt: dose.scheduledAt },
          label: 'It was given on time',
          description: `Logs it ${formatTimePhrase(dose.scheduledAt, context)}`,
          icon: 'clock-check-outline',
        },
        {
          value: justNow,
          label: 'It was given just now',
          description: `Logs it late, ${formatTimePhrase(now, context)}`,
          icon: 'clock-alert-outline',
        },
        nearerDose &&
          isAwaitingLog(nearerDose) && {
            value: { dose: nearerDose, givenAt: now },
            label: `I meant the dose of ${formatDoseDayAndTime(nearerDose, context)}`,
            description: 'Logs that one now, and leaves this one unlogged',
            icon: 'swap-horizontal',
          },
      ].filter(Boolean),
    });
  }

  async function chooseAmount(dose, givenAt) {
    const shownAmount = pickAmount(dose);
    const amount = getAmountAt({
      dose,
      medication: selectRecord(
        store.getState(),
        patientId,
        'medication',
        dose.medicationId,
      ),
      instant: givenAt,
      timeZone,
    });
    if (isEqual(amount, shownAmount)) {
      return amount;
    }
    const toOption = (value, description) => ({
      value,
      label: formatDose(value.doseAmount, value.doseUnit),
      description,
    });
    return chooseOption({
      title: 'Which amount was given?',
      message: `The amount of ${dose.medicationName} was changed.`,
      isGuarded: true,
      options: [
        toOption(amount, `The amount ${formatTimePhrase(givenAt, context)}`),
        toOption(shownAmount, 'The amount shown for this dose'),
      ],
    });
  }

  function confirmWarnings(warnings, doseLog) {
    const { title, lines } = describeLogWarnings(warnings, doseLog, context);
    hapticFeedback.notifyWarning();
    return confirm({
      title,
      message: [...lines, CLOSING_LINE].join('\n'),
      icon: 'alert-outline',
      isCautionary: true,
      confirmLabel: 'Log as given',
      cancelLabel: 'Don’t log it',
    });
  }

  return { chooseTime, chooseAmount, confirmWarnings };
}
