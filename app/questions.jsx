import { router } from 'expo-router';

import { Screen } from '@/components/navigation/Screen';
import { QuestionCard } from '@/components/questions/QuestionCard';
import { Button } from '@/components/ui/Button';
import { EmptyState } from '@/components/ui/EmptyState';
import { FloatingAddButton } from '@/components/ui/FloatingAddButton';
import { Footnote } from '@/components/ui/Footnote';
import { ListBody } from '@/components/ui/ListBody';
import { QueryBoundary } from '@/components/ui/QueryBoundary';
import { ScrollBody } from '@/components/ui/ScrollBody';
import { VISIBILITY_NOTICE } from '@/constants/notices';
import { useQuestions } from '@/hooks/questions/useQuestions';

function openQuestionForm() {
  router.navigate('/forms/question');
}

function EmptyQuestionBox() {
  return (
    <ScrollBody>
      <EmptyState
        scene="questions"
        title="Wondering about something?"
        message="Keep it here until you’re ready to ask a parent, carer, nurse or doctor."
      >
        <Button label="Add a question" onPress={openQuestionForm} />
      </EmptyState>
      <Footnote>{VISIBILITY_NOTICE}</Footnote>
    </ScrollBody>
  );
}

function QuestionList({ questions, onEndReached }) {
  return (
    <>
      <ListBody
        hasFloatingButton
        data={questions}
        renderItem={({ item }) => <QuestionCard question={item} />}
        onEndReached={onEndReached}
        ListHeaderComponent={
          <Footnote>Tick a question once you’ve asked it. {VISIBILITY_NOTICE}</Footnote>
        }
      />
      <FloatingAddButton label="Add a question" onPress={openQuestionForm} />
    </>
  );
}

export default function QuestionsRoute() {
  const { query, loadNextPage } = useQuestions();
  return (
    <Screen title="Question box">
      <QueryBoundary queries={[query]}>
        {(questions) =>
          questions.length === 0 ? (
            <EmptyQuestionBox />
          ) : (
            <QuestionList questions={questions} onEndReached={loadNextPage} />
          )
        }
      </QueryBoundary>
    </Screen>
  );
}
