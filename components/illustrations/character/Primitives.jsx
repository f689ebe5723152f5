import { G, Path } from 'react-native-svg';

/** Draws `children` twice: unchanged, then reflected about the portrait's centre line (x = 100). */
export function MirroredPair({ children }) {
  return (
    <>
      {children}
      <G transform="translate(200 0) scale(-1 1)">{children}</G>
    </>
  );
}

/** An unfilled path with round caps and joins. `pathProps` are forwarded to Path. */
export function Stroke({ colour, width, ...pathProps }) {
  return (
    <Path
      fill="none"
      stroke={colour}
      strokeWidth={width}
      strokeLinecap="round"
      strokeLinejoin="round"
      {...pathProps}
    />
  );
}
