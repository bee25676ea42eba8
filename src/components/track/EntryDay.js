import { StyleSheet, View } from 'react-native';
import { SPACING } from '../../config/theme';
import { useFormatters } from '../../hooks/useFormatters';
import { ListCard } from '../common/ListCard';
import { SectionHeader } from '../common/SectionHeader';
import { BloodCountCard } from './BloodCountCard';
import { MoodRow } from './MoodRow';
import { SideEffectRow } from './SideEffectRow';

function RowCard({ Row, date, records }) {
  const { formatDay } = useFormatters();
  return (
    <>
      <SectionHeader title={formatDay(date)} />
      <ListCard>
        {records.map(record => (
          <Row key={record.id} record={record} />
        ))}
      </ListCard>
    </>
  );
}

function renderEntries(entityType, date, records) {
  switch (entityType) {
    case 'moodEntry':
      return <RowCard Row={MoodRow} date={date} records={records} />;
    case 'sideEffect':
      return <RowCard Row={SideEffectRow} date={date} records={records} />;
    case 'bloodCount':
      return records.map(record => (
        <BloodCountCard key={record.id} record={record} />
      ));
    default:
      throw new Error(`Entity type "${entityType}" has no Track list.`);
  }
}

/** The `records` of one `date` in the Track list. A blood count card carries its own date. */
export function EntryDay({ entityType, date, records }) {
  return (
    <View style={styles.day}>{renderEntries(entityType, date, records)}</View>
  );
}

const styles = StyleSheet.create({
  day: { gap: SPACING.md, paddingBottom: SPACING.md },
});
