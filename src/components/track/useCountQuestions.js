import sortBy from 'lodash/sortBy';
import { formatNumber } from '../../domain/format/numbers';
import {
  COUNT_FIELDS,
  formatCountInBothUnits,
  formatCountReading,
  getOtherCountUnit,
  toStoredCount,
} from '../../domain/tracking/bloodCounts';
import { isUnitAmbiguous } from '../../domain/tracking/countChecks';
import { useDialogs } from '../../hooks/useDialogs';

/**
 * Returns the dialogs that resolve ambiguous counts before a save. `askCountUnit` resolves to the chosen
 * unit or null, and `confirmAncAboveWbc` to a boolean.
 */
export function useCountQuestions() {
  const { chooseOption, confirm } = useDialogs();

  function askCountUnit({ name, typedValue, unit }) {
    // The unit in which `typedValue` is unambiguous sorts first.
    const candidates = sortBy(
      [unit, getOtherCountUnit(name, unit)],
      candidate => isUnitAmbiguous({ name, typedValue, unit: candidate }),
    );
    const options = candidates.map(candidate => {
      const storedValue = toStoredCount(typedValue, candidate);
      const otherUnit = getOtherCountUnit(name, candidate);
      return {
        value: candidate,
        icon: 'radiobox-blank',
        label: formatCountReading(storedValue, candidate),
        description: `Same as ${formatCountReading(storedValue, otherUnit)}`,
      };
    });
    return chooseOption({
      title: `${COUNT_FIELDS[name].label} ${formatNumber(typedValue)}: which unit?`,
      message:
        'This number can be read two ways. Choose the one on the lab report.',
      options,
    });
  }

  function confirmAncAboveWbc({ anc, wbc }, unit) {
    return confirm({
      title: 'ANC is higher than WBC',
      message: [
        `ANC ${formatCountInBothUnits(anc, 'anc', unit)}`,
        `WBC ${formatCountInBothUnits(wbc, 'wbc', unit)}`,
        '',
        'ANC is a part of WBC, so a number or a unit may be mistyped.',
      ].join('\n'),
      icon: 'alert-outline',
      confirmLabel: 'Save as entered',
      cancelLabel: 'Check the numbers',
      isCautionary: true,
    });
  }

  return { askCountUnit, confirmAncAboveWbc };
}
