import { TabScreen } from '../../components/common/TabScreen';

export function ScheduleScreen() {
  return <TabScreen title="Schedule" />;
}
