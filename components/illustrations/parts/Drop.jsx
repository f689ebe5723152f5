import { Path } from 'react-native-svg';

/** 15 × 20 units, centred on the origin. */
export const DROP_PATH = 'M0-10C3-6 7.5-2 7.5 2.5a7.5 7.5 0 0 1-15 0C-7.5-2-3-6 0-10z';

/** Drop centred on (`x`, `y`). */
export function Drop({ x, y, height, color }) {
  return (
    <Path d={DROP_PATH} fill={color} transform={`translate(${x} ${y}) scale(${height / 20})`} />
  );
}
