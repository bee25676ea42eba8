import max from 'lodash/max';
import { useMemo } from 'react';
import { shallowEqual, useSelector } from 'react-redux';
import { getAmountAt, pickAmount } from '../../domain/doses/doseAmounts';
import { createUnsavedLog, getDoseFields } from '../../domain/doses/doseLogs';
import { listLogWarnings } from '../../domain/doses/doseWarnings';
import { describeLogWarnings } from '../../domain/doses/warningDescriptions';
import { formatDoseAmount } from '../../domain/format/doseFormats';
import { describeVersionTimes } from '../../domain/medications/versionDescriptions';
import { useFormatters } from '../../hooks/useFormatters';
import { usePatient } from '../../hooks/usePatient';
import { useRecord, useRecords } from '../../hooks/useRecords';
import { selectNow } from '../../store/selectors';
import { selectDrugLogs } from '../../store/selectors/doseWarningSelectors';
import { DoseSyncNote } from '../sync/DoseSyncNote';
import { useDescriptionContext } from '../sync/useDescriptionContext';
import { InlineNote } from './InlineNote';

function WarningNote({ dose }) {
  const { id: patientId, timeZone } = usePatient();
  const context = useDescriptionContext();
  const medications = useRecords('medication');
  const medicationHolds = useRecords('medicationHold');
  const givenAt = useSelector(state =>
    max([selectNow(state), dose.scheduledAt]),
  );
  const doseLogs = useSelector(state =>
    selectDrugLogs(state, patientId, dose, givenAt),
  );
  const doseLog = useMemo(
    () => createUnsavedLog({ ...getDoseFields(dose), givenAt }),
    [dose, givenAt],
  );
  const warnings = useMemo(
    () =>
      listLogWarnings({
        doseLog,
        doseLogs,
        medications,
        medicationHolds,
        timeZone,
      }),
    [doseLog, doseLogs, medications, medicationHolds, timeZone],
  );
  if (warnings.length === 0) {
    return null;
  }
  const { title, lines } = describeLogWarnings(warnings, doseLog, context);
  return (
    <InlineNote icon="alert-outline" color="onWarningContainer">
      {[`${title}.`, ...lines].join(' ')}
    </InlineNote>
  );
}

function ChangedAmountNote({ dose }) {
  const { timeZone } = usePatient();
  const medication = useRecord('medication', dose.medicationId);
  const amount = useSelector(state => {
    const instant = max([selectNow(state), dose.scheduledAt]);
    return getAmountAt({ dose, medication, instant, timeZone });
  }, shallowEqual);
  if (dose.versions || shallowEqual(amount, pickAmount(dose))) {
    return null;
  }
  return (
    <InlineNote icon="history" color="onWarningContainer">
      {`The amount was changed since this dose. It is ${formatDoseAmount(amount)} now.`}
    </InlineNote>
  );
}

function VersionTimesNote({ dose }) {
  const text = describeVersionTimes(dose, useFormatters());
  return (
    text && (
      <InlineNote icon="source-branch" color="onWarningContainer">
        {text}
      </InlineNote>
    )
  );
}

/**
 * The facts under an unlogged `dose`: the warnings that giving it would raise, a changed amount,
 * conflicting times and a stale sync.
 */
export function DoseNotes({ dose }) {
  return (
    <>
      <WarningNote dose={dose} />
      <ChangedAmountNote dose={dose} />
      <VersionTimesNote dose={dose} />
      <DoseSyncNote dose={dose} />
    </>
  );
}
