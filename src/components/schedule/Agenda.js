import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { SPACING } from '../../config/theme';
import { useAdapters } from '../../hooks/useAdapters';
import { useDialogs } from '../../hooks/useDialogs';
import { useToday } from '../../hooks/useToday';
import { FloatingButton } from '../common/FloatingButton';
import { TimeZoneNote } from '../doses/TimeZoneNote';
import { AgendaList } from './AgendaList';
import { WeekStrip } from './WeekStrip';

const ADD_OPTIONS = [
  {
    value: 'appointment',
    label: 'An appointment',
    description: 'Clinic, chemo, a scan or a lab visit',
    icon: 'calendar-plus',
    tone: 'info',
  },
  {
    value: 'medication',
    label: 'A medication',
    description: 'On a schedule or as needed',
    icon: 'pill',
    tone: 'primary',
  },
];

/** The week strip, the days from the chosen one on, and the Add button. */
export function Agenda() {
  const navigation = useNavigation();
  const { chooseOption } = useDialogs();
  const { hapticFeedback } = useAdapters();
  const today = useToday();
  const [selectedDate, setSelectedDate] = useState(today);
  // Each choice starts a new list at that day, which needs no measuring of the days before it.
  const [list, setList] = useState({ key: 0, firstDate: today });

  function selectDate(date) {
    hapticFeedback.notifySelection();
    setSelectedDate(date);
    setList(({ key }) => ({ key: key + 1, firstDate: date }));
  }

  async function chooseRecordToAdd() {
    const choice = await chooseOption({
      title: 'What would you like to add?',
      options: ADD_OPTIONS,
    });
    if (choice === 'appointment') {
      navigation.navigate('AppointmentForm', { date: selectedDate });
    } else if (choice === 'medication') {
      navigation.navigate('MedicationForm');
    }
  }

  return (
    <>
      <WeekStrip selectedDate={selectedDate} onSelect={selectDate} />
      <View style={styles.note}>
        <TimeZoneNote />
      </View>
      <AgendaList
        key={list.key}
        firstDate={list.firstDate}
        onTopDateChange={setSelectedDate}
      />
      <FloatingButton
        label="Add"
        accessibilityLabel="Add to the schedule"
        onPress={chooseRecordToAdd}
      />
    </>
  );
}

const styles = StyleSheet.create({
  note: { paddingHorizontal: SPACING.lg },
});
