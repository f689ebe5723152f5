import { Path } from 'react-native-svg';

/** Unfilled path with round caps and joins. Other props go to Path. */
export function Stroke({ color, width, ...pathProps }) {
  return (
    <Path
      fill="none"
      stroke={color}
      strokeWidth={width}
      strokeLinecap="round"
      strokeLinejoin="round"
      {...pathProps}
    />
  );
}
