import {
  CONFLICT_MESSAGE,
  describeConflicts,
} from '../../domain/records/conflictDescriptions';
import { AppText } from '../common/AppText';
import { Card } from '../common/Card';
import { ConflictValues } from './ConflictValues';
import { DismissibleNotice } from './DismissibleNotice';
import { useRecordDescription } from './useRecordDescription';

/** A conflict notice: for each field, the current value and the user's value that it replaced. */
export function ConflictCard({ notice }) {
  const { title, record, context } = useRecordDescription(notice);
  return (
    <DismissibleNotice
      noticeId={notice.id}
      tone="warning"
      icon="account-edit-outline"
      title={CONFLICT_MESSAGE}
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
