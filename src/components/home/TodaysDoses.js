import { useNavigation } from '@react-navigation/native';
import { StyleSheet, View } from 'react-native';
import { shallowEqual, useSelector } from 'react-redux';
import { SPACING } from '../../config/theme';
import { isAwaitingLog } from '../../domain/doses/doses';
import { listActiveHolds } from '../../domain/doses/homeDoses';
import { useFormatters } from '../../hooks/useFormatters';
import { useRecords } from '../../hooks/useRecords';
import { selectNow } from '../../store/selectors';
import { ListCard } from '../common/ListCard';
import { ListRow } from '../common/ListRow';
import { PressGuard } from '../common/PressGuard';
import { SectionHeader } from '../common/SectionHeader';
import { DoseGroupCard } from '../doses/DoseGroupCard';
import { DoseProgress } from '../doses/DoseProgress';
import { TimeZoneNote } from '../doses/TimeZoneNote';
import { useSyncLayoutKey } from '../sync/useSyncLayoutKey';
import { EarlierDosesRow } from './EarlierDosesRow';
import { FoldedDoseGroup } from './FoldedDoseGroup';
import { HoldRow } from './HoldRow';
import { useHomeDoses } from './useHomeDoses';
import { useMoveCount } from './useMoveCount';
import { useRequestedDoseTime } from './useRequestedDoseTime';

function NoDosesRow({ hasMedications }) {
  const navigation = useNavigation();
  return hasMedications ? (
    <ListRow
      icon="calendar-check-outline"
      title="No doses scheduled today"
      subtitle="See the days ahead"
      onPress={() => navigation.navigate('Schedule')}
    />
  ) : (
    <ListRow
      icon="plus"
      tone="primary"
      title="Add a medication"
      subtitle="Its doses will appear here"
      onPress={() => navigation.navigate('MedicationForm')}
    />
  );
}

/**
 * "Today’s doses": the open groups, then one row for each other group, the earlier unlogged doses
 * and each hold. `children` follow, and ignore touches with it for a moment after a move.
 */
export function TodaysDoses({ children }) {
  const { timeZone } = useFormatters();
  const { openGroups, foldedGroups, earlierDoses, progress } = useHomeDoses(
    useRequestedDoseTime(),
  );
  const medications = useRecords('medication');
  const medicationHolds = useRecords('medicationHold');
  const holds = useSelector(
    state =>
      listActiveHolds({
        medications,
        medicationHolds,
        timeZone,
        now: selectNow(state),
      }),
    shallowEqual,
  );
  const [moveCount, onLayout] = useMoveCount();
  // Everything that moves a dose's buttons. `moveCount` covers the content above this section.
  const layoutKey = [
    moveCount,
    useSyncLayoutKey(),
    openGroups.length,
    ...[...openGroups, ...foldedGroups]
      .flatMap(({ doses }) => doses.filter(isAwaitingLog))
      .map(dose => dose.key),
  ].join();

  const rows = [
    openGroups.length + foldedGroups.length === 0 && (
      <NoDosesRow key="none" hasMedications={medications.length > 0} />
    ),
    ...foldedGroups.map(({ scheduledAt, doses }) => (
      <FoldedDoseGroup key={scheduledAt} doses={doses} />
    )),
    earlierDoses.length > 0 && (
      <EarlierDosesRow key="earlier" doses={earlierDoses} />
    ),
    ...holds.map(hold => <HoldRow key={hold.id} hold={hold} />),
  ].filter(Boolean);

  return (
    <View onLayout={onLayout}>
      <PressGuard layoutKey={layoutKey} style={styles.sections}>
        <SectionHeader title="Today’s doses">
          {progress.totalCount > 0 && <DoseProgress {...progress} />}
        </SectionHeader>
        <TimeZoneNote />
        {openGroups.map(({ scheduledAt, doses }) => (
          <DoseGroupCard key={scheduledAt} doses={doses} />
        ))}
        {rows.length > 0 && <ListCard>{rows}</ListCard>}
        {children}
      </PressGuard>
    </View>
  );
}

const styles = StyleSheet.create({
  sections: { gap: SPACING.md },
});
