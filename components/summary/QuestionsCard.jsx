import { TitledCard } from '@/components/ui/cards/TitledCard';
import { DividedList } from '@/components/ui/layout/DividedList';
import { Text } from '@/components/ui/text/Text';
import { SUMMARY_LABELS } from '@/constants/summary';

export function QuestionsCard({ questions }) {
  return (
    <TitledCard title={SUMMARY_LABELS.questions}>
      <DividedList>
        {questions.map(({ id, text }) => (
          <Text key={id} className="px-4 py-2.5">
            {text}
          </Text>
        ))}
      </DividedList>
    </TitledCard>
  );
}
