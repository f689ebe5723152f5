import { Path } from 'react-native-svg';

import { ShadowedPath } from '@/components/illustrations/character/ShadowedPath';
import { Stroke } from '@/components/illustrations/parts/Stroke';

const PATHS = {
  back: 'M100 48c-36 0-56 26-56 62 0 14-2 26-3 36-1 13 9 20 22 20h74c13 0 23-7 22-20-1-10-3-22-3-36 0-36-20-62-56-62z',
  fringe: 'M54 112c-3-38 16-58 46-58s49 20 46 58l-6-18h-16l-4-14-3 14H60z',
  highlight: 'M68 76q10-13 26-15',
};

export function BobBack({ palette }) {
  return <Path d={PATHS.back} fill={palette.color} />;
}

export function BobFront({ palette }) {
  return (
    <>
      <ShadowedPath d={PATHS.fringe} color={palette.color} />
      <Stroke d={PATHS.highlight} color={palette.highlightColor} width={3} />
    </>
  );
}
