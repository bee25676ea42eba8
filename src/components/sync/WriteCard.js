import { describeFields } from '../../domain/records/fieldDescriptions';
import { describeRecord } from '../../domain/records/recordDescriptions';
import { AppText } from '../common/AppText';
import { Card } from '../common/Card';
import { LabeledValue } from '../common/LabeledValue';
import { useDescriptionContext } from './useDescriptionContext';

/** A card that names `record` and lists the `fields` of a write that the server does not have. */
export function WriteCard({ entityType, operation, fields, record, subtitle }) {
  const context = useDescriptionContext();
  const { title } = describeRecord(entityType, record, context);
  return (
    <Card>
      <AppText variant="rowTitle">{title}</AppText>
      {subtitle && <AppText variant="secondary">{subtitle}</AppText>}
      {describeFields({ entityType, operation, fields }, record, context).map(
        ({ label, text }) => (
          <LabeledValue key={label} label={label} text={text} selectable />
        ),
      )}
    </Card>
  );
}
