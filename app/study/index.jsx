import { router } from 'expo-router';
import BellOff from 'lucide-react-native/icons/bell-off';
import Lightbulb from 'lucide-react-native/icons/lightbulb';

import { Screen } from '@/components/navigation/Screen';
import { FocusTimerCard } from '@/components/study/FocusTimerCard';
import { PlannerMenuRow } from '@/components/study/PlannerMenuRow';
import { QueryBoundary } from '@/components/ui/feedback/QueryBoundary';
import { ScrollBody } from '@/components/ui/layout/ScrollBody';
import { MenuRow } from '@/components/ui/rows/MenuRow';
import { Footnote } from '@/components/ui/text/Footnote';
import { useFocusTimer } from '@/hooks/study/useFocusTimer';

export default function StudyRoute() {
  const timerQuery = useFocusTimer();
  return (
    <Screen title="Study zone">
      <ScrollBody>
        <QueryBoundary queries={[timerQuery]}>
          {(timer) => <FocusTimerCard timer={timer} />}
        </QueryBoundary>
        <Footnote icon={BellOff}>
          The timer keeps going if you leave or close Alcove, but no alarm will sound.
        </Footnote>
        <PlannerMenuRow />
        <MenuRow
          icon={Lightbulb}
          hue="green"
          title="Study tips"
          subtitle="Small ideas that make it easier"
          onPress={() => router.navigate('/study/tips')}
        />
      </ScrollBody>
    </Screen>
  );
}
