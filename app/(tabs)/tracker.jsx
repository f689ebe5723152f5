import { TabScreen } from '@/components/navigation/TabScreen';

export default function TrackerRoute() {
  return <TabScreen title="Tracker" />;
}
