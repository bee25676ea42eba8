import { useNavigation } from '@react-navigation/native';
import partition from 'lodash/partition';
import { StyleSheet, View } from 'react-native';
import { SPACING } from '../../config/theme';
import { isAwaitingLog } from '../../domain/doses/doses';
import { isEarly } from '../../domain/doses/doseTiming';
import {
  getDoseProgress,
  listAsNeededDoses,
} from '../../domain/doses/homeDoses';
import { useHomeDoses } from '../../hooks/useDoses';
import { useNow } from '../../hooks/useNow';
import { usePressGuard } from '../../hooks/usePressGuard';
import { useRecords } from '../../hooks/useRecords';
import { useToday } from '../../hooks/useToday';
import { AppText } from '../common/AppText';
import { ListCard } from '../common/ListCard';
import { ListRow } from '../common/ListRow';
import { SectionHeader } from '../common/SectionHeader';
import { AsNeededCard } from '../doses/AsNeededCard';
import { DoseCard } from '../doses/DoseCard';
import { DoseProgress } from '../doses/DoseProgress';
import { DoseRow } from '../doses/DoseRow';
import { TimeZoneNote } from '../doses/TimeZoneNote';
import { useDoseLogging } from '../doses/useDoseLogging';
import { usePatientNotices } from '../sync/usePatientNotices';
import { useSyncLayoutKey } from '../sync/useSyncLayoutKey';
import { useMoveCount } from './useMoveCount';

function GroupLabel({ label }) {
  return (
    <AppText variant="label" role="heading" style={styles.groupLabel}>
      {label}
    </AppText>
  );
}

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

/** "Today’s doses", late and due first, and "As needed". */
export function DoseSections() {
  const today = useToday();
  const now = useNow();
  const medications = useRecords('medication');
  const { logGiven, logSkipped, logAsNeeded } = useDoseLogging();
  const doses = useHomeDoses();
  const [awaitingDoses, otherDoses] = partition(doses, isAwaitingLog);
  const asNeededDoses = listAsNeededDoses(medications, today);
  const progress = getDoseProgress(doses, today);
  const [laterDoses, currentDoses] = partition(awaitingDoses, dose =>
    isEarly(dose, now),
  );
  const [moveCount, onHeaderLayout] = useMoveCount();
  // Everything that moves the cards' buttons. `moveCount` covers the alerts above them.
  const layoutKey = [
    moveCount,
    useSyncLayoutKey(),
    usePatientNotices().length,
    laterDoses.length,
    ...[...awaitingDoses, ...asNeededDoses].map(dose => dose.key),
  ].join();
  const isGuarded = usePressGuard(layoutKey);

  function renderDoseCard(dose) {
    return (
      <DoseCard
        key={dose.key}
        dose={dose}
        isDisabled={isGuarded}
        onLog={status =>
          status === 'given' ? logGiven(dose) : logSkipped(dose)
        }
      />
    );
  }

  return (
    <>
      <View onLayout={onHeaderLayout}>
        <SectionHeader title="Today’s doses">
          {progress.totalCount > 0 && <DoseProgress {...progress} />}
        </SectionHeader>
      </View>
      <TimeZoneNote />
      {currentDoses.map(renderDoseCard)}
      {laterDoses.length > 0 && <GroupLabel label="Later today" />}
      {laterDoses.map(renderDoseCard)}
      {awaitingDoses.length > 0 && otherDoses.length > 0 && (
        <GroupLabel
          label={
            otherDoses.some(dose => dose.status === 'held')
              ? 'Logged or on hold'
              : 'Logged'
          }
        />
      )}
      {otherDoses.length > 0 && (
        <ListCard>
          {otherDoses.map(dose => (
            <DoseRow key={dose.key} dose={dose} />
          ))}
        </ListCard>
      )}
      {doses.length === 0 && (
        <ListCard>
          <NoDosesRow hasMedications={medications.length > 0} />
        </ListCard>
      )}
      {asNeededDoses.length > 0 && <SectionHeader title="As needed" />}
      {asNeededDoses.map(dose => (
        <AsNeededCard
          key={dose.key}
          dose={dose}
          isDisabled={isGuarded}
          onLog={logAsNeeded}
        />
      ))}
    </>
  );
}

const styles = StyleSheet.create({
  groupLabel: {
    marginBottom: -SPACING.xs,
    paddingHorizontal: SPACING.xs,
    paddingTop: SPACING.xs,
  },
});
