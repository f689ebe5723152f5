import Pause from 'lucide-react-native/icons/pause';
import Play from 'lucide-react-native/icons/play';
import RotateCcw from 'lucide-react-native/icons/rotate-ccw';
import { View } from 'react-native';

import { Button } from '@/components/ui/buttons/Button';
import { TIMER_KINDS } from '@/constants/study';
import {
  usePauseTimer,
  useResetTimer,
  useResumeTimer,
  useStartTimer,
} from '@/hooks/study/useFocusTimer';
import { useAsyncAction } from '@/hooks/useAsyncAction';

/** `nextPreset` is what the primary button starts while `status` is 'idle' or 'finished'. */
export function TimerControls({ status, nextPreset }) {
  const [startTimer] = useAsyncAction(useStartTimer());
  const [pauseTimer] = useAsyncAction(usePauseTimer());
  const [resumeTimer] = useAsyncAction(useResumeTimer());
  const [resetTimer] = useAsyncAction(useResetTimer());

  const startButton = {
    label: `Start ${TIMER_KINDS[nextPreset.kind].label.toLowerCase()}`,
    icon: Play,
    onPress: () => startTimer(nextPreset),
  };
  const resetButton = { label: 'Reset', icon: RotateCcw, onPress: () => resetTimer() };
  const buttonsByStatus = {
    idle: [startButton],
    running: [{ label: 'Pause', icon: Pause, onPress: () => pauseTimer() }, resetButton],
    paused: [{ label: 'Resume', icon: Play, onPress: () => resumeTimer() }, resetButton],
    finished: [startButton, { label: 'Done', onPress: () => resetTimer() }],
  };
  const [primaryButton, secondaryButton] = buttonsByStatus[status];

  return (
    <View className="flex-row flex-wrap gap-2.5">
      <Button className="grow-[8]" {...primaryButton} />
      {secondaryButton && <Button variant="inset" className="grow" {...secondaryButton} />}
    </View>
  );
}
