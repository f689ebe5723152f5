import { TabScreen } from '@/components/navigation/TabScreen';

export default function LearnRoute() {
  return <TabScreen title="Learn" />;
}
