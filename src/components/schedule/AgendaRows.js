import { Fragment } from 'react';
import { APPOINTMENT_TYPES } from '../../config/labels';
import { describeDosePattern } from '../../domain/doses/agenda';
import { formatDoseTime } from '../../domain/doses/doseDescriptions';
import { toLocalDate } from '../../domain/time/timeZones';
import { useFormatters } from '../../hooks/useFormatters';
import { useRecord } from '../../hooks/useRecords';
import { Divider } from '../common/Divider';
import { DoseGroupHeader } from '../doses/DoseGroupHeader';
import { DoseRow } from '../doses/DoseRow';
import { AppointmentRow } from './AppointmentRow';

function AgendaDoseRow({ dose }) {
  const { today } = useFormatters();
  const medication = useRecord('medication', dose.medicationId);
  const hasPattern = dose.doseLogs.length === 0 || dose.isUnscheduled;
  return (
    <DoseRow
      dose={dose}
      details={[hasPattern && describeDosePattern(dose, medication)]}
      hasDueChip={dose.scheduledDate === today}
    />
  );
}

/** The `doses` of one time in the agenda, below that time. */
export function AgendaDoseGroup({ doses }) {
  const time = formatDoseTime(doses[0], useFormatters());
  return (
    <>
      <DoseGroupHeader
        title={time}
        tone={
          doses.some(dose => dose.status === 'late') ? 'warning' : 'primary'
        }
        isCompact
      />
      {doses.map((dose, index) => (
        <Fragment key={dose.key}>
          {index > 0 && <Divider />}
          <AgendaDoseRow dose={dose} />
        </Fragment>
      ))}
    </>
  );
}

/** An appointment in the agenda of `date`, which may be a later day of a long one. */
export function AgendaAppointment({ appointment, date }) {
  const { timeZone, formatTime, formatDayAndTime } = useFormatters();
  const provider = useRecord('provider', appointment.providerId);
  const { start, end, type, location } = appointment;
  const [startTime, endTime] = [start, end].map(instant =>
    toLocalDate(instant, timeZone) === date
      ? formatTime(instant)
      : formatDayAndTime(instant),
  );
  return (
    <>
      <DoseGroupHeader
        title={`${startTime} to ${endTime}`}
        tone="info"
        isCompact
      />
      <AppointmentRow
        appointment={appointment}
        details={[APPOINTMENT_TYPES[type].label, location, provider?.name]}
      />
    </>
  );
}
