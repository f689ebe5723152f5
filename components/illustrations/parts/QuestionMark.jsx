import { Circle, G } from 'react-native-svg';

import { Stroke } from '@/components/illustrations/parts/Stroke';

/** Question mark, 14 × 24 units, centred on the origin. */
export function QuestionMark({ color, transform }) {
  return (
    <G transform={transform}>
      <Stroke d="M-5.5-5a5.5 5.5 0 1 1 8.5 4.6Q0 1.2 0 4" color={color} width={3.5} />
      <Circle cx={0} cy={10} r={2.2} fill={color} />
    </G>
  );
}
