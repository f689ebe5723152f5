import { G } from 'react-native-svg';

import { Stroke } from '@/components/illustrations/parts/Stroke';

/** One curled hair, 10 × 26 units, centred on the origin. */
export function HairCurl({ color, transform }) {
  return (
    <G transform={transform}>
      <Stroke d="M-3 13C6 8 7-3 1-3c-5 0-5 6-1 5C6 0 5-9-1-13" color={color} width={2} />
    </G>
  );
}
