import { Path } from 'react-native-svg';

import { ACCENT_COLOURS } from '@/components/illustrations/character/accentColours';
import { Stroke } from '@/components/illustrations/character/Primitives';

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
        fill={ACCENT_COLOURS.charcoal}
        stroke={ACCENT_COLOURS.coral}
        strokeWidth={3.4}
        strokeLinejoin="round"
      />
      <Stroke d={PATHS.bridgeAndArms} colour={ACCENT_COLOURS.coral} width={3.4} />
      <Stroke d={PATHS.reflections} colour={ACCENT_COLOURS.white} width={2.2} strokeOpacity={0.6} />
    </>
  );
}
