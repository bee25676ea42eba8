import { useNavigation, useRoute } from '@react-navigation/native';
import { useEffect, useState } from 'react';
import { SegmentedControl } from '../../components/common/SegmentedControl';
import { TabScreen } from '../../components/layout/TabScreen';
import { EntryList } from '../../components/track/EntryList';
import { ENTRY_TYPES } from '../../config/entryTypes';
import { useLatestRecords } from '../../hooks/useRecords';

const SEGMENT_OPTIONS = Object.entries(ENTRY_TYPES).map(
  ([value, { listLabel }]) => ({ value, label: listLabel }),
);

/** The Track tab. Navigating here with an `entityType` selects that segment. */
export function TrackScreen() {
  const navigation = useNavigation();
  const { params } = useRoute();
  const [entityType, setEntityType] = useState(
    params?.entityType ?? 'moodEntry',
  );
  useEffect(() => {
    if (params?.entityType) {
      setEntityType(params.entityType);
    }
  }, [params]);
  const { addLabel, routeName } = ENTRY_TYPES[entityType];
  // An empty list has a button of its own.
  const hasEntries = useLatestRecords(entityType, 1).length > 0;

  return (
    <TabScreen
      title="Track"
      addAction={
        hasEntries && {
          label: addLabel,
          onPress: () => navigation.navigate(routeName),
        }
      }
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
