import { Path } from 'react-native-svg';

import { Stroke } from '@/components/illustrations/parts/Stroke';

const PATHS = {
  drape: 'M50 146c2 22-4 34-7 46 16 12 38 17 60 16 22-1 42-7 54-16-3-12-9-24-7-46l-50 17z',
  undercap: 'M66 98c4-34 64-34 68 0q-34-22-68 0z',
  wrap: 'M100 46c-35 0-55 27-55 64 0 16 2 28 5 42 4 24 24 42 46 42 28 0 50-20 54-42 3-14 5-26 5-42 0-37-20-64-55-64zM100 74c20 6 39 19 39 44 0 26-19 42-39 42s-39-16-39-42c0-25 19-38 39-44z',
  folds: 'M60 152q22 24 52 17M143 144q-14 36-54 38',
};

export function HijabShoulders({ palette }) {
  return <Path d={PATHS.drape} fill={palette.scarfShadeColor} />;
}

export function HijabFront({ palette }) {
  return (
    <>
      <Path d={PATHS.undercap} fill={palette.scarfShadeColor} />
      <Path d={PATHS.wrap} fill={palette.scarfColor} fillRule="evenodd" />
      <Stroke d={PATHS.folds} color={palette.scarfShadeColor} width={3} />
    </>
  );
}
