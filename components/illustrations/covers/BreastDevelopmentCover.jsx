import { G } from 'react-native-svg';

import { AMBER, PURPLE } from '@/components/illustrations/palette';
import { CropTop } from '@/components/illustrations/parts/CropTop';
import { Sparkle } from '@/components/illustrations/parts/Sparkle';
import { Stroke } from '@/components/illustrations/parts/Stroke';

/** A crop top on a hanger. */
export function BreastDevelopmentCover() {
  return (
    <G>
      <Stroke d="M80 37v-3c7-2 6-10 0-10q-4 0-5 4" color={AMBER.dark} width={2.5} />
      <Stroke d="M80 37L51 49h58z" color={AMBER.base} width={3.5} />
      <CropTop transform="translate(80 67) scale(1.1)" />
      <Sparkle x={130} y={34} radius={7} color={AMBER.base} />
      <Sparkle x={28} y={62} radius={5} color={PURPLE.base} />
    </G>
  );
}
