import { Path } from 'react-native-svg';

import { ShadowedPath } from '@/components/illustrations/character/ShadowedPath';
import { Stroke } from '@/components/illustrations/parts/Stroke';

const PATHS = {
  back: 'M100 48c-36 0-55 26-55 60 0 22-10 34-10 56 0 20 14 34 34 34h62c20 0 34-14 34-34 0-22-10-34-10-56 0-34-19-60-55-60z',
  fringe: 'M54 113c-3-38 16-59 46-59s49 21 46 59c-8-13-18-21-28-37-14 18-48 17-64 37z',
  highlight: 'M70 76q14-15 34-14',
};

export function LongBack({ palette }) {
  return <Path d={PATHS.back} fill={palette.color} />;
}

export function LongFront({ palette }) {
  return (
    <>
      <ShadowedPath d={PATHS.fringe} color={palette.color} />
      <Stroke d={PATHS.highlight} color={palette.highlightColor} width={3} />
    </>
  );
}
