import { formatPeriod, formatTimeZone } from '../../domain/format/dateFormats';
import { hasSameOffset } from '../../domain/time/timeZones';
import { useAdapters } from '../../hooks/useAdapters';
import { useFormatters } from '../../hooks/useFormatters';
import { useRecord } from '../../hooks/useRecords';
import { AppointmentMoveNote } from '../activity/AppointmentMoveNote';
import { CallButton } from '../careTeam/CallButton';
import { Icon } from '../common/Icon';
import { ListCard } from '../common/ListCard';
import { ListRow } from '../common/ListRow';

/** When and where an appointment is, and with whom. */
export function AppointmentFacts({ appointment }) {
  const { start, end, location, providerId } = appointment;
  const { clock } = useAdapters();
  const formatters = useFormatters();
  const { timeZone } = formatters;
  const provider = useRecord('provider', providerId);
  const isPhoneZone = hasSameOffset(start, timeZone, clock.getTimeZone());

  return (
    <ListCard>
      <ListRow
        leading={<Icon name="clock-outline" />}
        title={formatPeriod(start, end, formatters)}
        subtitle={!isPhoneZone && formatTimeZone(timeZone)}
      >
        <AppointmentMoveNote appointment={appointment} />
      </ListRow>
      {location && (
        <ListRow
          leading={<Icon name="map-marker-outline" />}
          title={location}
        />
      )}
      {provider && (
        <ListRow
          leading={<Icon name="stethoscope" />}
          title={provider.name}
          subtitle={provider.phone ?? provider.specialty}
          action={
            provider.phone && (
              <CallButton name={provider.name} phone={provider.phone} />
            )
          }
        />
      )}
    </ListCard>
  );
}
