import { memo } from 'react';
import { StyleSheet, View } from 'react-native';
import { SPACING } from '../../config/theme';
import { joinDetails } from '../../domain/format/text';
import { describeCounts, getCount } from '../../domain/tracking/bloodCounts';
import { useCaregiverName } from '../../hooks/useCaregiverName';
import { useFormatters } from '../../hooks/useFormatters';
import { Card } from '../common/Card';
import { IconButton } from '../common/IconButton';
import { ListRow } from '../common/ListRow';
import { PendingBadge } from '../common/PendingBadge';
import { BloodCountFigures } from './BloodCountFigures';
import { AncChip } from './LowAncChip';
import { useCountUnits } from './useCountUnits';
import { useEntryActions } from './useEntryActions';

/** One set of blood counts of the Track list, with its date, author and menu. */
export const BloodCountCard = memo(function BloodCountCard({ record }) {
  const { formatDay } = useFormatters();
  const getCaregiverName = useCaregiverName();
  const units = useCountUnits();
  const day = formatDay(record.drawnAt);
  const { editEntry, openMenu } = useEntryActions({
    entityType: 'bloodCount',
    record,
    description: joinDetails([day, describeCounts(record, units)]),
  });
  return (
    <Card isPadded={false}>
      <ListRow
        title={day}
        subtitle={`Added by ${getCaregiverName(record.by)}`}
        badge={<AncChip anc={getCount(record, 'anc')} />}
        accessibilityHint="Edits these counts"
        onPress={editEntry}
        action={
          <IconButton
            icon="dots-vertical"
            label={`Edit or delete: Blood counts · ${day}`}
            onPress={openMenu}
          />
        }
      />
      <View style={styles.figures}>
        <BloodCountFigures bloodCount={record} />
        {record.isPending && <PendingBadge />}
      </View>
    </Card>
  );
});

const styles = StyleSheet.create({
  figures: {
    gap: SPACING.sm,
    paddingHorizontal: SPACING.lg,
    paddingBottom: SPACING.lg,
  },
});
