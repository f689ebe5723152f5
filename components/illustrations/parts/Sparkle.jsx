import { Path } from 'react-native-svg';

/** Four-pointed star centred on (`x`, `y`). */
export function Sparkle({ x, y, radius, color }) {
  return (
    <Path
      d="M0-10Q0 0 10 0Q0 0 0 10Q0 0-10 0Q0 0 0-10z"
      fill={color}
      transform={`translate(${x} ${y}) scale(${radius / 10})`}
    />
  );
}
