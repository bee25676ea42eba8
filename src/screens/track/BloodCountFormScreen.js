import isEqual from 'lodash/isEqual';
import mapValues from 'lodash/mapValues';
import { useState } from 'react';
import { AppText } from '../../components/common/AppText';
import { DateField } from '../../components/forms/DateField';
import { FormScreen } from '../../components/forms/FormScreen';
import { useSchemaForm } from '../../components/forms/useSchemaForm';
import {
  CountField,
  NeutrophilFields,
} from '../../components/track/CountField';
import { useCountReview } from '../../components/track/useCountReview';
import { useCountUnits } from '../../components/track/useCountUnits';
import { useEntryEditor } from '../../components/track/useEntryEditor';
import { useServices } from '../../hooks/useServices';
import { useToday } from '../../hooks/useToday';
import {
  createBloodCountFormSchema,
  toBloodCountFormValues,
} from '../../schemas/bloodCount';

const COPYING_HINT =
  'On a lab report, ×10⁹/L and K/µL are the same as ×10³/µL. For a result such as <0.1, tap the = sign.';

/** Adds a set of blood counts, or edits the one of the route's `entryId`. */
export function BloodCountFormScreen() {
  const { settings } = useServices();
  const today = useToday();
  const editor = useEntryEditor('bloodCount');
  const { record, saveEntry } = editor;
  const [countUnits] = useState(useCountUnits());
  const context = { today, countUnits, record };
  const schema = createBloodCountFormSchema(context);
  const form = useSchemaForm(schema, toBloodCountFormValues(record, context));
  const reviewCounts = useCountReview(form, context);

  async function saveCounts() {
    if (!(await reviewCounts())) {
      return false;
    }
    const values = form.getValues();
    const chosenUnits = mapValues(countUnits, (_, name) => values[name].unit);
    // The units go first: a failure after the entry is saved would invite a second save.
    if (!isEqual(chosenUnits, countUnits)) {
      await settings.updateSettings({ countUnits: chosenUnits });
    }
    await saveEntry(schema.parse(values));
    return true;
  }

  return (
    <FormScreen
      title={record ? 'Edit blood counts' : 'Add blood counts'}
      form={form}
      editor={editor}
      onSubmit={saveCounts}
      submitLabel="Save counts"
    >
      <DateField name="drawnAt" label="Day of the test" maximumDate={today} />
      <AppText variant="secondary">{COPYING_HINT}</AppText>
      <CountField name="wbc" nextName="neutrophilPct" context={context} />
      <NeutrophilFields nextName="hemoglobin.text" context={context} />
      <CountField
        name="hemoglobin"
        nextName="platelets.text"
        context={context}
      />
      <CountField name="platelets" context={context} />
    </FormScreen>
  );
}
