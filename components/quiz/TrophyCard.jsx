import { View } from 'react-native';

import { Scene } from '@/components/illustrations/scenes/Scene';
import { GradientCard } from '@/components/ui/cards/GradientCard';
import { useIsCompactLayout } from '@/hooks/useIsCompactLayout';

export function TrophyCard({ children }) {
  const isCompactLayout = useIsCompactLayout();
  return (
    <GradientCard hues={['amber', 'orange']} className="items-center gap-3 pt-2">
      <Scene name="trophy" hue="amber" height={isCompactLayout ? 90 : 130} />
      <View className="items-center gap-1 self-stretch">{children}</View>
    </GradientCard>
  );
}
