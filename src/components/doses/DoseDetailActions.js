import { useNavigation } from '@react-navigation/native';
import { describeDose } from '../../domain/doses/doseDescriptions';
import { findPrimaryLog } from '../../domain/doses/doseLogs';
import { getDoseReference, isAwaitingLog } from '../../domain/doses/doses';
import { isCurrentDose } from '../../domain/doses/homeDoses';
import { useFormatters } from '../../hooks/useFormatters';
import { useNow } from '../../hooks/useNow';
import { usePressGuard } from '../../hooks/usePressGuard';
import { useRecord } from '../../hooks/useRecords';
import { ListCard } from '../common/ListCard';
import { ListRow } from '../common/ListRow';
import { DoseButtons } from './DoseButtons';
import { DoseNotes } from './DoseNotes';
import { useDoseLogging } from './useDoseLogging';

/** Lists the rows that open the log form, each with the form's `params`. */
function listFormRows(dose, { isOutdated }) {
  const isGiven = dose.status === 'given';
  return [
    isAwaitingLog(dose) &&
      !isOutdated && {
        icon: 'clock-edit-outline',
        title: 'Given at another time',
        subtitle: 'Enter the real time or a note',
      },
    dose.status === 'skipped' && {
      icon: 'check-bold',
      title: 'It was given after all',
      subtitle: 'Enter when',
    },
    isGiven && {
      icon: 'pencil-outline',
      title: 'Edit the details',
      subtitle: 'Time, vomited, only part, or a note',
      params: { editedLogId: findPrimaryLog(dose.doseLogs).id },
    },
    isGiven &&
      dose.scheduledTime && {
        icon: 'repeat',
        title: 'It was given again',
        subtitle: 'Log a repeat of this dose',
        params: { isRepeat: true },
      },
  ].filter(Boolean);
}

/** The actions of the dose detail. A held dose cannot be logged. */
export function DoseDetailActions({ dose }) {
  const { medicationId } = dose;
  const navigation = useNavigation();
  const formatters = useFormatters();
  const now = useNow();
  const medication = useRecord('medication', medicationId);
  const { logDose } = useDoseLogging();
  // A double tap on the row that opens this sheet must not log the dose.
  const isGuarded = usePressGuard(dose.key, { isInitiallyGuarded: true });
  const { today } = formatters;
  const isOutdated =
    dose.scheduledDate < today && !isCurrentDose(dose, { today, now });
  const formRows = listFormRows(dose, { isOutdated });

  function openForm(params) {
    navigation.navigate('DoseLogForm', {
      ...getDoseReference(dose),
      ...params,
    });
  }

  function handleLog(status) {
    // "Now" is not a plausible time for an old dose, so its form asks for the real one.
    if (status === 'given' && isOutdated) {
      openForm();
    } else {
      logDose(dose, status, navigation.goBack);
    }
  }

  function openMedication() {
    navigation.goBack();
    navigation.navigate('MedicationDetail', { medicationId }, { pop: true });
  }

  return (
    <>
      {isAwaitingLog(dose) && (
        <>
          <DoseNotes medicationId={medicationId} />
          <DoseButtons dose={dose} onLog={handleLog} isDisabled={isGuarded} />
        </>
      )}
      {(formRows.length > 0 || medication) && (
        <ListCard>
          {formRows.map(({ params, ...row }) => (
            <ListRow
              key={row.title}
              {...row}
              tone="primary"
              accessibilityHint={describeDose(dose, formatters)}
              onPress={() => openForm(params)}
            />
          ))}
          {medication && (
            <ListRow
              icon="pill"
              title="See the medication"
              subtitle="Schedule, holds and history"
              accessibilityHint={medication.name}
              onPress={openMedication}
            />
          )}
        </ListCard>
      )}
    </>
  );
}
