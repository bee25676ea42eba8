import { useNavigation } from '@react-navigation/native';
import partition from 'lodash/partition';
import { isAwaitingLog } from '../../domain/doses';
import { getDoseProgress, listAsNeededDoses } from '../../domain/homeDoses';
import { useDoseLogging } from '../../hooks/useDoseLogging';
import { useHomeDoses } from '../../hooks/useDoses';
import { usePressGuard } from '../../hooks/usePressGuard';
import { useRecords } from '../../hooks/useRecords';
import { useStaleSyncTime } from '../../hooks/useStaleSyncTime';
import { useToday } from '../../hooks/useToday';
import { ListCard } from '../common/ListCard';
import { ListRow } from '../common/ListRow';
import { SectionHeader } from '../common/SectionHeader';
import { AsNeededCard } from '../doses/AsNeededCard';
import { DoseCard } from '../doses/DoseCard';
import { DoseProgress } from '../doses/DoseProgress';
import { DoseRow } from '../doses/DoseRow';
import { TimeZoneNote } from '../doses/TimeZoneNote';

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
  const medications = useRecords('medication');
  const { logDose } = useDoseLogging();
  const doses = useHomeDoses();
  const [awaitingDoses, otherDoses] = partition(doses, isAwaitingLog);
  const asNeededDoses = listAsNeededDoses(medications, today);
  const progress = getDoseProgress(doses, today);
  // The stale-sync note changes the cards' heights, which also moves their buttons.
  const isGuarded = usePressGuard(
    [useStaleSyncTime(), ...awaitingDoses.map(dose => dose.key)].join(),
  );

  return (
    <>
      <SectionHeader title="Today’s doses">
        {progress.totalCount > 0 && <DoseProgress {...progress} />}
      </SectionHeader>
      <TimeZoneNote />
      {awaitingDoses.map(dose => (
        <DoseCard
          key={dose.key}
          dose={dose}
          isDisabled={isGuarded}
          onLog={status => logDose(dose, status)}
        />
      ))}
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
          onLog={() => logDose(dose, 'given')}
        />
      ))}
    </>
  );
}
