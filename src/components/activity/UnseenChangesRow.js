import { useNavigation } from '@react-navigation/native';
import { summarizeEvent } from '../../domain/activity/eventDescriptions';
import { formatCount } from '../../domain/format/text';
import { Card } from '../common/Card';
import { ListRow } from '../common/ListRow';
import { useDescriptionContext } from '../sync/useDescriptionContext';
import { useUnseenEvents } from './useActivity';

function ChangesCard({ events }) {
  const navigation = useNavigation();
  const context = useDescriptionContext();
  // A changed medication matters most at the next dose.
  const event =
    events.find(({ subjectType }) => subjectType === 'medication') ?? events[0];
  return (
    <Card isPadded={false}>
      <ListRow
        icon="bell-badge-outline"
        tone="info"
        title={`${formatCount(events.length, 'change')} since you last looked`}
        subtitle={summarizeEvent(event, context)}
        accessibilityHint="Opens Activity"
        onPress={() => navigation.navigate('Activity')}
      />
    </Card>
  );
}

/** Home's row for the other caregivers' unseen plan changes, or nothing if there are none. */
export function UnseenChangesRow() {
  const events = useUnseenEvents();
  return events.length > 0 && <ChangesCard events={events} />;
}
