import { useSelector } from 'react-redux';
import {
  ADMINISTRATION_OUTCOME_LABELS,
  DOSE_STATUSES,
  formatTimePhrase,
} from '../../domain/doses/doseDescriptions';
import { getLogTime, listAdministrations } from '../../domain/doses/doseLogs';
import { formatDose } from '../../domain/format/doseFormats';
import { joinDetails } from '../../domain/format/text';
import { countMinutesBetween } from '../../domain/time/dates';
import { useCaregiverName } from '../../hooks/useCaregiverName';
import { useFormatters } from '../../hooks/useFormatters';
import { selectUser } from '../../store/selectors';
import { AppText } from '../common/AppText';
import { Avatar } from '../common/Avatar';
import { ListRow } from '../common/ListRow';
import { PendingBadge } from '../common/PendingBadge';
import { useSuspensionLabels } from './useSuspensionLabels';

const OFFLINE_AFTER_MINUTES = 2;

function describeRepetition(doseLog, dose) {
  if (doseLog.status !== 'given') {
    return null;
  }
  const index = listAdministrations(dose.doseLogs).findIndex(
    ({ id }) => id === doseLog.id,
  );
  if (index === -1) {
    return 'The same dose, counted once';
  }
  return index > 0 && doseLog.isDuplicateConfirmed ? 'A further dose' : null;
}

/** One log of `dose`: its author, status, time, outcome and note. Other props go to the `ListRow`. */
export function DoseLogRow({ doseLog, dose, ...props }) {
  const formatters = useFormatters();
  const name = useCaregiverName()(doseLog.loggedBy);
  const isOwnLog = useSelector(selectUser)?.id === doseLog.loggedBy;
  const wasOffline =
    countMinutesBetween(doseLog.loggedAt, doseLog.createdAt) >
    OFFLINE_AFTER_MINUTES;
  const amount = formatDose(doseLog.doseAmount, doseLog.doseUnit);
  const remarks = joinDetails([
    amount !== formatDose(dose.doseAmount, dose.doseUnit) && amount,
    ADMINISTRATION_OUTCOME_LABELS[doseLog.administrationOutcome],
    describeRepetition(doseLog, dose),
    ...useSuspensionLabels([doseLog]),
  ]);
  const when = formatTimePhrase(getLogTime(doseLog), formatters);

  return (
    <ListRow
      leading={<Avatar name={name} tone={isOwnLog ? 'info' : 'primary'} />}
      title={isOwnLog ? `${name} (you)` : name}
      subtitle={`${DOSE_STATUSES[doseLog.status].label} ${when}${wasOffline ? ', logged offline' : ''}`}
      {...props}
    >
      {remarks ? (
        <AppText variant="label" color="onWarningContainer">
          {remarks}
        </AppText>
      ) : null}
      {doseLog.note ? <AppText>{doseLog.note}</AppText> : null}
      {doseLog.isPending && <PendingBadge />}
    </ListRow>
  );
}
