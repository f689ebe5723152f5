import { Path } from 'react-native-svg';

import { ACCENT_COLORS } from '@/components/illustrations/character/accentColors';
import { MirroredPair } from '@/components/illustrations/character/MirroredPair';
import { buildEllipsesPath } from '@/components/illustrations/character/pathData';
import { Stroke } from '@/components/illustrations/parts/Stroke';

const PATHS = {
  casing: 'M51 109q-8 5-4 17',
  tube: 'M51 108q6 1 3 12',
  earmould: buildEllipsesPath([[53, 121]], 3.4, 4.2),
  scarfClip: 'M51 109h5',
  button: 'M45.8 117v3',
};

/** When `areEarsCovered` is true, the casing is clipped to the outside of the scarf. */
export function HearingAid({ areEarsCovered }) {
  const casingColor = areEarsCovered ? ACCENT_COLORS.mint : ACCENT_COLORS.teal;

  return (
    <MirroredPair>
      <Stroke d={PATHS.casing} color={casingColor} width={6.5} />
      <Stroke d={PATHS.button} color={ACCENT_COLORS.white} width={2.6} />
      {areEarsCovered ? (
        <Stroke d={PATHS.scarfClip} color={ACCENT_COLORS.white} width={4} />
      ) : (
        <>
          <Stroke d={PATHS.tube} color={ACCENT_COLORS.white} width={1.8} />
          <Path d={PATHS.earmould} fill={ACCENT_COLORS.mint} />
        </>
      )}
    </MirroredPair>
  );
}
