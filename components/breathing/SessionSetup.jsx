import Play from 'lucide-react-native/icons/play';

import { SessionMessage } from '@/components/breathing/SessionMessage';
import { Field } from '@/components/form/Field';
import { Button } from '@/components/ui/buttons/Button';
import { Card } from '@/components/ui/cards/Card';
import { SegmentedControl } from '@/components/ui/inputs/SegmentedControl';
import { Footnote } from '@/components/ui/text/Footnote';
import { BREATHING_SAFETY_NOTICE, CYCLE_COUNTS_BY_MINUTES } from '@/constants/breathing';

const DURATION_LABEL = 'How many minutes?';
const DURATION_OPTIONS = Object.entries(CYCLE_COUNTS_BY_MINUTES).map(([minutes, cycleCount]) => ({
  label: minutes,
  value: cycleCount,
}));

export function SessionSetup({ cycleCount, onCycleCountChange, onStart }) {
  return (
    <>
      <SessionMessage title="Take a slow breath" description="In for 4, hold for 4, out for 6" />
      <Card className="bg-background p-3">
        <Field label={DURATION_LABEL}>
          <SegmentedControl
            label={DURATION_LABEL}
            options={DURATION_OPTIONS}
            value={cycleCount}
            onChange={onCycleCountChange}
          />
        </Field>
      </Card>
      {/* Start is not last, because the second press of a double tap would then reach Stop. */}
      <Button label="Start" icon={Play} onPress={onStart} />
      <Footnote>{BREATHING_SAFETY_NOTICE}</Footnote>
    </>
  );
}
