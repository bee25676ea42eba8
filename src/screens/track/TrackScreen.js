import { TabScreen } from '../../components/common/TabScreen';

export function TrackScreen() {
  return <TabScreen title="Track" />;
}
