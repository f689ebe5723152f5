import { Path } from 'react-native-svg';

/** Fills path `d` over a drop shadow, which separates hair from skin of a similar colour. */
export function ShadowedPath({ d, color }) {
  return (
    <>
      <Path d={d} fill="#3A1000" fillOpacity={0.2} transform="translate(0 2.5)" />
      <Path d={d} fill={color} />
    </>
  );
}
