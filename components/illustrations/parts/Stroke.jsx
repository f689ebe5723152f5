import { Path } from 'react-native-svg';

/** Unfilled path with round caps and joins. */
export function Stroke({ d, color, width, dashArray }) {
  return (
    <Path
      d={d}
      fill="none"
      stroke={color}
      strokeWidth={width}
      strokeDasharray={dashArray}
      strokeLinecap="round"
      strokeLinejoin="round"
    />
  );
}
