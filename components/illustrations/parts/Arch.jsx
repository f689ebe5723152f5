import { Path } from 'react-native-svg';

import { HUE_SHADES } from '@/components/illustrations/palette';

/** Translucent backdrop that spans x 38 to 122 and y 16 to 100. */
export function Arch({ hue }) {
  return <Path d="M38 100V58a42 42 0 0 1 84 0v42z" fill={HUE_SHADES[hue].base} opacity={0.26} />;
}
