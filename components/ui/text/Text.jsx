import { Text as NativeText } from 'react-native';

import { useTextStyle } from '@/hooks/useTextStyle';

/** `variant` is a key of TEXT_VARIANTS, `weight` a key of FONT_FAMILIES, and `color` a token name. */
export function Text({ variant, weight, color, style, ...props }) {
  const textStyle = useTextStyle({ variant, weight, color });
  return <NativeText style={[textStyle, style]} {...props} />;
}
