import { Path } from 'react-native-svg';

import { ACCENT_COLOURS } from '@/components/illustrations/character/accentColours';
import { buildEllipsesPath } from '@/components/illustrations/character/pathData';
import { MirroredPair, Stroke } from '@/components/illustrations/character/Primitives';

const PATHS = {
  casing: 'M51 109q-8 5-4 17',
  tube: 'M51 108q6 1 3 12',
  earmould: buildEllipsesPath([[53, 121]], 3.4, 4.2),
  scarfClip: 'M51 109h5',
  button: 'M45.8 117v3',
};

/** When `areEarsCovered` is true, the casing is clipped to the outside of the scarf. */
export function HearingAid({ areEarsCovered }) {
  const casingColour = areEarsCovered ? ACCENT_COLOURS.mint : ACCENT_COLOURS.teal;

  return (
    <MirroredPair>
      <Stroke d={PATHS.casing} colour={casingColour} width={6.5} />
      <Stroke d={PATHS.button} colour={ACCENT_COLOURS.white} width={2.6} />
      {areEarsCovered ? (
        <Stroke d={PATHS.scarfClip} colour={ACCENT_COLOURS.white} width={4} />
      ) : (
        <>
          <Stroke d={PATHS.tube} colour={ACCENT_COLOURS.white} width={1.8} />
          <Path d={PATHS.earmould} fill={ACCENT_COLOURS.mint} />
        </>
      )}
    </MirroredPair>
  );
}
