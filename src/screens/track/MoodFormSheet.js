import { FormSheet } from '../../components/forms/FormSheet';
import { TextField } from '../../components/forms/TextField';
import { useSchemaForm } from '../../components/forms/useSchemaForm';
import { EntryTimeField } from '../../components/track/EntryTimeField';
import { MoodField } from '../../components/track/MoodField';
import { useEntryEditor } from '../../components/track/useEntryEditor';
import { getFirstName } from '../../domain/team/people';
import { useAdapters } from '../../hooks/useAdapters';
import { useNow } from '../../hooks/useNow';
import { usePatient } from '../../hooks/usePatient';
import {
  createMoodEntryFormSchema,
  toMoodEntryFormValues,
} from '../../schemas/moodEntry';

/** Adds a mood, or edits the one of the route's `entryId`. */
export function MoodFormSheet() {
  const { clock } = useAdapters();
  const firstName = getFirstName(usePatient().name);
  const editor = useEntryEditor('moodEntry');
  const { record, saveEntry } = editor;
  const form = useSchemaForm(
    createMoodEntryFormSchema({ now: useNow(), record }),
    toMoodEntryFormValues(record, { now: clock.getNow() }),
  );

  return (
    <FormSheet
      title={`How ${record ? 'was' : 'is'} ${firstName} feeling?`}
      form={form}
      editor={editor}
      onSubmit={saveEntry}
      submitLabel="Save mood"
    >
      <MoodField name="score" />
      <TextField name="note" label="Note (optional)" multiline />
      <EntryTimeField name="at" />
    </FormSheet>
  );
}
