import { G } from 'react-native-svg';

import { AMBER, BLUE } from '@/components/illustrations/palette';
import { MoodGlyph } from '@/components/illustrations/parts/MoodGlyph';
import { Sparkle } from '@/components/illustrations/parts/Sparkle';

/** A stack of three mood faces. */
export function MoodsScene() {
  return (
    <G>
      <MoodGlyph mood={2} transform="translate(44 65) scale(0.73)" />
      <MoodGlyph mood={4} transform="translate(81 65) scale(0.73)" />
      <MoodGlyph mood={5} transform="translate(60 29.5) scale(0.84)" />
      <Sparkle x={128} y={32} radius={7} color={AMBER.base} />
      <Sparkle x={28} y={56} radius={5} color={BLUE.base} />
    </G>
  );
}
