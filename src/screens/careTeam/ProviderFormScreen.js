import { AppButton } from '../../components/common/AppButton';
import { FormScreen } from '../../components/forms/FormScreen';
import { SwitchField } from '../../components/forms/SwitchField';
import { TextField } from '../../components/forms/TextField';
import { useRecordEditor } from '../../components/forms/useRecordEditor';
import { useSchemaForm } from '../../components/forms/useSchemaForm';
import { findOnCallProvider } from '../../domain/team/careTeam';
import { useRecords } from '../../hooks/useRecords';
import { useServices } from '../../hooks/useServices';
import { useSnackbar } from '../../hooks/useSnackbar';
import {
  createProviderFormSchema,
  toProviderFormValues,
} from '../../schemas/provider';

const entityType = 'provider';

/** Adds a provider, or edits or deletes the provider `providerId`. */
export function ProviderFormScreen({ route }) {
  const { providerId, isOnCall } = route.params ?? {};
  const { records } = useServices();
  const { showSnackbar } = useSnackbar();
  const editor = useRecordEditor(entityType, providerId);
  const { record } = editor;
  const otherProviders = useRecords(entityType).filter(
    provider => provider.id !== providerId,
  );
  const otherOnCallName = findOnCallProvider(otherProviders)?.name;
  const form = useSchemaForm(
    createProviderFormSchema(),
    toProviderFormValues(record, { isOnCall }),
  );

  async function saveProvider(fields) {
    await editor.saveRecord(fields);
    // After the new on-call number is saved, so that the family is never without one.
    if (fields.isOnCall && !record?.isOnCall) {
      for (const other of otherProviders) {
        await records.updateRecord({
          entityType,
          record: other,
          fields: { isOnCall: false },
        });
      }
    }
    showSnackbar('Provider saved');
  }

  function deleteProvider() {
    editor.deleteRecord({
      title: `Delete ${record.name}?`,
      message: record.isOnCall
        ? 'This is the on-call number. It is removed from fever alerts for every caregiver.'
        : 'The number and notes are removed for every caregiver. Appointments stay.',
      snackbarMessage: 'Provider deleted',
    });
  }

  return (
    <FormScreen
      title={record ? 'Edit provider' : 'Add a provider'}
      form={form}
      submitLabel="Save provider"
      editor={editor}
      onSubmit={saveProvider}
    >
      <TextField
        name="name"
        label="Name"
        hint="A person, a clinic or a phone line."
        autoCapitalize="words"
        autoComplete="off"
        autoCorrect={false}
        nextName="specialty"
      />
      <TextField
        name="specialty"
        label="Specialty (optional)"
        nextName="phone"
      />
      <TextField
        name="phone"
        label="Phone"
        keyboardType="phone-pad"
        autoComplete="off"
        nextName="notes"
      />
      <SwitchField
        name="isOnCall"
        title="On-call number"
        subtitle={
          otherOnCallName
            ? `Shown with fever alerts, in place of ${otherOnCallName}`
            : 'Shown with fever alerts'
        }
      />
      <TextField name="notes" label="Notes (optional)" multiline />
      {editor.isStored && (
        <AppButton
          label="Delete provider"
          icon="delete-outline"
          variant="destructiveText"
          onPress={deleteProvider}
        />
      )}
    </FormScreen>
  );
}
