import BookOpen from 'lucide-react-native/icons/book-open';

import { openCheckerAnswer, openQuestionForm } from '@/components/navigation/routeActions';
import { CheckableCard } from '@/components/ui/cards/CheckableCard';
import { createDeleteItem, createEditItem } from '@/components/ui/overlays/OverflowMenu';
import { RECIPIENT_LABELS } from '@/constants/questions';
import { useDeleteQuestion, useSetQuestionAsked } from '@/hooks/questions/useQuestions';
import { useAsyncAction } from '@/hooks/useAsyncAction';
import { useDeleteAction } from '@/hooks/useDeleteAction';

function createAnswerItem(checkerId) {
  return {
    label: 'Read the answer',
    icon: BookOpen,
    onPress: () => openCheckerAnswer(checkerId),
  };
}

export function QuestionCard({ question }) {
  const { id, text, forWhom, asked, sourceCheckerId } = question;
  const setQuestionAsked = useSetQuestionAsked();
  const deleteQuestion = useDeleteQuestion();

  const [toggleAsked] = useAsyncAction(() => setQuestionAsked({ id, asked: !asked }));
  const confirmAndDelete = useDeleteAction({
    title: 'Delete this question?',
    successMessage: 'Question deleted',
    onDelete: () => deleteQuestion(id),
  });

  return (
    <CheckableCard
      title={text}
      subtitle={`For: ${RECIPIENT_LABELS[forWhom]} · ${asked ? 'Asked' : 'Not asked yet'}`}
      isChecked={asked}
      onToggle={toggleAsked}
      menuItems={[
        ...(sourceCheckerId ? [createAnswerItem(sourceCheckerId)] : []),
        createEditItem(() => openQuestionForm({ id })),
        createDeleteItem(confirmAndDelete),
      ]}
    />
  );
}
