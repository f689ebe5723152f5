import Svg, { Circle } from 'react-native-svg';

import { NEAR_BLACK, TEAL } from '@/components/illustrations/palette';
import { Stroke } from '@/components/illustrations/parts/Stroke';

/** Decorative face with closed eyes, for the centre of the breathing circle. */
export function CalmFaceIcon({ size }) {
  return (
    <Svg aria-hidden width={size} height={size} viewBox="0 0 48 48">
      <Circle cx={24} cy={24} r={24} fill={TEAL.light} />
      <Circle cx={11} cy={28} r={3} fill={TEAL.pale} opacity={0.7} />
      <Circle cx={37} cy={28} r={3} fill={TEAL.pale} opacity={0.7} />
      <Stroke
        d="M12.5 21.5q3.5 3.5 7 0M28.5 21.5q3.5 3.5 7 0M20 30q4 3.5 8 0"
        color={NEAR_BLACK}
        width={1.7}
      />
    </Svg>
  );
}
