import { Screen } from '@/components/navigation/Screen';
import { TipCard } from '@/components/study/TipCard';
import { ListBody } from '@/components/ui/ListBody';
import { Text } from '@/components/ui/Text';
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
          <Text color="muted-foreground" className="pb-1">
            Everyone learns differently. Try one idea, and keep it if it helps.
          </Text>
        }
      />
    </Screen>
  );
}
