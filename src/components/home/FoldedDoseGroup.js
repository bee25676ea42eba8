import isEqual from 'lodash/isEqual';
import { memo, useState } from 'react';
import { View } from 'react-native';
import { formatDoseDayAndTime } from '../../domain/doses/doseDescriptions';
import {
  describeGroupDoses,
  describeGroupStatus,
} from '../../domain/doses/doseGroups';
import { DOSE_RESULTS, getOverallResult } from '../../domain/doses/doseResults';
import { isAwaitingLog } from '../../domain/doses/doses';
import { joinDetails } from '../../domain/format/text';
import { useAppTheme } from '../../hooks/useAppTheme';
import { useCaregiverName } from '../../hooks/useCaregiverName';
import { useFormatters } from '../../hooks/useFormatters';
import { Icon } from '../common/Icon';
import { ListRow } from '../common/ListRow';
import { PendingBadge } from '../common/PendingBadge';
import { DoseGroupRows } from '../doses/DoseGroupRows';
import { DoseRow } from '../doses/DoseRow';

function FoldedDoseGroupContent({ doses }) {
  const { colors } = useAppTheme();
  const formatters = useFormatters();
  const getCaregiverName = useCaregiverName();
  const [isExpanded, setIsExpanded] = useState(false);
  const hasUnloggedDose = doses.some(isAwaitingLog);
  if (doses.length === 1 && !hasUnloggedDose) {
    return <DoseRow dose={doses[0]} />;
  }
  const { icon, tone } = DOSE_RESULTS[getOverallResult(doses)];
  const isPending = doses.some(dose =>
    dose.doseLogs.some(log => log.isPending),
  );

  return (
    <>
      <ListRow
        icon={icon}
        tone={tone}
        title={joinDetails([
          formatDoseDayAndTime(doses[0], formatters),
          describeGroupStatus(doses),
        ])}
        subtitle={describeGroupDoses(doses, {
          ...formatters,
          getCaregiverName,
        })}
        trailing={<Icon name={isExpanded ? 'chevron-up' : 'chevron-down'} />}
        aria-expanded={isExpanded}
        onPress={() => setIsExpanded(!isExpanded)}
      >
        {isPending && !isExpanded && <PendingBadge />}
      </ListRow>
      {isExpanded && (
        <View style={{ backgroundColor: colors.background }}>
          <DoseGroupRows doses={doses} />
        </View>
      )}
    </>
  );
}

/** The `doses` of one time as one row with their status. A press shows their rows. */
export const FoldedDoseGroup = memo(FoldedDoseGroupContent, isEqual);
