import { Path } from 'react-native-svg';

import { ShadowedPath } from '@/components/illustrations/character/ShadowedPath';
import { Stroke } from '@/components/illustrations/parts/Stroke';

const PATHS = {
  back: 'M100 46a19 19 0 0 0-29 6 18 18 0 0 0-21 22 18 18 0 0 0-10 28 17 17 0 0 0-5 28 17 17 0 0 0 2 28 17 17 0 0 0 21 19 18 18 0 0 0 26 4h32a18 18 0 0 0 26-4 17 17 0 0 0 21-19 17 17 0 0 0 2-28 17 17 0 0 0-5-28 18 18 0 0 0-10-28 18 18 0 0 0-21-22 19 19 0 0 0-29-6z',
  fringe:
    'M54 112C42 36 158 36 146 112q-7-4-7-14a14 14 0 0 1-15-13q-9-1-12-9a16 16 0 0 1-22 9 16 16 0 0 1-23 9q-2 13-13 18z',
  curls:
    'M48 90a6 6 0 1 1 9-6M76 68a6 6 0 1 1 10 3M122 58a6 6 0 1 1 4 10M152 94a6 6 0 1 1 3 11M44 144a6 6 0 1 1 2-11M56 168a6 6 0 1 1-2-12M154 133a6 6 0 1 1 2 11M146 156a6 6 0 1 1-2 12',
};

export function CurlyBack({ palette }) {
  return <Path d={PATHS.back} fill={palette.color} />;
}

export function CurlyFront({ palette }) {
  return (
    <>
      <ShadowedPath d={PATHS.fringe} color={palette.color} />
      <Stroke d={PATHS.curls} color={palette.highlightColor} width={2.2} />
    </>
  );
}
