import CircleCheck from 'lucide-react-native/icons/circle-check';
import Lightbulb from 'lucide-react-native/icons/lightbulb';

import { Callout } from '@/components/ui/cards/Callout';
import { Text } from '@/components/ui/text/Text';
import { useAnnouncement } from '@/hooks/useAnnouncement';
import { getCorrectOption } from '@/lib/quiz';

const CORRECT_CALLOUT = { hue: 'green', icon: CircleCheck, title: 'That’s right' };
const INCORRECT_CALLOUT = { hue: 'blue', icon: Lightbulb, title: 'Not quite' };

export function QuizFeedback({ question, isCorrect }) {
  const callout = isCorrect ? CORRECT_CALLOUT : INCORRECT_CALLOUT;
  const correction = isCorrect ? null : `Right answer: ${getCorrectOption(question)}`;
  useAnnouncement([callout.title, correction, question.explanation].filter(Boolean).join('. '));

  return (
    <Callout {...callout}>
      {correction !== null && (
        <Text variant="reading" weight="semibold">
          {correction}
        </Text>
      )}
      <Text variant="reading">{question.explanation}</Text>
    </Callout>
  );
}
