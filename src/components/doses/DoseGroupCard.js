import isEqual from 'lodash/isEqual';
import { memo } from 'react';
import { useSelector } from 'react-redux';
import { TONES } from '../../config/theme';
import {
  DOSE_STATUSES,
  formatDoseDayAndTime,
} from '../../domain/doses/doseDescriptions';
import { isAwaitingLog } from '../../domain/doses/doses';
import { formatRelativeTime } from '../../domain/format/dateFormats';
import { useFormatters } from '../../hooks/useFormatters';
import { selectNow } from '../../store/selectors';
import { AppButton } from '../common/AppButton';
import { AppText } from '../common/AppText';
import { Card } from '../common/Card';
import { DoseGroupHeader } from './DoseGroupHeader';
import { DoseGroupRows } from './DoseGroupRows';
import { useDoseLogging } from './useDoseLogging';

function RelativeTime({ dose, color }) {
  const relativeTime = useSelector(state =>
    formatRelativeTime(dose.scheduledAt, selectNow(state)),
  );
  return (
    <AppText variant="secondary" color={color}>
      <AppText variant="label" color={color}>
        {DOSE_STATUSES[dose.status].label}
      </AppText>
      {`${dose.status === 'late' ? ',' : ''} ${relativeTime}`}
    </AppText>
  );
}

function LogAllButton({ doses, time }) {
  const { logAllGiven } = useDoseLogging();
  const label = `Log all ${doses.length}`;
  return (
    <AppButton
      label={label}
      accessibilityLabel={`${label} as given, ${time}`}
      variant="text"
      onPress={() => logAllGiven(doses)}
    />
  );
}

function DoseGroupCardContent({ doses }) {
  const unloggedDoses = doses.filter(isAwaitingLog);
  const [firstDose] = unloggedDoses;
  const time = formatDoseDayAndTime(firstDose, useFormatters());
  const tone = firstDose.status === 'late' ? 'warning' : 'primary';

  return (
    <Card isPadded={false}>
      <DoseGroupHeader
        title={time}
        tone={tone}
        action={
          unloggedDoses.length > 1 && (
            <LogAllButton doses={unloggedDoses} time={time} />
          )
        }
      >
        <RelativeTime dose={firstDose} color={TONES[tone].foreground} />
      </DoseGroupHeader>
      <DoseGroupRows doses={doses} />
    </Card>
  );
}

/** The `doses` of one time, at least one of them unlogged, below their time and "Log all". */
export const DoseGroupCard = memo(DoseGroupCardContent, isEqual);
