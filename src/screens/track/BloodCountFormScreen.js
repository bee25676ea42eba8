import isEqual from 'lodash/isEqual';
import mapValues from 'lodash/mapValues';
import { useState } from 'react';
import { DateField } from '../../components/forms/DateField';
import { FormScreen } from '../../components/forms/FormScreen';
import { NumberField } from '../../components/forms/NumberField';
import { useSchemaForm } from '../../components/forms/useSchemaForm';
import { AncField, CountField } from '../../components/track/CountField';
import { useCountQuestions } from '../../components/track/useCountQuestions';
import { useCountUnits } from '../../components/track/useCountUnits';
import { useEntryEditor } from '../../components/track/useEntryEditor';
import { getFirstName } from '../../domain/team/people';
import { isAncAboveWbc } from '../../domain/tracking/countChecks';
import { usePatient } from '../../hooks/usePatient';
import { useServices } from '../../hooks/useServices';
import { useToday } from '../../hooks/useToday';
import {
  createBloodCountFormSchema,
  listAmbiguousCounts,
  toBloodCountFormValues,
  toCountInput,
} from '../../schemas/bloodCount';

/** Adds a set of blood counts, or edits the one of the route's `entryId`. */
export function BloodCountFormScreen() {
  const { settings } = useServices();
  const patient = usePatient();
  const today = useToday();
  const { askCountUnit, confirmAncAboveWbc } = useCountQuestions();
  const editor = useEntryEditor('bloodCount');
  const { record, saveEntry } = editor;
  const [countUnits] = useState(useCountUnits());
  const context = { today, countUnits, record };
  const schema = createBloodCountFormSchema(context);
  const form = useSchemaForm(schema, toBloodCountFormValues(record, context));

  /** Puts each answer into the form. Resolves to false if a question is dismissed. */
  async function resolveAmbiguousUnits() {
    for (const count of listAmbiguousCounts(form.getValues(), context)) {
      const unit = await askCountUnit(count);
      if (!unit) {
        return false;
      }
      form.setValue(count.name, toCountInput(count.typedValue, unit), {
        shouldDirty: true,
      });
    }
    return true;
  }

  async function saveCounts() {
    if (!(await resolveAmbiguousUnits())) {
      return false;
    }
    const values = form.getValues();
    const fields = schema.parse(values);
    const chosenUnits = mapValues(countUnits, (_, name) => values[name].unit);
    const isPairChanged =
      fields.anc !== record?.anc || fields.wbc !== record?.wbc;
    if (
      isPairChanged &&
      isAncAboveWbc(fields) &&
      !(await confirmAncAboveWbc(fields, chosenUnits.anc))
    ) {
      return false;
    }
    // The units go first: a failure after the entry is saved would invite a second save.
    if (!isEqual(chosenUnits, countUnits)) {
      await settings.updateSettings({ countUnits: chosenUnits });
    }
    await saveEntry(fields);
    return true;
  }

  return (
    <FormScreen
      title={
        record
          ? 'Edit blood counts'
          : `Blood counts for ${getFirstName(patient.name)}`
      }
      form={form}
      editor={editor}
      onSubmit={saveCounts}
      submitLabel="Save counts"
    >
      <DateField name="drawnAt" label="Day of the test" maximumDate={today} />
      <CountField name="wbc" nextName="neutrophilPct" context={context} />
      <NumberField
        name="neutrophilPct"
        label="Neutrophils"
        unit="%"
        hint="If the report lists segs and bands, add them together."
        nextName="anc.text"
      />
      <AncField nextName="hemoglobin.text" context={context} />
      <CountField
        name="hemoglobin"
        nextName="platelets.text"
        context={context}
      />
      <CountField name="platelets" context={context} />
    </FormScreen>
  );
}
