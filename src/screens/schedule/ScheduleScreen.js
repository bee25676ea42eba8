import { useState } from 'react';
import { SegmentedControl } from '../../components/common/SegmentedControl';
import { ScrollContent } from '../../components/layout/ScrollContent';
import { TabScreen } from '../../components/layout/TabScreen';
import { MedicationList } from '../../components/medications/MedicationList';
import { Agenda } from '../../components/schedule/Agenda';
import { EmptySchedule } from '../../components/schedule/EmptySchedule';
import { useIsScheduleEmpty } from '../../components/schedule/useIsScheduleEmpty';
import { useToday } from '../../hooks/useToday';

const SEGMENTS = [
  { value: 'agenda', label: 'Agenda' },
  { value: 'medications', label: 'Medications' },
];

function AgendaSegment() {
  const today = useToday();
  return useIsScheduleEmpty() ? (
    <ScrollContent>
      <EmptySchedule title="Nothing scheduled yet" />
    </ScrollContent>
  ) : (
    // An agenda that was left open overnight returns to the new day.
    <Agenda key={today} />
  );
}

/** The Schedule tab: the agenda and the list of medications. */
export function ScheduleScreen() {
  const [segment, setSegment] = useState('agenda');
  return (
    <TabScreen
      title="Schedule"
      controls={
        <SegmentedControl
          label="Schedule view"
          options={SEGMENTS}
          value={segment}
          onChange={setSegment}
        />
      }
    >
      {segment === 'agenda' ? <AgendaSegment /> : <MedicationList />}
    </TabScreen>
  );
}
