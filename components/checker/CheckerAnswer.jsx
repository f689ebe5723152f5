import { EscalationCallout } from '@/components/checker/EscalationCallout';
import { NextStepCard } from '@/components/checker/NextStepCard';
import { SaveQuestionButton } from '@/components/checker/SaveQuestionButton';
import { SelfCareCard } from '@/components/checker/SelfCareCard';
import { TOPIC_STYLES } from '@/components/checker/topicStyles';
import { EmergencyBox } from '@/components/help/EmergencyBox';
import { HelplineList } from '@/components/help/HelplineList';
import { SuggestedPhrase } from '@/components/help/SuggestedPhrase';
import { GuideRow } from '@/components/learn/GuideRow';
import { Badge } from '@/components/ui/indicators/Badge';
import { ScrollBody } from '@/components/ui/layout/ScrollBody';
import { Footnote } from '@/components/ui/text/Footnote';
import { Heading } from '@/components/ui/text/Heading';
import { Text } from '@/components/ui/text/Text';
import { TOPIC_LABELS } from '@/constants/checker';
import { EDUCATION_NOTICE } from '@/constants/notices';
import { useQuestionByCheckerId } from '@/hooks/questions/useQuestions';
import { useIsCompactLayout } from '@/hooks/useIsCompactLayout';

export function CheckerAnswer({ item }) {
  const isCompactLayout = useIsCompactLayout();
  // There is no QueryBoundary: a slow or failed database read must not hide a health answer.
  const { data: savedQuestion } = useQuestionByCheckerId(item.id);

  return (
    <ScrollBody>
      {item.nextStep === 'emergency' && <EmergencyBox />}
      <Badge
        label={TOPIC_LABELS[item.topic]}
        hue={TOPIC_STYLES[item.topic].hue}
        className="mt-1 self-start"
      />
      <Heading variant={isCompactLayout ? 'heading' : 'title'}>{item.question}</Heading>
      <NextStepCard nextStep={item.nextStep} timeframe={item.timeframe} />
      <Text variant="reading" className="py-1">
        {item.answer}
      </Text>
      <SelfCareCard nextStep={item.nextStep} tips={item.selfCareTips} />
      {item.escalation && <EscalationCallout escalation={item.escalation} />}
      {item.suggestedPhrase && <SuggestedPhrase phrase={item.suggestedPhrase} />}
      {item.showHelplines && <HelplineList />}
      <SaveQuestionButton
        label="Save question"
        text={item.question}
        sourceCheckerId={item.id}
        isSaved={Boolean(savedQuestion)}
      />
      <GuideRow guideId={item.guideId} caption="Read the guide" />
      <Footnote>{EDUCATION_NOTICE}</Footnote>
    </ScrollBody>
  );
}
