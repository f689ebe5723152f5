import { TabScreen } from '@/components/navigation/TabScreen';

export default function HomeRoute() {
  return <TabScreen title="Home" />;
}
