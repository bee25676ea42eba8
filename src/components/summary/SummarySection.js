import { useState } from 'react';
import { CallButton } from '../careTeam/CallButton';
import { AppText } from '../common/AppText';
import { Card } from '../common/Card';
import { Icon } from '../common/Icon';
import { ListCard } from '../common/ListCard';
import { ListRow } from '../common/ListRow';
import { SectionHeader } from '../common/SectionHeader';
import { StatusChip } from '../common/StatusChip';
import { MoodDays } from './MoodDays';

function SummaryRow({ title, flag, phone, lines, notes, details }) {
  const [isExpanded, setIsExpanded] = useState(false);
  const secondaryLines = isExpanded ? details : notes;
  const expansionProps = details && {
    onPress: () => setIsExpanded(!isExpanded),
    'aria-expanded': isExpanded,
    trailing: <Icon name={isExpanded ? 'chevron-up' : 'chevron-down'} />,
  };
  return (
    <ListRow
      title={title}
      badge={flag && <StatusChip {...flag} />}
      action={phone && <CallButton name={title} phone={phone} />}
      {...expansionProps}
    >
      {lines.length > 0 && <AppText>{lines.join('\n')}</AppText>}
      {secondaryLines.length > 0 && (
        <AppText variant="secondary">{secondaryLines.join('\n')}</AppText>
      )}
    </ListRow>
  );
}

/** One section of `buildSummary`. */
export function SummarySection({ title, detail, emptyText, moodDays, rows }) {
  return (
    <>
      <SectionHeader title={title} detail={detail} />
      {rows.length === 0 ? (
        <Card>
          <AppText color="onSurfaceVariant">{emptyText}</AppText>
        </Card>
      ) : (
        <>
          {moodDays && <MoodDays days={moodDays} />}
          <ListCard>
            {rows.map((row, index) => (
              <SummaryRow key={index} {...row} />
            ))}
          </ListCard>
        </>
      )}
    </>
  );
}
