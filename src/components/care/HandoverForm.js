import { listActiveMemberships } from '../../domain/team/careTeam';
import {
  describeHandover,
  getDefaultHandoverEnd,
} from '../../domain/team/handovers';
import { getFirstName } from '../../domain/team/people';
import { useCaregiverName } from '../../hooks/useCaregiverName';
import { useFormatters } from '../../hooks/useFormatters';
import { useNow } from '../../hooks/useNow';
import { usePatient } from '../../hooks/usePatient';
import { useRecords } from '../../hooks/useRecords';
import { useServices } from '../../hooks/useServices';
import { useSnackbar } from '../../hooks/useSnackbar';
import { createHandoverFormSchema } from '../../schemas/care';
import { AppText } from '../common/AppText';
import { ChipField } from '../forms/ChipField';
import { DateTimeField } from '../forms/DateTimeField';
import { FormSheet } from '../forms/FormSheet';
import { TextField } from '../forms/TextField';
import { useSchemaForm } from '../forms/useSchemaForm';

/** Starts a handover. It is prefilled from `handover`, which it then replaces. */
export function HandoverForm({ handover }) {
  const { id: patientId, name } = usePatient();
  const { care } = useServices();
  const { showSnackbar } = useSnackbar();
  const now = useNow();
  const context = { ...useFormatters(), getCaregiverName: useCaregiverName() };
  const options = listActiveMemberships(useRecords('membership')).map(
    ({ userId, displayName }) => ({
      value: userId,
      label: displayName,
    }),
  );
  const form = useSchemaForm(createHandoverFormSchema({ now }), {
    caregiverId: handover?.caregiverId ?? null,
    endsAt: handover?.endsAt ?? getDefaultHandoverEnd(now, context.timeZone),
    note: handover?.note ?? '',
  });

  async function saveHandover(fields) {
    await care.startHandover({ patientId, fields });
    showSnackbar(describeHandover(fields, context));
  }

  return (
    <FormSheet
      title={`Who is with ${getFirstName(name)}?`}
      submitLabel="Save handover"
      form={form}
      onSubmit={saveHandover}
    >
      <AppText color="onSurfaceVariant">
        Until it ends, the others get only late reminders and alerts. Everyone
        can still see and log everything.
      </AppText>
      <ChipField name="caregiverId" label="With" options={options} />
      <DateTimeField name="endsAt" label="Until" minimumDate={context.today} />
      <TextField
        name="note"
        label="Note (optional)"
        placeholder="What they should know"
        multiline
      />
    </FormSheet>
  );
}
