import { useNavigation, useRoute } from '@react-navigation/native';
import { SegmentedControl } from '../../components/common/SegmentedControl';
import { TabScreen } from '../../components/common/TabScreen';
import { EntryList } from '../../components/track/EntryList';
import { ENTRY_TYPES } from '../../config/entryTypes';

const SEGMENT_OPTIONS = Object.entries(ENTRY_TYPES).map(
  ([value, { listLabel }]) => ({ value, label: listLabel }),
);

/** The Track tab. The route's `entityType` is the selected segment. */
export function TrackScreen() {
  const navigation = useNavigation();
  const entityType = useRoute().params?.entityType ?? 'moodEntry';
  return (
    <TabScreen
      title="Track"
      controls={
        <SegmentedControl
          label="What to track"
          options={SEGMENT_OPTIONS}
          value={entityType}
          onChange={value => navigation.setParams({ entityType: value })}
        />
      }
    >
      <EntryList entityType={entityType} />
    </TabScreen>
  );
}
