import { StyleSheet, View } from 'react-native';
import { SPACING } from '../../config/theme';
import { useFormatters } from '../../hooks/useFormatters';
import { ListCard } from '../common/ListCard';
import { SectionHeader } from '../common/SectionHeader';
import { BloodCountCard } from './BloodCountCard';
import { MoodRow } from './MoodRow';
import { SideEffectRow } from './SideEffectRow';

const ROW_COMPONENTS = { moodEntry: MoodRow, sideEffect: SideEffectRow };

/** The `records` of one `date` in the Track list. A blood count card carries its own date. */
export function EntryDay({ entityType, date, records }) {
  const { formatDay } = useFormatters();
  const Row = ROW_COMPONENTS[entityType];
  return (
    <View style={styles.day}>
      {Row ? (
        <>
          <SectionHeader title={formatDay(date)} />
          <ListCard>
            {records.map(record => (
              <Row key={record.id} record={record} />
            ))}
          </ListCard>
        </>
      ) : (
        records.map(record => (
          <BloodCountCard key={record.id} record={record} />
        ))
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  day: { gap: SPACING.md, paddingBottom: SPACING.md },
});
