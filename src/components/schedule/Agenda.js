import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { SPACING } from '../../config/theme';
import { useAdapters } from '../../hooks/useAdapters';
import { TimeZoneNote } from '../doses/TimeZoneNote';
import { AgendaList } from './AgendaList';
import { WeekStrip } from './WeekStrip';

/** The week strip and the days from `selectedDate` on. `onDateChange` must not change between renders. */
export function Agenda({ selectedDate, onDateChange }) {
  const { hapticFeedback } = useAdapters();
  // Each choice starts a new list at that day, which needs no measuring of the days before it.
  const [list, setList] = useState({ key: 0, firstDate: selectedDate });

  function selectDate(date) {
    hapticFeedback.notifySelection();
    onDateChange(date);
    setList(({ key }) => ({ key: key + 1, firstDate: date }));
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
        onTopDateChange={onDateChange}
      />
    </>
  );
}

const styles = StyleSheet.create({
  note: { paddingHorizontal: SPACING.lg },
});
