import { Path } from 'react-native-svg';

import { ACCENT_COLORS } from '@/components/illustrations/character/accentColors';
import { NECK_PATH, TORSO_PATH } from '@/components/illustrations/character/outfits/bodyPaths';
import { buildEllipsesPath } from '@/components/illustrations/character/pathData';
import { Stroke } from '@/components/illustrations/parts/Stroke';

const PATHS = {
  placket: 'M92 190h16v38l-8 8-8-8z',
  neckband: 'M84 178c2 20 30 20 32 0',
  embroidery: 'M74 185q3 13 11 18v30M126 185q-3 13-11 18v30',
  buttons: buildEllipsesPath(
    [
      [100, 204],
      [100, 214],
      [100, 224],
    ],
    2.4,
  ),
  dupatta: 'M132 180q15 3 25 14-5 22-3 46h-26q-2-32 4-60z',
  dupattaBorder: 'M136 184q-5 28-3 56',
};

export function Kurta({ palette, neckColor }) {
  return (
    <>
      <Path d={TORSO_PATH} fill={palette.color} />
      <Path d={PATHS.placket} fill={palette.shadeColor} />
      <Path d={NECK_PATH} fill={neckColor} />
      <Stroke d={PATHS.neckband} color={ACCENT_COLORS.gold} width={5} />
      <Stroke
        d={PATHS.embroidery}
        color={ACCENT_COLORS.gold}
        width={3.4}
        strokeDasharray="0.5 6.5"
      />
      <Path d={PATHS.buttons} fill={ACCENT_COLORS.gold} />
      <Path d={PATHS.dupatta} fill={ACCENT_COLORS.teal} />
      <Stroke d={PATHS.dupattaBorder} color={ACCENT_COLORS.gold} width={2.5} />
    </>
  );
}
