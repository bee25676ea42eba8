import { useSelector } from 'react-redux';
import {
  describeConflicts,
  getConflictTitle,
} from '../../domain/records/conflictDescriptions';
import { selectUser } from '../../store/selectors';
import { AppText } from '../common/AppText';
import { Card } from '../common/Card';
import { ConflictValues } from './ConflictValues';
import { DismissibleNotice } from './DismissibleNotice';
import { useRecordDescription } from './useRecordDescription';

/** A conflict notice: for each field, the current value and the user's value that it replaced. */
export function ConflictCard({ notice }) {
  const { title, record, context } = useRecordDescription(notice);
  const userId = useSelector(state => selectUser(state)?.id);
  return (
    <DismissibleNotice
      noticeId={notice.id}
      tone="warning"
      icon="account-edit-outline"
      title={getConflictTitle(notice, userId)}
      message={title}
    >
      {describeConflicts(notice, record, context).map(conflict => (
        <Card key={conflict.name}>
          <AppText variant="label">{conflict.label}</AppText>
          <ConflictValues conflict={conflict} />
        </Card>
      ))}
    </DismissibleNotice>
  );
}
