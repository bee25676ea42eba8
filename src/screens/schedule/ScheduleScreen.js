import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { SegmentedControl } from '../../components/common/SegmentedControl';
import { ScrollContent } from '../../components/layout/ScrollContent';
import { TabScreen } from '../../components/layout/TabScreen';
import { MedicationList } from '../../components/medications/MedicationList';
import { Agenda } from '../../components/schedule/Agenda';
import { EmptySchedule } from '../../components/schedule/EmptySchedule';
import { useAddToSchedule } from '../../components/schedule/useAddToSchedule';
import { useIsScheduleEmpty } from '../../components/schedule/useIsScheduleEmpty';
import { useRecords } from '../../hooks/useRecords';
import { useToday } from '../../hooks/useToday';

const SEGMENTS = [
  { value: 'agenda', label: 'Agenda' },
  { value: 'medications', label: 'Medications' },
];

function Schedule({ today }) {
  const navigation = useNavigation();
  const addToSchedule = useAddToSchedule();
  const [segment, setSegment] = useState('agenda');
  const [selectedDate, setSelectedDate] = useState(today);
  const isScheduleEmpty = useIsScheduleEmpty();
  const hasMedications = useRecords('medication').length > 0;
  // An empty segment has buttons of its own.
  const addActions = {
    agenda: !isScheduleEmpty && {
      label: 'Add to the schedule',
      onPress: () => addToSchedule(selectedDate),
    },
    medications: hasMedications && {
      label: 'Add a medication',
      onPress: () => navigation.navigate('MedicationForm'),
    },
  };

  return (
    <TabScreen
      title="Schedule"
      addAction={addActions[segment]}
      controls={
        <SegmentedControl
          label="Schedule view"
          options={SEGMENTS}
          value={segment}
          onChange={setSegment}
        />
      }
    >
      {segment === 'medications' && <MedicationList />}
      {segment === 'agenda' && isScheduleEmpty && (
        <ScrollContent>
          <EmptySchedule title="Nothing scheduled yet" />
        </ScrollContent>
      )}
      {segment === 'agenda' && !isScheduleEmpty && (
        <Agenda selectedDate={selectedDate} onDateChange={setSelectedDate} />
      )}
    </TabScreen>
  );
}

/** The Schedule tab: the agenda and the list of medications. */
export function ScheduleScreen() {
  const today = useToday();
  // An agenda that was left open overnight returns to the new day.
  return <Schedule key={today} today={today} />;
}
