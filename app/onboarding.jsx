import { Screen } from '@/components/navigation/Screen';

export default function OnboardingRoute() {
  return <Screen title="A quiet place for growing up" headerLeft={null} />;
}
