import { useWatch } from 'react-hook-form';
import { MissingAppointmentSheet } from '../../components/appointments/MissingAppointmentSheet';
import { Banner } from '../../components/common/Banner';
import { FieldRow } from '../../components/forms/FieldRow';
import { FormSheet } from '../../components/forms/FormSheet';
import { NumberField } from '../../components/forms/NumberField';
import { useSchemaForm } from '../../components/forms/useSchemaForm';
import { planRepeats } from '../../domain/calendar/appointments';
import { UserFacingError } from '../../domain/errors';
import { formatDate } from '../../domain/format/dateFormats';
import { formatCount, formatList } from '../../domain/format/text';
import { toLocalDate } from '../../domain/time/timeZones';
import { useAction } from '../../hooks/useAction';
import { useFormatters } from '../../hooks/useFormatters';
import { useRecord, useRecordsInRange } from '../../hooks/useRecords';
import { useServices } from '../../hooks/useServices';
import { useSnackbar } from '../../hooks/useSnackbar';
import { createRepeatFormSchema } from '../../schemas/appointment';

const entityType = 'appointment';
const FORM_SCHEMA = createRepeatFormSchema();
const DEFAULT_VALUES = { weekCount: '1', repeatCount: '3' };

function RepeatPreview({ repeats }) {
  const { timeZone, formatShortDate, formatTime } = useFormatters();
  const dates = repeats.map(({ start }) => toLocalDate(start, timeZone));
  return (
    <Banner
      icon="calendar-month-outline"
      title={`${formatDate(dates[0], 'dddd')}s at ${formatTime(repeats[0].start)}`}
      message={`${formatList(dates.map(formatShortDate))}. Each can be changed on its own.`}
    />
  );
}

function RepeatForm({ appointment }) {
  const { patientId } = appointment;
  const { records } = useServices();
  const { showSnackbar } = useSnackbar();
  const [runAction] = useAction();
  const { timeZone, today } = useFormatters();
  const appointments = useRecordsInRange(entityType, today, null);
  const form = useSchemaForm(FORM_SCHEMA, DEFAULT_VALUES);
  const { data } = FORM_SCHEMA.safeParse(useWatch({ control: form.control }));
  const repeats = data
    ? planRepeats(appointment, { ...data, appointments, timeZone, today })
    : [];

  function undoRepeats(ids) {
    return runAction(async () => {
      for (const id of ids) {
        await records.deleteRecord({ entityType, record: { id, patientId } });
      }
      showSnackbar(`${formatCount(ids.length, 'appointment')} removed`);
    });
  }

  async function saveRepeats() {
    if (repeats.length === 0) {
      throw new UserFacingError(
        'These appointments are already on the schedule.',
      );
    }
    const ids = [];
    for (const fields of repeats) {
      ids.push(await records.createRecord({ patientId, entityType, fields }));
    }
    showSnackbar(`${formatCount(ids.length, 'appointment')} added`, {
      label: 'Undo',
      onPress: () => undoRepeats(ids),
    });
  }

  return (
    <FormSheet
      title={`Repeat ${appointment.title}`}
      form={form}
      onSubmit={saveRepeats}
      shouldConfirmDiscard={false}
      submitLabel="Add appointments"
    >
      <FieldRow>
        <NumberField
          name="weekCount"
          label="Every"
          unit={data?.weekCount === 1 ? 'week' : 'weeks'}
          isWholeNumber
          selectTextOnFocus
          nextName="repeatCount"
        />
        <NumberField
          name="repeatCount"
          label="How many more"
          isWholeNumber
          selectTextOnFocus
        />
      </FieldRow>
      {repeats.length > 0 && <RepeatPreview repeats={repeats} />}
    </FormSheet>
  );
}

/** Adds independent copies of an appointment, whole weeks apart. Params: `{appointmentId}`. */
export function AppointmentRepeatSheet({ route }) {
  const appointment = useRecord(entityType, route.params.appointmentId);
  return appointment ? (
    <RepeatForm appointment={appointment} />
  ) : (
    <MissingAppointmentSheet />
  );
}
