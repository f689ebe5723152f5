import { Circle, G, Path } from 'react-native-svg';

import { MOOD_COLORS, NEAR_BLACK } from '@/components/illustrations/palette';
import { Stroke } from '@/components/illustrations/parts/Stroke';

const EXPRESSIONS = {
  1: { eyes: 'M13 21q3.5 2 7-1M35 21q-3.5 2-7-1', mouth: 'M17 35q7-8 14 0' },
  2: { eyes: 'M17 20v2.5M31 20v2.5', mouth: 'M18 33q6-4 12 0' },
  3: { eyes: 'M17 20v2.5M31 20v2.5', mouth: 'M18 31.5h12' },
  4: { eyes: 'M17 19v2.5M31 19v2.5', mouth: 'M16.5 29q7.5 7 15 0' },
  5: {
    eyes: 'M13 21q3.5-5 7 0M28 21q3.5-5 7 0',
    mouth: 'M16 28h16c-1 11-15 11-16 0z',
    isMouthOpen: true,
  },
};

/** Face for `mood` (1 to 5), 48 × 48 units with its top left corner on the origin. */
export function MoodGlyph({ mood, transform }) {
  const { eyes, mouth, isMouthOpen } = EXPRESSIONS[mood];

  return (
    <G transform={transform}>
      <Circle cx={24} cy={24} r={24} fill={MOOD_COLORS[mood]} />
      <Stroke d={eyes} color={NEAR_BLACK} width={2.4} />
      <Stroke d={mouth} color={NEAR_BLACK} width={2.4} />
      {isMouthOpen && <Path d={mouth} fill={NEAR_BLACK} />}
    </G>
  );
}
