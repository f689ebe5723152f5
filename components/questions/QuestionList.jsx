import { openQuestionForm } from '@/components/navigation/routeActions';
import { QuestionCard } from '@/components/questions/QuestionCard';
import { QuestionCountCard } from '@/components/questions/QuestionCountCard';
import { Button } from '@/components/ui/buttons/Button';
import { FloatingAddButton } from '@/components/ui/buttons/FloatingAddButton';
import { EmptyState } from '@/components/ui/feedback/EmptyState';
import { ListBody } from '@/components/ui/layout/ListBody';
import { ScrollBody } from '@/components/ui/layout/ScrollBody';
import { Footnote } from '@/components/ui/text/Footnote';
import { VISIBILITY_NOTICE } from '@/constants/notices';

export function QuestionList({ questions, unaskedCount, onEndReached }) {
  const visibilityNotice = <Footnote>{VISIBILITY_NOTICE}</Footnote>;

  if (questions.length === 0) {
    return (
      <ScrollBody>
        <EmptyState
          scene="questions"
          title="Wondering about something?"
          message="Keep it here until you’re ready to ask a parent, carer, nurse or doctor."
        >
          <Button label="Add a question" onPress={() => openQuestionForm()} />
        </EmptyState>
        {visibilityNotice}
      </ScrollBody>
    );
  }
  return (
    <>
      <ListBody
        hasFloatingButton
        data={questions}
        renderItem={({ item }) => <QuestionCard question={item} />}
        onEndReached={onEndReached}
        ListHeaderComponent={<QuestionCountCard unaskedCount={unaskedCount} />}
        ListFooterComponent={visibilityNotice}
      />
      <FloatingAddButton label="Add a question" onPress={() => openQuestionForm()} />
    </>
  );
}
