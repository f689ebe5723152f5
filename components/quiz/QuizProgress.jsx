import { View } from 'react-native';

import { Text } from '@/components/ui/text/Text';
import { QUIZ_QUESTION_COUNT } from '@/constants/quiz';
import { mergeClassNames } from '@/lib/classNames';

export function QuizProgress({ questionIndex, score }) {
  return (
    <View className="gap-1.5 px-4 pb-3">
      <View className="flex-row flex-wrap justify-between gap-x-3">
        <Text variant="caption" weight="semibold" color="muted-foreground">
          Question {questionIndex + 1} of {QUIZ_QUESTION_COUNT}
        </Text>
        {score > 0 && (
          <Text variant="caption" weight="semibold" color="green">
            {score} right
          </Text>
        )}
      </View>
      <View className="flex-row gap-1">
        {Array.from({ length: QUIZ_QUESTION_COUNT }, (_, index) => (
          <View
            key={index}
            className={mergeClassNames(
              'h-1.5 flex-1 rounded-full',
              index <= questionIndex ? 'bg-primary' : 'bg-border',
            )}
          />
        ))}
      </View>
    </View>
  );
}
