import { router } from 'expo-router';
import Svg, { Circle } from 'react-native-svg';

import { MenuRow } from '@/components/ui/rows/MenuRow';
import { useIsCompactLayout } from '@/hooks/useIsCompactLayout';
import { useThemeColors } from '@/hooks/useThemeColors';

function BreathingIcon() {
  const { teal } = useThemeColors();
  const size = useIsCompactLayout() ? 36 : 60;
  return (
    <Svg aria-hidden width={size} height={size} viewBox="-30 -30 60 60">
      <Circle r={30} fill={teal} opacity={0.15} />
      <Circle r={22} fill={teal} opacity={0.25} />
      <Circle r={12} fill={teal} />
    </Svg>
  );
}

export function BreathingMenuRow() {
  return (
    <MenuRow
      leading={<BreathingIcon />}
      title="Take a slow breath"
      subtitle="In for 4, hold for 4, out for 6"
      onPress={() => router.navigate('/breathing')}
    />
  );
}
