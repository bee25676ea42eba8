import { useEffect } from 'react';
import { useFieldArray, useFormContext, useFormState } from 'react-hook-form';
import { StyleSheet, View } from 'react-native';
import { SPACING } from '../../../config/theme';
import { useAppTheme } from '../../../hooks/useAppTheme';
import { AppButton } from '../../common/AppButton';
import { AppText } from '../../common/AppText';
import { IconButton } from '../../common/IconButton';
import { DateField } from '../../forms/DateField';
import { FieldRow } from '../../forms/FieldRow';
import { DraftSentence } from './FormSummary';
import { LabelLimitFields } from './LabelLimitFields';
import { RouteField } from './RouteField';
import { ScheduleFields } from './ScheduleFields';
import { useScheduleAddition } from './useScheduleAddition';

function ScheduleGroup({ index, onRemove, children }) {
  const { colors } = useAppTheme();
  const title = `Schedule ${index + 1}`;
  return (
    <View
      role="group"
      aria-label={title}
      style={[styles.group, { borderColor: colors.outlineVariant }]}
    >
      <View style={styles.header}>
        <AppText variant="sectionTitle" style={styles.title}>
          {title}
        </AppText>
        <IconButton
          icon="delete-outline"
          label={`Remove schedule ${index + 1}`}
          onPress={onRemove}
        />
      </View>
      {children}
    </View>
  );
}

/** The route and the form's `schedules`: one without a heading, or several, each with its sentence. */
export function ScheduleListField({ target, minimumDate }) {
  const { getValues, subscribe, trigger } = useFormContext();
  const { isSubmitted } = useFormState();
  const { fields, replace, remove } = useFieldArray({ name: 'schedules' });
  const askForAddition = useScheduleAddition();

  // A change to one field can resolve an error that is shown at another, such as an overlap.
  useEffect(() => {
    if (isSubmitted) {
      return subscribe({
        name: 'schedules',
        formState: { values: true },
        callback: () => trigger('schedules'),
      });
    }
  }, [isSubmitted, subscribe, trigger]);

  async function addSchedule() {
    const drafts = await askForAddition(getValues('schedules'));
    if (drafts) {
      replace(drafts);
    }
  }

  return (
    <>
      {fields.length === 1 ? (
        <ScheduleFields
          key={fields[0].id}
          name="schedules.0"
          minimumDate={minimumDate}
          routeField={<RouteField />}
          limitFields={<LabelLimitFields />}
          startField={<DateField name="firstDate" label="Started" />}
        />
      ) : (
        <>
          <FieldRow>
            <RouteField />
            {getValues('firstDate') && (
              <DateField name="firstDate" label="First day" />
            )}
          </FieldRow>
          <LabelLimitFields />
          {fields.map(({ id }, index) => (
            <ScheduleGroup
              key={id}
              index={index}
              onRemove={() => remove(index)}
            >
              <ScheduleFields
                name={`schedules.${index}`}
                minimumDate={minimumDate}
              />
              <DraftSentence index={index} target={target} />
            </ScheduleGroup>
          ))}
        </>
      )}
      <AppButton
        label="Add a different amount"
        icon="plus"
        variant="tonal"
        onPress={addSchedule}
      />
    </>
  );
}

const styles = StyleSheet.create({
  group: { gap: SPACING.lg, paddingTop: SPACING.sm, borderTopWidth: 1 },
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    marginBottom: -SPACING.md,
  },
  title: { flex: 1 },
});
