import Svg, { Circle, G } from 'react-native-svg';

import { AMBER, PURPLE, WHITE } from '@/components/illustrations/palette';
import { Drop } from '@/components/illustrations/parts/Drop';
import { Stroke } from '@/components/illustrations/parts/Stroke';
import { Uterus } from '@/components/illustrations/parts/Uterus';

const RING_SIZE = 228;
const ARROW_ANGLES = [0, 90, 180, 270];

function CycleStage({ x, y, liningWidth, children }) {
  return (
    <G transform={`translate(${x} ${y})`}>
      <Circle r={44} fill={PURPLE.pale} />
      <Uterus liningWidth={liningWidth} transform="scale(1.08)" />
      {children}
    </G>
  );
}

/** The four stages of a cycle, clockwise from the period at the top left. */
export function CycleRing() {
  return (
    <Svg aria-hidden width={RING_SIZE} height={RING_SIZE} viewBox="-110 -110 220 220">
      {ARROW_ANGLES.map((angle) => (
        <G key={angle} transform={`rotate(${angle})`}>
          <Stroke d="M-15-87q15-5 30 0M10-95l6 8-9 4" color={PURPLE.base} width={4} />
        </G>
      ))}
      <CycleStage x={-64} y={-64} liningWidth={1.2}>
        <Stroke d="M0 10v16" color={PURPLE.dark} width={2} />
        <Drop x={0} y={35} height={11} color={PURPLE.dark} />
      </CycleStage>
      <CycleStage x={64} y={-64} liningWidth={3.5} />
      <CycleStage x={64} y={64} liningWidth={5.5}>
        <Circle cx={32} cy={-14} r={7} fill={WHITE} />
        <Circle cx={32} cy={-14} r={4.5} fill={AMBER.base} />
      </CycleStage>
      <CycleStage x={-64} y={64} liningWidth={9} />
    </Svg>
  );
}
