import Lightbulb from 'lucide-react-native/icons/lightbulb';
import { View } from 'react-native';

import { RelatedQuestions } from '@/components/guides/RelatedQuestions';
import { SourceList } from '@/components/learn/SourceList';
import { openGuideQuiz } from '@/components/navigation/routeActions';
import { Touchable } from '@/components/ui/buttons/Touchable';
import { CheckIndicator } from '@/components/ui/indicators/CheckIndicator';
import { Section } from '@/components/ui/layout/Section';
import { MenuRow } from '@/components/ui/rows/MenuRow';
import { RowLabel } from '@/components/ui/rows/RowLabel';
import { Footnote } from '@/components/ui/text/Footnote';
import { EDUCATION_NOTICE } from '@/constants/notices';
import { QUIZ_QUESTION_COUNT } from '@/constants/quiz';
import { useIsGuideRead } from '@/hooks/learn/useGuideProgress';

function ReadCheckbox({ guideId, onChange }) {
  const isRead = useIsGuideRead(guideId) ?? false;
  return (
    <Touchable
      role="checkbox"
      aria-checked={isRead}
      onPress={() => onChange(!isRead)}
      className="min-h-[60px] flex-row items-center gap-4 rounded-card bg-card px-5 py-2.5"
    >
      <CheckIndicator isChecked={isRead} />
      <RowLabel title="I’ve read this guide" />
    </Touchable>
  );
}

export function GuideFooter({ guide, onReadChange, onLayout }) {
  return (
    <View onLayout={onLayout} className="gap-2.5 pt-2">
      <Section title="You’ve reached the end">
        <ReadCheckbox guideId={guide.id} onChange={onReadChange} />
        <MenuRow
          icon={Lightbulb}
          hue="amber"
          title="Try the quiz"
          subtitle={`${QUIZ_QUESTION_COUNT} questions on this guide`}
          onPress={() => openGuideQuiz(guide.id)}
        />
      </Section>
      <RelatedQuestions guideId={guide.id} />
      <SourceList sourceIds={guide.sourceIds} />
      <Footnote>{EDUCATION_NOTICE}</Footnote>
    </View>
  );
}
