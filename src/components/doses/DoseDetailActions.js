import { useNavigation } from '@react-navigation/native';
import { describeDose } from '../../domain/doses/doseDescriptions';
import { findPrimaryLog } from '../../domain/doses/doseLogs';
import { getDoseReference, isAwaitingLog } from '../../domain/doses/doses';
import { useFormatters } from '../../hooks/useFormatters';
import { usePressGuard } from '../../hooks/usePressGuard';
import { useRecord } from '../../hooks/useRecords';
import { DoseChangeNote } from '../activity/DoseChangeNote';
import { ListCard } from '../common/ListCard';
import { ListRow } from '../common/ListRow';
import { DoseButtons } from './DoseButtons';
import { DoseNotes } from './DoseNotes';
import { InlineNote } from './InlineNote';
import { useDoseLogging } from './useDoseLogging';

/** Lists the rows that open the log form, each with the form's `params`. */
function listFormRows(dose) {
  const isGiven = dose.status === 'given';
  const primaryLog = findPrimaryLog(dose.doseLogs);
  return [
    isAwaitingLog(dose) && {
      icon: 'clock-edit-outline',
      title: 'Given at another time',
      subtitle: 'Enter the real time, amount or a note',
    },
    isAwaitingLog(dose) && {
      icon: 'debug-step-over',
      title: 'Skipped, with a reason',
      subtitle: 'Enter why',
      params: { status: 'skipped' },
    },
    !primaryLog &&
      !isAwaitingLog(dose) && {
        icon: 'check-bold',
        title: dose.status === 'held' ? 'It was given anyway' : 'It was given',
        subtitle: 'Enter when',
      },
    dose.status === 'skipped' && {
      icon: 'pencil-outline',
      title: primaryLog.note ? 'Edit the reason' : 'Add a reason',
      subtitle: 'Why it was skipped',
      params: { editedLogId: primaryLog.id },
    },
    dose.status === 'skipped' && {
      icon: 'check-bold',
      title: 'It was given after all',
      subtitle: 'Enter when',
    },
    isGiven && {
      icon: 'pencil-outline',
      title: 'Edit the details',
      subtitle: 'Time, amount, vomited, or a note',
      params: { editedLogId: primaryLog.id },
    },
    isGiven &&
      dose.scheduledTime && {
        icon: 'repeat',
        title: 'It was given again',
        subtitle: 'Log a repeat of this dose',
      },
  ].filter(Boolean);
}

/** The actions of the dose detail. */
export function DoseDetailActions({ dose }) {
  const { medicationId } = dose;
  const navigation = useNavigation();
  const formatters = useFormatters();
  const medication = useRecord('medication', medicationId);
  const { logGiven, logSkipped } = useDoseLogging();
  // A double tap on the row that opens this sheet must not log the dose.
  const isGuarded = usePressGuard(dose.key, { isInitiallyGuarded: true });
  const formRows = listFormRows(dose);

  function openForm(params) {
    navigation.navigate('DoseLogForm', {
      ...getDoseReference(dose),
      ...params,
    });
  }

  async function handleLog(status) {
    if (await (status === 'given' ? logGiven(dose) : logSkipped(dose))) {
      navigation.goBack();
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
          {medication?.instructions ? (
            <InlineNote icon="information-outline">
              {medication.instructions}
            </InlineNote>
          ) : null}
          <DoseChangeNote dose={dose} />
          <DoseNotes dose={dose} />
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
