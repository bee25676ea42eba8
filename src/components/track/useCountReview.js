import sortBy from 'lodash/sortBy';
import { formatNumber } from '../../domain/format/numbers';
import {
  COUNT_FIELDS,
  calculateAnc,
  formatCountInBothUnits,
  formatCountReading,
  getOtherCountUnit,
  toStoredCount,
} from '../../domain/tracking/bloodCounts';
import {
  findAbsoluteCountUnit,
  isAncAboveWbc,
  isAncInconsistent,
  isUnitAmbiguous,
} from '../../domain/tracking/countChecks';
import { useDialogs } from '../../hooks/useDialogs';
import {
  hasChangedAncInputs,
  listAmbiguousCounts,
  readAncInputs,
  toCountInput,
} from '../../schemas/bloodCount';

const AMBIGUITY_MESSAGE =
  'This number can be read two ways. Choose the one on the lab report.';
const OPTION_ICON = 'radiobox-blank';

function createUnitDialog({ name, typedValue, unit, isBound }) {
  // The unit in which `typedValue` is unambiguous sorts first.
  const candidates = sortBy([unit, getOtherCountUnit(name, unit)], candidate =>
    isUnitAmbiguous({ name, typedValue, unit: candidate }),
  );
  return {
    title: `${COUNT_FIELDS[name].label} ${formatNumber(typedValue)}: which unit?`,
    message: AMBIGUITY_MESSAGE,
    options: candidates.map(candidate => {
      const count = { value: toStoredCount(typedValue, candidate), isBound };
      return {
        value: candidate,
        icon: OPTION_ICON,
        label: formatCountReading(count, candidate),
        description: `Same as ${formatCountReading(count, getOtherCountUnit(name, candidate))}`,
      };
    }),
  };
}

function createNeutrophilDialog({ wbc, neutrophilPct }, unit) {
  const absoluteCount = { value: toStoredCount(neutrophilPct, unit) };
  const describeAnc = anc => `ANC ${formatCountInBothUnits(anc, 'anc', unit)}`;
  return {
    title: `Neutrophils ${formatNumber(neutrophilPct)}: a count or a percentage?`,
    message: AMBIGUITY_MESSAGE,
    options: [
      {
        value: 'count',
        icon: OPTION_ICON,
        label: `A count: ${formatCountReading(absoluteCount, unit)}`,
        description: describeAnc(absoluteCount),
      },
      {
        value: 'percentage',
        icon: OPTION_ICON,
        label: `A percentage: ${formatNumber(neutrophilPct)}%`,
        description: describeAnc(calculateAnc(wbc, neutrophilPct)),
      },
    ],
  };
}

/** Returns the `{title, lines}` of the contradiction among the ANC's inputs, or null. */
function describeAncContradiction(inputs, unit) {
  const { anc, wbc, neutrophilPct } = inputs;
  const formatCells = count => formatCountInBothUnits(count, 'anc', unit);
  if (isAncAboveWbc(inputs)) {
    return {
      title: 'ANC is higher than WBC',
      lines: [
        `ANC ${formatCells(anc)}`,
        `WBC ${formatCells(wbc)}`,
        '',
        'ANC is a part of WBC, so a number or a unit may be mistyped.',
      ],
    };
  }
  if (isAncInconsistent(inputs)) {
    return {
      title: 'These numbers give two different ANCs',
      lines: [
        `Entered: ${formatCells(anc)}`,
        `From WBC and ${formatNumber(neutrophilPct)}%: ${formatCells(calculateAnc(wbc, neutrophilPct))}`,
        '',
        'A number or a unit may be mistyped.',
      ],
    };
  }
  return null;
}

/**
 * Returns `reviewCounts()`, which asks about the ambiguous and contradictory values of the valid
 * blood count `form` and writes the answers into it. It resolves to false if the user goes back.
 */
export function useCountReview(form, context) {
  const { chooseOption, confirm } = useDialogs();
  const setValue = (name, value) =>
    form.setValue(name, value, { shouldDirty: true });

  async function resolveUnits() {
    for (const count of listAmbiguousCounts(form.getValues(), context)) {
      const unit = await chooseOption(createUnitDialog(count));
      if (!unit) {
        return false;
      }
      setValue(count.name, toCountInput({ ...count, unit }));
    }
    return true;
  }

  async function resolveNeutrophils(inputs) {
    const unit = findAbsoluteCountUnit(inputs, form.getValues('wbc.unit'));
    if (!unit) {
      return true;
    }
    const answer = await chooseOption(createNeutrophilDialog(inputs, unit));
    if (answer === 'count') {
      setValue('anc', toCountInput({ typedValue: inputs.neutrophilPct, unit }));
      setValue('neutrophilPct', '');
    }
    return Boolean(answer);
  }

  function confirmEnteredAnc(inputs) {
    const unit = form.getValues('anc.unit');
    const contradiction = describeAncContradiction(inputs, unit);
    return (
      !contradiction ||
      confirm({
        title: contradiction.title,
        message: contradiction.lines.join('\n'),
        icon: 'alert-outline',
        confirmLabel: 'Save as entered',
        cancelLabel: 'Check the numbers',
        isCautionary: true,
      })
    );
  }

  return async function reviewCounts() {
    if (!(await resolveUnits())) {
      return false;
    }
    const inputs = readAncInputs(form.getValues(), context);
    if (!hasChangedAncInputs(inputs, context)) {
      return true;
    }
    return inputs.anc ? confirmEnteredAnc(inputs) : resolveNeutrophils(inputs);
  };
}
