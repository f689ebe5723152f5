import { Path } from 'react-native-svg';

import { ACCENT_COLORS } from '@/components/illustrations/character/accentColors';
import { buildEllipsesPath } from '@/components/illustrations/character/pathData';
import { ShadowedPath } from '@/components/illustrations/character/ShadowedPath';
import { Stroke } from '@/components/illustrations/parts/Stroke';

const EYE_CENTERS = [
  [82, 118],
  [118, 118],
];

const FACE_PATHS = {
  ears: 'M56 111a9 9 0 0 0 0 18h88a9 9 0 0 0 0-18z',
  head: 'M57 106c0-28 18-44 43-44s43 16 43 44v12c0 28-21 46-43 46s-43-18-43-46z',
  cheeks: buildEllipsesPath(
    [
      [73, 134],
      [127, 134],
    ],
    8,
    5.5,
  ),
  eyeWhites:
    'M74.5 119c0-8.5 13.5-9 13.5 0 0 6-13.5 6-13.5 0zM112 119c0-9 13.5-8.5 13.5 0 0 6-13.5 6-13.5 0z',
  irises: buildEllipsesPath(EYE_CENTERS, 5.2, 6),
  eyeHighlights: buildEllipsesPath(
    [
      [83.6, 116],
      [119.6, 116],
    ],
    1.5,
  ),
  eyebrows: 'M74 105q7-5 15-2M126 105q-7-5-15-2',
  nose: 'M96 131q4 3.5 8 0',
  mouth: 'M88 140q12 4 24 0c-2 15-22 15-24 0z',
  tongue: 'M93.5 149.5q6.5-4.5 13 0-6.5 3.6-13 0z',
  teeth: 'M90.5 141q9.5 2.5 19 0l-1.5 3.6q-8 2-16 0z',
};

/** `palette` is an entry of SKIN_TONES. */
export function Face({ palette }) {
  return (
    <>
      <Path d={FACE_PATHS.ears} fill={palette.shadeColor} />
      <ShadowedPath d={FACE_PATHS.head} color={palette.color} />
      <Path d={FACE_PATHS.cheeks} fill="#F0605A" fillOpacity={0.22} />
      <Path d={FACE_PATHS.eyeWhites} fill={ACCENT_COLORS.cream} />
      <Path d={FACE_PATHS.irises} fill="#21161A" />
      <Path d={FACE_PATHS.eyeHighlights} fill={ACCENT_COLORS.white} />
      <Stroke d={FACE_PATHS.eyebrows} color={palette.eyebrowColor} width={3} />
      <Stroke d={FACE_PATHS.nose} color={palette.noseColor} width={2.6} />
      <Path d={FACE_PATHS.mouth} fill="#822A35" />
      <Path d={FACE_PATHS.tongue} fill="#B8505A" />
      <Path d={FACE_PATHS.teeth} fill={ACCENT_COLORS.white} />
    </>
  );
}
