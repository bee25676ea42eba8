import uniqBy from 'lodash/uniqBy';
import { useStore } from 'react-redux';
import { pickAmount } from '../../domain/doses/doseAmounts';
import { formatDoseAmount } from '../../domain/format/doseFormats';
import { getLogVersions } from '../../domain/medications/scheduleVersions';
import { useCaregiverName } from '../../hooks/useCaregiverName';
import { useDialogs } from '../../hooks/useDialogs';
import { usePatient } from '../../hooks/usePatient';
import { useToday } from '../../hooks/useToday';
import { selectRecord } from '../../store/selectors';

/**
 * Returns `askGivenAmount(dose)`. It resolves to `{}` at once unless the dose's schedule has
 * unresolved versions; then to the chosen `{doseAmount, doseUnit}`, or to null on a cancel.
 */
export function useGivenAmountQuestion() {
  const store = useStore();
  const { id: patientId } = usePatient();
  const { chooseOption } = useDialogs();
  const getCaregiverName = useCaregiverName();
  const today = useToday();

  return async function askGivenAmount(dose) {
    const medication = selectRecord(
      store.getState(),
      patientId,
      'medication',
      dose.medicationId,
    );
    const versions = medication && getLogVersions(medication, dose, today);
    if (!versions) {
      return {};
    }
    const options = versions
      .filter(version => version.doseAmount !== null)
      .map(version => ({
        value: pickAmount(version),
        label: formatDoseAmount(version),
        description: `As ${getCaregiverName(version.by)} entered it`,
      }));
    return chooseOption({
      title: 'Which amount was given?',
      message: `${medication.name} has two versions: ${formatDoseAmount({ versions })}. If you haven’t given it yet, check the label or ask your care team first.`,
      options: uniqBy(options, 'label'),
    });
  };
}
