import { describeConflicts } from '../../domain/fieldDescriptions';
import { useCaregiverName } from '../../hooks/useCaregiverName';
import { useRecordDescription } from '../../hooks/useRecordDescription';
import { AppText } from '../common/AppText';
import { Card } from '../common/Card';
import { LabeledValue } from '../common/LabeledValue';
import { DismissibleNotice } from './DismissibleNotice';

/** A conflict notice: for each field, the value that stands and the user's value that it replaced. */
export function ConflictCard({ notice }) {
  const getCaregiverName = useCaregiverName();
  const { title, record, context } = useRecordDescription(notice);
  return (
    <DismissibleNotice
      noticeId={notice.id}
      tone="warning"
      icon="account-edit-outline"
      title="Updated by another caregiver."
      message={title}
    >
      {describeConflicts(notice, record, context).map(conflict => (
        <Card key={conflict.label}>
          <AppText variant="label">{conflict.label}</AppText>
          <LabeledValue
            label={`Kept, from ${getCaregiverName(conflict.updatedBy)}`}
            text={conflict.storedText}
            variant="rowTitle"
          />
          <LabeledValue
            label="Yours, not kept"
            text={conflict.lostText}
            color="onSurfaceVariant"
            selectable
          />
        </Card>
      ))}
    </DismissibleNotice>
  );
}
