import { Screen } from '@/components/navigation/Screen';
import { TipCard } from '@/components/study/TipCard';
import { SceneCard } from '@/components/ui/cards/SceneCard';
import { ListBody } from '@/components/ui/layout/ListBody';
import STUDY_TIPS from '@/content/studyTips.json';

export default function StudyTipsRoute() {
  return (
    <Screen title="Study tips">
      <ListBody
        // The list contains no control, so a keyboard can scroll it only if it takes focus itself.
        tabIndex={0}
        data={STUDY_TIPS}
        renderItem={({ item, index }) => <TipCard tip={item} index={index} />}
        ListHeaderComponent={
          <SceneCard
            scene="planner"
            hue="green"
            title="Everyone learns differently"
            message="Try one idea, and keep it if it helps."
          />
        }
      />
    </Screen>
  );
}
