import { router } from 'expo-router';
import Timer from 'lucide-react-native/icons/timer';

import { MenuRow } from '@/components/ui/rows/MenuRow';
import { TIMER_KINDS } from '@/constants/study';
import { useRemainingSeconds, useTimerStatus } from '@/hooks/study/useCountdown';
import { useFocusTimer } from '@/hooks/study/useFocusTimer';
import { useOpenTaskCounts } from '@/hooks/study/useTasks';
import { formatCount } from '@/lib/format';
import { roundUpToMinutes } from '@/lib/study/focusTimer';

function useStudySubtitle() {
  const { data: timer } = useFocusTimer();
  const status = useTimerStatus(timer);
  const remainingSeconds = useRemainingSeconds(timer);
  const { data: taskCounts } = useOpenTaskCounts();

  if (status === 'running' || status === 'paused') {
    const statusLabel = status === 'paused' ? 'Paused' : TIMER_KINDS[timer.kind].label;
    return `${statusLabel} · ${roundUpToMinutes(remainingSeconds)} min left`;
  }
  return taskCounts?.dueCount > 0
    ? `${formatCount(taskCounts.dueCount, 'task')} due this week`
    : 'Focus timer, planner, tips';
}

export function StudyMenuRow() {
  const subtitle = useStudySubtitle();
  return (
    <MenuRow
      icon={Timer}
      hue="amber"
      title="Study zone"
      subtitle={subtitle}
      onPress={() => router.navigate('/study')}
    />
  );
}
