import { useLocalSearchParams } from 'expo-router';

import { FormLoader } from '@/components/form/FormLoader';
import { QuestionForm } from '@/components/questions/QuestionForm';
import { useQuestion } from '@/hooks/questions/useQuestions';

export default function QuestionFormRoute() {
  const { id = null } = useLocalSearchParams();
  const questionQuery = useQuestion(id);
  return (
    <FormLoader queries={[questionQuery]}>
      {(question) => <QuestionForm question={question} />}
    </FormLoader>
  );
}
