import { useState } from 'react';
import { AppButton } from '../../components/common/AppButton';
import { AppText } from '../../components/common/AppText';
import { DateTimeField } from '../../components/forms/DateTimeField';
import { FormSheet } from '../../components/forms/FormSheet';
import { TextField } from '../../components/forms/TextField';
import { useRecordEditor } from '../../components/forms/useRecordEditor';
import { useSchemaForm } from '../../components/forms/useSchemaForm';
import { findAdmission } from '../../domain/team/hospitalStays';
import { getFirstName } from '../../domain/team/people';
import { useAdapters } from '../../hooks/useAdapters';
import { useNow } from '../../hooks/useNow';
import { usePatient } from '../../hooks/usePatient';
import { useRecords } from '../../hooks/useRecords';
import { useServices } from '../../hooks/useServices';
import { useSnackbar } from '../../hooks/useSnackbar';
import { useToday } from '../../hooks/useToday';
import {
  createEndedStayFormSchema,
  createOpenStayFormSchema,
} from '../../schemas/care';

const DELETE_TEXTS = {
  title: 'Delete this stay?',
  message:
    'For a stay that was added by mistake. Its unlogged doses become due or late again, for every caregiver.',
  snackbarMessage: 'Hospital stay deleted',
};

/** Starts a hospital stay, or edits an open or ended one. Params: `{stayId?}`. */
export function HospitalStaySheet({ route }) {
  const firstName = getFirstName(usePatient().name);
  const { clock } = useAdapters();
  const { care } = useServices();
  const { showSnackbar } = useSnackbar();
  const now = useNow();
  const today = useToday();
  const hospitalStays = useRecords('hospitalStay');
  const [admission] = useState(() =>
    findAdmission(hospitalStays, route.params?.stayId),
  );
  const editor = useRecordEditor('hospitalStay', admission?.id);
  const writer = {
    createRecord: care.createStay,
    updateRecord: care.updateStay,
    deleteRecord: care.deleteStay,
  };
  const isEnded = Boolean(admission?.endsAt);
  const form = useSchemaForm(
    isEnded
      ? createEndedStayFormSchema({ now, hospitalStays, admission })
      : createOpenStayFormSchema({ now, hospitalStays }),
    {
      startsAt: admission?.startsAt ?? clock.getNow(),
      endsAt: admission?.endsAt ?? null,
      note: editor.record?.note ?? '',
    },
  );

  async function saveStay(fields) {
    await editor.saveRecord(fields, writer);
    showSnackbar('Hospital stay saved');
  }

  return (
    <FormSheet
      title={
        isEnded ? `${firstName}’s hospital stay` : `${firstName} is in hospital`
      }
      submitLabel="Save stay"
      form={form}
      editor={editor}
      onSubmit={saveStay}
    >
      <AppText color="onSurfaceVariant">
        {isEnded
          ? 'Unlogged doses between these times read “In hospital”.'
          : 'Until you end the stay, doses read “In hospital” and nobody is reminded of them. You can still log any that you give.'}
      </AppText>
      <DateTimeField
        name="startsAt"
        label={isEnded ? 'From' : 'Since'}
        maximumDate={today}
      />
      {isEnded && <DateTimeField name="endsAt" label="Until" />}
      <TextField
        name="note"
        label="Note (optional)"
        placeholder="Ward, room and reason"
        multiline
      />
      {editor.isStored && (
        <AppButton
          label="Delete stay"
          icon="delete-outline"
          variant="destructiveText"
          onPress={() => editor.deleteRecord(DELETE_TEXTS, writer)}
        />
      )}
    </FormSheet>
  );
}
