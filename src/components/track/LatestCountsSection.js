import { useNavigation } from '@react-navigation/native';
import { formatCountReading } from '../../domain/tracking/bloodCounts';
import { useFormatters } from '../../hooks/useFormatters';
import { useLatestRecords } from '../../hooks/useRecords';
import { AppText } from '../common/AppText';
import { Card } from '../common/Card';
import { PendingBadge } from '../common/PendingBadge';
import { SectionHeader } from '../common/SectionHeader';
import { BloodCountFigures } from './BloodCountFigures';
import { useCountUnits } from './useCountUnits';
import { useLatestCounts } from './useLatestCounts';

/** Home's most recent blood counts by the date drawn. Pressing them opens their list. */
export function LatestCountsSection() {
  const navigation = useNavigation();
  const { formatDay, formatShortDate } = useFormatters();
  const units = useCountUnits();
  const [bloodCount] = useLatestRecords('bloodCount', 1);
  const latestAnc = useLatestCounts().anc;
  if (!bloodCount) {
    return null;
  }
  return (
    <>
      <SectionHeader
        title="Latest counts"
        detail={formatDay(bloodCount.drawnAt)}
      />
      <Card
        accessibilityHint="Shows all blood counts"
        onPress={() =>
          navigation.navigate('Track', { entityType: 'bloodCount' })
        }
      >
        <BloodCountFigures bloodCount={bloodCount} />
        {latestAnc && latestAnc.record.id !== bloodCount.id && (
          <AppText variant="secondary">
            {`Last ANC: ${formatCountReading(latestAnc, units.anc)} on ${formatShortDate(latestAnc.drawnAt)}`}
          </AppText>
        )}
        {bloodCount.isPending && <PendingBadge />}
      </Card>
    </>
  );
}
