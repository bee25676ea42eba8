import { useState } from 'react';
import { useFormContext, useWatch } from 'react-hook-form';
import { APPOINTMENT_TYPES } from '../../config/labels';
import { suggestAppointments } from '../../domain/calendar/appointments';
import { joinDetails } from '../../domain/format/text';
import { useLatestRecords, useRecords } from '../../hooks/useRecords';
import { ListCard } from '../common/ListCard';
import { ListRow } from '../common/ListRow';
import { TextField } from '../forms/TextField';

const SEARCHED_APPOINTMENT_COUNT = 200;

/** The title. With `hasSuggestions`, a press on an earlier one also fills its type, place and provider. */
export function TitleField({ hasSuggestions }) {
  const { setValue } = useFormContext();
  const title = useWatch({ name: 'title' });
  const [chosenTitle, setChosenTitle] = useState(null);
  const providers = useRecords('provider');
  const appointments = useLatestRecords(
    'appointment',
    SEARCHED_APPOINTMENT_COUNT,
  );
  const suggestions =
    hasSuggestions && title !== chosenTitle
      ? suggestAppointments(appointments, title)
      : [];
  const findProvider = ({ providerId }) =>
    providers.find(({ id }) => id === providerId);

  function chooseSuggestion(appointment) {
    setChosenTitle(appointment.title);
    Object.entries({
      title: appointment.title,
      type: appointment.type,
      location: appointment.location ?? '',
      providerId: findProvider(appointment)?.id ?? null,
    }).forEach(([name, value]) =>
      setValue(name, value, { shouldDirty: true, shouldValidate: true }),
    );
  }

  return (
    <TextField
      name="title"
      label="Title"
      placeholder="What is it for?"
      footer={
        suggestions.length > 0 && (
          <ListCard>
            {suggestions.map(appointment => (
              <ListRow
                key={appointment.id}
                icon="history"
                title={appointment.title}
                subtitle={joinDetails([
                  APPOINTMENT_TYPES[appointment.type].label,
                  appointment.location,
                  findProvider(appointment)?.name,
                ])}
                accessibilityHint="Uses these details"
                hasChevron={false}
                onPress={() => chooseSuggestion(appointment)}
              />
            ))}
          </ListCard>
        )
      }
    />
  );
}
