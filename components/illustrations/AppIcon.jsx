import Svg, { Circle, Path, Rect } from 'react-native-svg';

/** Decorative copy of the launcher icon, `size` points square. Identical in both colour schemes. */
export function AppIcon({ size }) {
  return (
    <Svg width={size} height={size} viewBox="0 0 64 64" aria-hidden>
      <Rect width={64} height={64} rx={15} fill="#145CD1" />
      <Path d="M16 52V30a16 16 0 0 1 32 0v4L30 52z" fill="#FFFFFF" />
      <Path d="M24 52V34a12 12 0 0 1 24 0v18z" fill="#B9D4FF" />
      <Circle cx={36} cy={37} r={5.5} fill="#F2B035" />
    </Svg>
  );
}
