import { G } from 'react-native-svg';

import { Stroke } from '@/components/illustrations/parts/Stroke';

/** Check mark, 12 × 9 units, centred on the origin. */
export function CheckMark({ color, transform }) {
  return (
    <G transform={transform}>
      <Stroke d="M-6 0l4 4.5 8-9" color={color} width={3} />
    </G>
  );
}
