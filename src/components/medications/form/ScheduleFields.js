import max from 'lodash/max';
import { useWatch } from 'react-hook-form';
import { StyleSheet } from 'react-native';
import { formatDate } from '../../../domain/format/dateFormats';
import { AppText } from '../../common/AppText';
import { DoseAmountFields } from '../../doses/DoseAmountFields';
import { DateField } from '../../forms/DateField';
import { Field } from '../../forms/Field';
import { FieldRow } from '../../forms/FieldRow';
import { NumberField } from '../../forms/NumberField';
import { SegmentedField } from '../../forms/SegmentedField';
import { TimesField } from './TimesField';
import { WeekdaysField } from './WeekdaysField';

const FREQUENCY_OPTIONS = [
  { value: 'daily', label: 'Daily' },
  { value: 'weekly', label: 'Some days' },
  { value: 'cycle', label: 'Cycle' },
  { value: 'asNeeded', label: 'As needed' },
];

function CycleFields({ name }) {
  return (
    <>
      <FieldRow>
        <NumberField
          name={`${name}.activeDayCount`}
          nextName={`${name}.cycleDayCount`}
          label="Given for"
          unit="days"
          isWholeNumber
        />
        <NumberField
          name={`${name}.cycleDayCount`}
          label="In every"
          unit="days"
          isWholeNumber
        />
      </FieldRow>
      <DateField
        name={`${name}.anchorDate`}
        label="Day 1 of the cycle"
        hint="The first day of doses in an earlier cycle, or in the next one."
      />
    </>
  );
}

/**
 * The fields of the schedule draft `name`. A form's only draft also hosts the medication's own
 * `routeField`, `limitFields` and `startField`.
 */
export function ScheduleFields({
  name,
  minimumDate,
  routeField,
  startField,
  limitFields,
}) {
  const [frequency, startDate, hasStarted] = useWatch({
    name: ['frequency', 'startDate', 'hasStarted'].map(
      fieldName => `${name}.${fieldName}`,
    ),
  });

  return (
    <>
      <DoseAmountFields name={name} label="Dose">
        {routeField}
      </DoseAmountFields>
      <SegmentedField
        name={`${name}.frequency`}
        label="How often"
        options={FREQUENCY_OPTIONS}
      />
      {frequency === 'weekly' && <WeekdaysField name={`${name}.weekdays`} />}
      {frequency === 'cycle' && <CycleFields name={name} />}
      {frequency === 'asNeeded' ? (
        limitFields
      ) : (
        <TimesField scheduleName={name} />
      )}
      <FieldRow>
        {hasStarted ? (
          (startField ?? (
            <Field label="Started">
              <AppText style={styles.startDate}>
                {formatDate(startDate)}
              </AppText>
            </Field>
          ))
        ) : (
          <DateField
            name={`${name}.startDate`}
            label="Starts"
            minimumDate={minimumDate}
          />
        )}
        <DateField
          name={`${name}.endDate`}
          label="Last day"
          placeholder="No end date"
          minimumDate={max([startDate, minimumDate])}
          isClearable
        />
      </FieldRow>
    </>
  );
}

const styles = StyleSheet.create({
  startDate: { paddingVertical: 15 },
});
