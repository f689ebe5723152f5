import { Path } from 'react-native-svg';

import { ACCENT_COLORS } from '@/components/illustrations/character/accentColors';
import { Stroke } from '@/components/illustrations/parts/Stroke';

const PATHS = {
  lenses: 'M67 111h28v8c0 16-28 16-28 0zM105 111h28v8c0 16-28 16-28 0z',
  bridgeAndArms: 'M95 115q5-3 10 0M67 114l-10-2M133 114l10-2',
  reflections: 'M74 122l6-6M112 122l6-6',
};

export function Sunglasses() {
  return (
    <>
      <Path
        d={PATHS.lenses}
        fill={ACCENT_COLORS.charcoal}
        stroke={ACCENT_COLORS.coral}
        strokeWidth={3.4}
        strokeLinejoin="round"
      />
      <Stroke d={PATHS.bridgeAndArms} color={ACCENT_COLORS.coral} width={3.4} />
      <Stroke d={PATHS.reflections} color={ACCENT_COLORS.white} width={2.2} strokeOpacity={0.6} />
    </>
  );
}
