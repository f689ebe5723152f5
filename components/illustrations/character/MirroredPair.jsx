import { G } from 'react-native-svg';

/** Draws `children` twice: unchanged, then reflected about the portrait's centre line (x = 100). */
export function MirroredPair({ children }) {
  return (
    <>
      {children}
      <G transform="translate(200 0) scale(-1 1)">{children}</G>
    </>
  );
}
