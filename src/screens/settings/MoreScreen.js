import { TabScreen } from '../../components/common/TabScreen';

export function MoreScreen() {
  return <TabScreen title="More" />;
}
