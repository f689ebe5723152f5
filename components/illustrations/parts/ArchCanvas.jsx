import Svg from 'react-native-svg';

import { Arch } from '@/components/illustrations/parts/Arch';

const VIEW_BOX_WIDTH = 160;
const VIEW_BOX_HEIGHT = 100;

/** Decorative SVG root of a cover or scene. Draws `children` over an arch in `hue`. */
export function ArchCanvas({ hue, height, children }) {
  const width = (height * VIEW_BOX_WIDTH) / VIEW_BOX_HEIGHT;

  return (
    <Svg
      aria-hidden
      width={width}
      height={height}
      viewBox={`0 0 ${VIEW_BOX_WIDTH} ${VIEW_BOX_HEIGHT}`}
    >
      <Arch hue={hue} />
      {children}
    </Svg>
  );
}
