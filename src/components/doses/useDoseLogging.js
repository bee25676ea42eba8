import { createUntimedDose } from '../../domain/doses/asNeededDoses';
import { useAction } from '../../hooks/useAction';
import { useFormatters } from '../../hooks/useFormatters';
import { usePatient } from '../../hooks/usePatient';
import { useServices } from '../../hooks/useServices';
import { useMissingWriteConfirmation } from '../sync/useMissingWriteConfirmation';
import { useLogAnnouncement } from './useLogAnnouncement';
import { useLogQuestions } from './useLogQuestions';

/**
 * Returns `logGiven(dose)`, `logSkipped(dose)`, `logAllGiven(doses)` and `logAsNeeded(medication)`.
 * Each asks the questions that apply, offers one Undo, and resolves to whether it logged anything.
 */
export function useDoseLogging() {
  const { id: patientId } = usePatient();
  const { doses: doseService } = useServices();
  const formatters = useFormatters();
  const { chooseTime, chooseAmount, confirmWarnings } = useLogQuestions();
  const confirmMissingWrites = useMissingWriteConfirmation();
  const announceLogs = useLogAnnouncement();
  const [runAction] = useAction();

  // `chooseTime` has already asked about a late dose.
  async function confirmOtherWarnings(warnings, doseLog) {
    const otherWarnings = warnings.filter(({ type }) => type !== 'late');
    return (
      otherWarnings.length === 0 || confirmWarnings(otherWarnings, doseLog)
    );
  }

  async function saveGivenLog(pressedDose) {
    const { dose, givenAt } = (await chooseTime(pressedDose)) ?? {};
    const amount =
      dose &&
      (await confirmMissingWrites(dose)) &&
      (await chooseAmount(dose, givenAt));
    return (
      amount &&
      doseService.logDose({
        patientId,
        dose,
        status: 'given',
        fields: { givenAt, ...amount },
        confirmWarnings: confirmOtherWarnings,
      })
    );
  }

  async function saveSkippedLog(dose) {
    const doseLog = await doseService.logDose({
      patientId,
      dose,
      status: 'skipped',
    });
    // A skip settles no amount, so its snackbar still states every version.
    return { ...doseLog, versions: dose.versions };
  }

  async function logDoses(doses, saveLog) {
    const doseLogs = [];
    await runAction(async () => {
      // One at a time, so that each dose is checked against the logs before it.
      for (const dose of doses) {
        const doseLog = await saveLog(dose);
        if (doseLog) {
          doseLogs.push(doseLog);
        }
      }
    });
    announceLogs(doseLogs, doses.length);
    return doseLogs.length > 0;
  }

  return {
    logGiven: dose => logDoses([dose], saveGivenLog),
    logSkipped: dose => logDoses([dose], saveSkippedLog),
    logAllGiven: doses => logDoses(doses, saveGivenLog),
    logAsNeeded: medication =>
      logDoses([createUntimedDose(medication, formatters)], saveGivenLog),
  };
}
