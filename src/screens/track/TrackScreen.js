import { useRoute } from '@react-navigation/native';
import { useEffect, useState } from 'react';
import { SegmentedControl } from '../../components/common/SegmentedControl';
import { TabScreen } from '../../components/layout/TabScreen';
import { EntryList } from '../../components/track/EntryList';
import { ENTRY_TYPES } from '../../config/entryTypes';

const SEGMENT_OPTIONS = Object.entries(ENTRY_TYPES).map(
  ([value, { listLabel }]) => ({ value, label: listLabel }),
);

/** The Track tab. Navigating here with an `entityType` selects that segment. */
export function TrackScreen() {
  const { params } = useRoute();
  const [entityType, setEntityType] = useState(
    params?.entityType ?? 'moodEntry',
  );
  useEffect(() => {
    if (params?.entityType) {
      setEntityType(params.entityType);
    }
  }, [params]);

  return (
    <TabScreen
      title="Track"
      hasFeverStrip={false}
      controls={
        <SegmentedControl
          label="What to track"
          options={SEGMENT_OPTIONS}
          value={entityType}
          onChange={setEntityType}
        />
      }
    >
      <EntryList entityType={entityType} />
    </TabScreen>
  );
}
