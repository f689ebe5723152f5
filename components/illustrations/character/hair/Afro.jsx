import { Path } from 'react-native-svg';

import { buildScallopedPath } from '@/components/illustrations/character/pathData';
import { ShadowedPath } from '@/components/illustrations/character/ShadowedPath';
import { Stroke } from '@/components/illustrations/parts/Stroke';

const PATHS = {
  back: buildScallopedPath([100, 95], 62, 19),
  fringe:
    'M54 110C44 40 156 40 146 110q-5-2-6-9a11 11 0 0 1-11-13 12 12 0 0 1-18-7 14 14 0 0 1-22 0 12 12 0 0 1-18 7 11 11 0 0 1-11 13q-1 7-6 9z',
  coils: 'M50 78q0-7 7-8M70 53q4-6 11-4M105 44q7-2 11 3M137 59q7 1 8 8M152 90q5 4 3 10',
};

export function AfroBack({ palette }) {
  return <Path d={PATHS.back} fill={palette.color} />;
}

export function AfroFront({ palette }) {
  return (
    <>
      <ShadowedPath d={PATHS.fringe} color={palette.color} />
      <Stroke d={PATHS.coils} color={palette.highlightColor} width={2.4} />
    </>
  );
}
