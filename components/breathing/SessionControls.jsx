import Pause from 'lucide-react-native/icons/pause';
import Play from 'lucide-react-native/icons/play';
import { View } from 'react-native';

import { SessionMessage } from '@/components/breathing/SessionMessage';
import { SessionProgress } from '@/components/breathing/SessionProgress';
import { Button } from '@/components/ui/buttons/Button';
import { Footnote } from '@/components/ui/text/Footnote';
import { BREATHING_SAFETY_NOTICE } from '@/constants/breathing';
import { usePhaseFeedback } from '@/hooks/breathing/usePhaseFeedback';
import { getCyclePosition } from '@/lib/breathing';

export function SessionControls({ session, onPause, onResume, onStop }) {
  const isPaused = session.status === 'paused';
  const { cycleIndex, phase } = getCyclePosition(session.elapsedSeconds);
  usePhaseFeedback(isPaused ? null : phase);

  return (
    <>
      <SessionMessage
        title={isPaused ? 'Paused' : phase.label}
        description={isPaused ? 'Carry on when you’re ready' : phase.hint}
      />
      <SessionProgress cycleIndex={cycleIndex} cycleCount={session.cycleCount} />
      <Footnote>{BREATHING_SAFETY_NOTICE}</Footnote>
      <View className="flex-row flex-wrap gap-2.5">
        <Button variant="inset" label="Stop" className="min-w-32 grow" onPress={onStop} />
        <Button
          variant={isPaused ? 'primary' : 'inset'}
          label={isPaused ? 'Carry on' : 'Pause'}
          icon={isPaused ? Play : Pause}
          className="min-w-32 grow"
          onPress={isPaused ? onResume : onPause}
        />
      </View>
    </>
  );
}
