import { useState } from 'react';
import { useOpenStay } from '../../components/care/useCare';
import { AppText } from '../../components/common/AppText';
import { DateTimeField } from '../../components/forms/DateTimeField';
import { FormSheet } from '../../components/forms/FormSheet';
import { TextField } from '../../components/forms/TextField';
import { useSchemaForm } from '../../components/forms/useSchemaForm';
import { getFirstName } from '../../domain/team/people';
import { useAdapters } from '../../hooks/useAdapters';
import { useNow } from '../../hooks/useNow';
import { usePatient } from '../../hooks/usePatient';
import { useRecords } from '../../hooks/useRecords';
import { useServices } from '../../hooks/useServices';
import { useSnackbar } from '../../hooks/useSnackbar';
import { useToday } from '../../hooks/useToday';
import { createHospitalStayFormSchema } from '../../schemas/care';

/** Starts a hospital stay, or edits the open one. */
export function HospitalStaySheet() {
  const { id: patientId, name } = usePatient();
  const { clock } = useAdapters();
  const { care } = useServices();
  const { showSnackbar } = useSnackbar();
  const [stay] = useState(useOpenStay());
  const today = useToday();
  const form = useSchemaForm(
    createHospitalStayFormSchema({
      now: useNow(),
      hospitalStays: useRecords('hospitalStay'),
    }),
    { startsAt: stay?.startsAt ?? clock.getNow(), note: stay?.note ?? '' },
  );

  async function saveStay(fields) {
    await care.saveStay({ patientId, stay, fields });
    showSnackbar('Hospital stay saved');
  }

  return (
    <FormSheet
      title={`${getFirstName(name)} is in hospital`}
      submitLabel="Save stay"
      form={form}
      onSubmit={saveStay}
    >
      <AppText color="onSurfaceVariant">
        Until you end the stay, doses read “In hospital” and nobody is reminded
        of them. You can still log any that you give.
      </AppText>
      <DateTimeField name="startsAt" label="Since" maximumDate={today} />
      <TextField
        name="note"
        label="Note (optional)"
        placeholder="Ward, room and reason"
        multiline
      />
    </FormSheet>
  );
}
