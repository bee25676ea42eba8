import { useNavigation } from '@react-navigation/native';
import { ListRow } from '../common/ListRow';

/** The row that opens Activity. */
export function ActivityLink() {
  const navigation = useNavigation();
  return (
    <ListRow
      icon="history"
      tone="primary"
      title="Activity"
      subtitle="Who did what, and when"
      onPress={() => navigation.navigate('Activity')}
    />
  );
}
