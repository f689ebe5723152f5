import { Path } from 'react-native-svg';

/** Heart centred on (`x`, `y`). */
export function Heart({ x, y, width, color }) {
  return (
    <Path
      d="M0 9C-6 5-10 1-10-3.5a5.5 5.5 0 0 1 10-3.2 5.5 5.5 0 0 1 10 3.2C10 1 6 5 0 9z"
      fill={color}
      transform={`translate(${x} ${y}) scale(${width / 20})`}
    />
  );
}
