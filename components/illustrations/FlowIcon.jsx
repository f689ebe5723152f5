import Svg, { Path } from 'react-native-svg';

import { DROP_PATH } from '@/components/illustrations/parts/Drop';
import { Stroke } from '@/components/illustrations/parts/Stroke';

const FILL_PATHS = {
  spotting:
    'M-3.6 4.4a1.7 1.7 0 0 0 3.4 0 1.7 1.7 0 0 0-3.4 0zM1 1.4a1.3 1.3 0 0 0 2.6 0 1.3 1.3 0 0 0-2.6 0z',
  light: 'M-7.07 5a7.5 7.5 0 0 0 14.14 0z',
  medium: 'M-7.2 0.4h14.4a7.5 7.5 0 1 1-14.4 0z',
  heavy: DROP_PATH,
};

/** Decorative drop for `flow`: none, spotting, light, medium or heavy. */
export function FlowIcon({ flow, color, size }) {
  const hasFlow = flow !== 'none';

  return (
    <Svg aria-hidden width={size} height={size} viewBox="-12 -12 24 24">
      <Stroke
        d={DROP_PATH}
        color={color}
        width={1.5}
        strokeDasharray={hasFlow ? undefined : '1.5 3'}
      />
      {hasFlow && <Path d={FILL_PATHS[flow]} fill={color} />}
    </Svg>
  );
}
