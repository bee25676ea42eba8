import { CallButton } from '../careTeam/CallButton';
import { AppText } from '../common/AppText';
import { Card } from '../common/Card';
import { ListCard } from '../common/ListCard';
import { ListRow } from '../common/ListRow';
import { SectionHeader } from '../common/SectionHeader';
import { StatusChip } from '../common/StatusChip';

/** One section of `buildSummary`. */
export function SummarySection({ title, detail, emptyText, rows }) {
  return (
    <>
      <SectionHeader title={title} detail={detail} />
      {rows.length === 0 ? (
        <Card>
          <AppText color="onSurfaceVariant">{emptyText}</AppText>
        </Card>
      ) : (
        <ListCard>
          {rows.map((row, index) => (
            <ListRow
              key={index}
              title={row.title}
              badge={row.flag && <StatusChip {...row.flag} />}
              action={
                row.phone && <CallButton name={row.title} phone={row.phone} />
              }
            >
              {row.lines.length > 0 && (
                <AppText>{row.lines.join('\n')}</AppText>
              )}
              {row.notes.length > 0 && (
                <AppText variant="secondary">{row.notes.join('\n')}</AppText>
              )}
            </ListRow>
          ))}
        </ListCard>
      )}
    </>
  );
}
