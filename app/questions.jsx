import { Screen } from '@/components/navigation/Screen';
import { QuestionList } from '@/components/questions/QuestionList';
import { QueryBoundary } from '@/components/ui/feedback/QueryBoundary';
import { useQuestions, useUnaskedQuestionCount } from '@/hooks/questions/useQuestions';

export default function QuestionsRoute() {
  const { query: questionsQuery, loadNextPage } = useQuestions();
  const unaskedCountQuery = useUnaskedQuestionCount();

  return (
    <Screen title="Question box">
      <QueryBoundary queries={[questionsQuery, unaskedCountQuery]}>
        {(questions, unaskedCount) => (
          <QuestionList
            questions={questions}
            unaskedCount={unaskedCount}
            onEndReached={loadNextPage}
          />
        )}
      </QueryBoundary>
    </Screen>
  );
}
