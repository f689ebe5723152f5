import Svg from 'react-native-svg';

import { MoodGlyph } from '@/components/illustrations/parts/MoodGlyph';

/** Decorative icon for `mood`, from 1 (lowest) to 5 (highest). */
export function MoodIcon({ mood, size }) {
  return (
    <Svg aria-hidden width={size} height={size} viewBox="0 0 48 48">
      <MoodGlyph mood={mood} />
    </Svg>
  );
}
