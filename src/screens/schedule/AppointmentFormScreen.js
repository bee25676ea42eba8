import { useNavigation } from '@react-navigation/native';
import { TitleField } from '../../components/appointments/TitleField';
import { AppButton } from '../../components/common/AppButton';
import { ChipField } from '../../components/forms/ChipField';
import { DateTimeField } from '../../components/forms/DateTimeField';
import { FormScreen } from '../../components/forms/FormScreen';
import { SelectField } from '../../components/forms/SelectField';
import { TextField } from '../../components/forms/TextField';
import { useRecordEditor } from '../../components/forms/useRecordEditor';
import { useSchemaForm } from '../../components/forms/useSchemaForm';
import { APPOINTMENT_TYPES } from '../../config/labels';
import { addMinutes, countMinutesBetween } from '../../domain/time/dates';
import { useFormatters } from '../../hooks/useFormatters';
import { useNow } from '../../hooks/useNow';
import { usePatient } from '../../hooks/usePatient';
import { useRecords } from '../../hooks/useRecords';
import { useSnackbar } from '../../hooks/useSnackbar';
import {
  createAppointmentFormSchema,
  toAppointmentFormValues,
} from '../../schemas/appointment';

const FORM_SCHEMA = createAppointmentFormSchema();
const TYPE_OPTIONS = Object.entries(APPOINTMENT_TYPES).map(([value, type]) => ({
  value,
  ...type,
}));

function ProviderField() {
  const navigation = useNavigation();
  const options = useRecords('provider')
    .map(({ id, name, specialty }) => ({
      value: id,
      label: name,
      description: specialty,
    }))
    .sort((first, second) => first.label.localeCompare(second.label));
  return options.length > 0 ? (
    <SelectField
      name="providerId"
      label="Provider (optional)"
      placeholder="Choose a provider"
      options={options}
      isClearable
    />
  ) : (
    <AppButton
      label="Add a provider"
      icon="doctor"
      variant="tonal"
      onPress={() => navigation.navigate('ProviderForm')}
    />
  );
}

/** The `AppointmentForm` route: adds an appointment on `date`, or edits `appointmentId`. */
export function AppointmentFormScreen({ route }) {
  const { appointmentId, date } = route.params ?? {};
  const { timeZone } = usePatient();
  const { showSnackbar } = useSnackbar();
  const { formatDayAndTime } = useFormatters();
  const now = useNow();
  const editor = useRecordEditor('appointment', appointmentId);
  const appointment = editor.record;
  const form = useSchemaForm(
    FORM_SCHEMA,
    toAppointmentFormValues(appointment, { date, now, timeZone }),
  );

  function moveEnd(start, previousStart) {
    const minuteCount = countMinutesBetween(previousStart, start);
    form.setValue('end', addMinutes(form.getValues('end'), minuteCount), {
      shouldDirty: true,
      shouldValidate: true,
    });
  }

  async function saveAppointment(fields) {
    const { start } = await editor.saveRecord(fields);
    showSnackbar(`Appointment saved: ${formatDayAndTime(start)}`);
  }

  function deleteAppointment() {
    editor.deleteRecord({
      title: 'Delete this appointment?',
      message: `${appointment.title} (${formatDayAndTime(appointment.start)}) will be deleted for everyone on the team.`,
      snackbarMessage: 'Appointment deleted',
    });
  }

  return (
    <FormScreen
      title={appointment ? 'Edit appointment' : 'Add appointment'}
      form={form}
      onSubmit={saveAppointment}
      editor={editor}
      submitLabel="Save appointment"
    >
      <TitleField hasSuggestions={!appointment} />
      <ChipField name="type" label="Type" options={TYPE_OPTIONS} />
      <DateTimeField name="start" label="Starts" onChange={moveEnd} />
      <DateTimeField name="end" label="Ends" />
      <TextField
        name="location"
        label="Location (optional)"
        icon="map-marker-outline"
      />
      <ProviderField />
      <TextField name="notes" label="Notes (optional)" multiline />
      {editor.isStored && (
        <AppButton
          label="Delete appointment"
          icon="delete-outline"
          variant="destructiveText"
          onPress={deleteAppointment}
        />
      )}
    </FormScreen>
  );
}
