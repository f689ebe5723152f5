import CircleCheck from 'lucide-react-native/icons/circle-check';
import { View } from 'react-native';

import { GuideRow } from '@/components/learn/GuideRow';
import { TitledCard } from '@/components/ui/cards/TitledCard';
import { Icon } from '@/components/ui/icons/Icon';
import { DividedList } from '@/components/ui/layout/DividedList';
import { Text } from '@/components/ui/text/Text';
import { getCorrectOption } from '@/lib/quiz';

function ReviewRow({ question }) {
  return (
    <View className="gap-1.5 px-4 py-3">
      <Text>{question.prompt}</Text>
      <View className="flex-row items-center gap-2">
        <Icon icon={CircleCheck} color="green" size={18} />
        <Text weight="semibold" color="green" className="flex-1">
          {getCorrectOption(question)}
        </Text>
      </View>
    </View>
  );
}

/** Lists `questions` with their correct answers, and links to the guides that cover them. */
export function QuizReview({ questions }) {
  const guideIds = [...new Set(questions.map((question) => question.guideId))];
  return (
    <>
      <TitledCard title="Answers to remember">
        <DividedList>
          {questions.map((question) => (
            <ReviewRow key={question.id} question={question} />
          ))}
        </DividedList>
      </TitledCard>
      {guideIds.map((guideId) => (
        <GuideRow key={guideId} guideId={guideId} caption="Read more in" />
      ))}
    </>
  );
}
