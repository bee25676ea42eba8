import { useNavigation } from '@react-navigation/native';
import isEqual from 'lodash/isEqual';
import uniq from 'lodash/uniq';
import { memo } from 'react';
import {
  DOSE_STATUSES,
  formatDoseDayAndTime,
} from '../../domain/doses/doseDescriptions';
import { formatCount } from '../../domain/format/text';
import { useFormatters } from '../../hooks/useFormatters';
import { ListRow } from '../common/ListRow';

function EarlierDosesRowContent({ doses }) {
  const navigation = useNavigation();
  const formatters = useFormatters();
  const { icon, tone } = DOSE_STATUSES.late;
  const details = [
    ...uniq(doses.map(dose => dose.medicationName)),
    ...(doses.length === 1 ? [formatDoseDayAndTime(doses[0], formatters)] : []),
  ];
  return (
    <ListRow
      icon={icon}
      tone={tone}
      title={`${formatCount(doses.length, 'earlier dose')} not logged`}
      subtitle={details.join(', ')}
      onPress={() => navigation.navigate('UnloggedDoses')}
    />
  );
}

/** The unlogged `doses` of the past week as one row, which opens their list. */
export const EarlierDosesRow = memo(EarlierDosesRowContent, isEqual);
