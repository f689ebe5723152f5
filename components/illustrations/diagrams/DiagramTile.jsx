import Svg, { Rect } from 'react-native-svg';

import { HUE_SHADES } from '@/components/illustrations/palette';

/** Square SVG root tinted with `hue`. Coordinates of `children` run from -42 to 42. */
export function DiagramTile({ hue, size, children }) {
  return (
    <Svg aria-hidden width={size} height={size} viewBox="-42 -42 84 84">
      <Rect
        x={-42}
        y={-42}
        width={84}
        height={84}
        rx={14}
        fill={HUE_SHADES[hue].base}
        opacity={0.3}
      />
      {children}
    </Svg>
  );
}
