import groupBy from 'lodash/groupBy';
import isEqual from 'lodash/isEqual';
import uniq from 'lodash/uniq';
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
import { formatDoseAmount } from '../../domain/format/doseFormats';
import { formatList } from '../../domain/format/text';
import { getLogVersions } from '../../domain/medications/scheduleVersions';
import { describeDoseVersions } from '../../domain/medications/versionDescriptions';
import { useAdapters } from '../../hooks/useAdapters';
import { useDialogs } from '../../hooks/useDialogs';
import { usePatient } from '../../hooks/usePatient';
import { selectNearbyDoses } from '../../store/selectors/doseSelectors';
import { useDescriptionContext } from '../sync/useDescriptionContext';

const NEW_LOG_TEXTS = {
  closingLine:
    'If you already gave this one, log it. If you are unsure, ask your care team.',
  confirmLabel: 'Log as given',
  cancelLabel: 'Don’t log it',
};
const CORRECTION_TEXTS = {
  closingLine: 'Save this time only if it is when the dose was given.',
  confirmLabel: 'Save this time',
  cancelLabel: 'Go back',
};

function toAmountOption(source, description) {
  const value = pickAmount(source);
  return { value, label: formatDoseAmount(value), description };
}

/** Lists one option for each distinct amount among `versions`, with its authors. */
function listVersionOptions(versions, { getCaregiverName }) {
  const groups = groupBy(
    versions.filter(version => version.doseAmount !== null),
    formatDoseAmount,
  );
  return Object.values(groups).map(group => {
    const names = uniq(group.map(({ by }) => getCaregiverName(by)));
    return toAmountOption(group[0], `As ${formatList(names)} entered it`);
  });
}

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
    const doses = selectNearbyDoses(
      store.getState(),
      patientId,
      dose.medicationId,
      now,
    );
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

  function askAmount(message, options) {
    return chooseOption({
      title: 'Which amount was given?',
      message,
      isGuarded: true,
      options,
    });
  }

  async function chooseAmount(dose, givenAt) {
    const medication = context.findRecord('medication', dose.medicationId);
    const versions =
      medication && getLogVersions(medication, dose, context.today);
    if (versions) {
      return askAmount(
        describeDoseVersions(dose, versions, context),
        listVersionOptions(versions, context),
      );
    }
    const amount = getAmountAt({
      dose,
      medication,
      instant: givenAt,
      timeZone,
    });
    if (isEqual(amount, pickAmount(dose))) {
      return amount;
    }
    return askAmount(`The amount of ${dose.medicationName} was changed.`, [
      toAmountOption(
        amount,
        `The amount ${formatTimePhrase(givenAt, context)}`,
      ),
      toAmountOption(dose, 'The amount shown for this dose'),
    ]);
  }

  function confirmWarnings(warnings, doseLog) {
    const { title, lines } = describeLogWarnings(warnings, doseLog, context);
    const { closingLine, ...labels } = doseLog.loggedAt
      ? CORRECTION_TEXTS
      : NEW_LOG_TEXTS;
    hapticFeedback.notifyWarning();
    return confirm({
      title,
      message: `${lines.join('\n')}\n\n${closingLine}`,
      icon: 'alert-outline',
      isCautionary: true,
      ...labels,
    });
  }

  return { chooseTime, chooseAmount, confirmWarnings };
}
