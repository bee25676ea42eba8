import { describeCurrentSchedules } from '../../domain/medications/scheduleDescriptions';
import { useFormatters } from '../../hooks/useFormatters';
import { InlineNote } from '../doses/InlineNote';

/** States every unresolved version of a medication, where its schedules would otherwise be. */
export function ScheduleVersionsNote({ medication }) {
  const formatters = useFormatters();
  return (
    <InlineNote icon="source-branch" color="onWarningContainer">
      {`Not settled: ${describeCurrentSchedules(medication, formatters)}`}
    </InlineNote>
  );
}
