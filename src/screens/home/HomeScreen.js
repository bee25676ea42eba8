import { TabScreen } from '../../components/common/TabScreen';

export function HomeScreen() {
  return <TabScreen title="Home" />;
}
