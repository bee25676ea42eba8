import { describeFields } from '../../domain/records/fieldDescriptions';
import { AppText } from '../common/AppText';
import { Card } from '../common/Card';
import { LabeledValue } from '../common/LabeledValue';
import { DismissibleNotice } from './DismissibleNotice';
import { useRecordDescription } from './useRecordDescription';

const TITLES = {
  create: 'Your entry wasn’t saved',
  update: 'Your change wasn’t saved',
  delete: 'This wasn’t deleted',
};

/** A refusal notice: the server's reason and what the user entered. */
export function RefusalCard({ notice }) {
  const { title, record, context } = useRecordDescription(notice);
  return (
    <DismissibleNotice
      noticeId={notice.id}
      tone="error"
      title={TITLES[notice.operation]}
      message={notice.message}
    >
      <Card>
        <AppText variant="rowTitle">{title}</AppText>
        {describeFields(notice, record, context).map(({ label, text }) => (
          <LabeledValue key={label} label={label} text={text} selectable />
        ))}
      </Card>
    </DismissibleNotice>
  );
}
