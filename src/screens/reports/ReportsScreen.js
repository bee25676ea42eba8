import { TabScreen } from '../../components/common/TabScreen';

export function ReportsScreen() {
  return <TabScreen title="Reports" />;
}
