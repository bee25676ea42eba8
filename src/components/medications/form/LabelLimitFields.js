import { useWatch } from 'react-hook-form';
import { Field } from '../../forms/Field';
import { FieldRow } from '../../forms/FieldRow';
import { NumberField } from '../../forms/NumberField';

/** The label's minimum interval and daily maximum, shown while a schedule is as-needed. */
export function LabelLimitFields() {
  const drafts = useWatch({ name: 'schedules' });
  if (!drafts.some(draft => draft.frequency === 'asNeeded')) {
    return null;
  }
  return (
    <Field hint="Optional, from the label. You are asked before logging a dose that goes past either.">
      <FieldRow>
        <NumberField
          name="minimumIntervalHours"
          nextName="maximumDailyDoseCount"
          label="Time between doses"
          unit="hours"
        />
        <NumberField
          name="maximumDailyDoseCount"
          label="Most in 24 hours"
          unit="doses"
          isWholeNumber
        />
      </FieldRow>
    </Field>
  );
}
