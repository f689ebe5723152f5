import { Path } from 'react-native-svg';

import { MirroredPair } from '@/components/illustrations/character/MirroredPair';
import { ShadowedPath } from '@/components/illustrations/character/ShadowedPath';
import { Stroke } from '@/components/illustrations/parts/Stroke';

const PATHS = {
  back: 'M100 50c-42 0-57 24-61 58l-3 26 10 26h108l10-26-3-26c-4-34-19-58-61-58z',
  sideLocs:
    'M98 51C60 49 42 78 39 106q-1 20-6 38M56 88c-8 26-4 52-12 78M60 120c-2 20 0 38-3 56M70 146q2 14 0 26',
  sideTexture: 'M38 100l4 1M35 126l4 1M46 142l4 1M44 158l4 1M57 150h4M56 168h4M69 164h4',
  fringe: 'M54 108c-2-36 16-54 46-54s48 18 46 54q-12-28-36-34-38 4-56 34z',
  frontLocs:
    'M108 54C80 48 54 70 51 104M108 63C86 64 66 76 61 101M109 71Q88 76 78 91M112 53c22 0 36 24 37 51M113 66q22 10 26 33',
  frontGrooves: 'M102 58C80 58 60 74 56 98M102 68Q80 73 70 90M118 61q22 10 26 36',
  frontTexture:
    'M82 54l2 4M61 72l3 3M84 67l2 4M65 86l4 2M86 80l3 3M132 62l-3 3M127 74l-3 3M138 90l-4 1',
};

export function LocsBack({ palette }) {
  return <Path d={PATHS.back} fill={palette.shadeColor} />;
}

export function LocsShoulders({ palette }) {
  return (
    <MirroredPair>
      <Stroke d={PATHS.sideLocs} color={palette.color} width={10} />
      <Stroke d={PATHS.sideTexture} color={palette.highlightColor} width={1.8} />
    </MirroredPair>
  );
}

export function LocsFront({ palette }) {
  return (
    <>
      <ShadowedPath d={PATHS.fringe} color={palette.color} />
      <Stroke d={PATHS.frontLocs} color={palette.color} width={10.5} />
      <Stroke d={PATHS.frontGrooves} color={palette.shadeColor} width={1.8} />
      <Stroke d={PATHS.frontTexture} color={palette.highlightColor} width={1.8} />
    </>
  );
}
