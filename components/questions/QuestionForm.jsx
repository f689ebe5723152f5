import { ChoiceField } from '@/components/form/ChoiceField';
import { FormScreen } from '@/components/form/FormScreen';
import { TextField } from '@/components/form/TextField';
import { Footnote } from '@/components/ui/text/Footnote';
import { VISIBILITY_NOTICE } from '@/constants/notices';
import { DEFAULT_RECIPIENT, MAX_QUESTION_LENGTH, RECIPIENT_LABELS } from '@/constants/questions';
import { useAddQuestion, useUpdateQuestion } from '@/hooks/questions/useQuestions';
import { useSchemaForm } from '@/hooks/useSchemaForm';
import { questionSchema } from '@/schemas/question';

/** Edits `question`, or adds one if it is `null`. */
export function QuestionForm({ question }) {
  const addQuestion = useAddQuestion();
  const updateQuestion = useUpdateQuestion();
  const form = useSchemaForm(questionSchema, {
    text: question?.text ?? '',
    forWhom: question?.forWhom ?? DEFAULT_RECIPIENT,
  });

  function saveQuestion(values) {
    return question ? updateQuestion({ id: question.id, ...values }) : addQuestion(values);
  }

  return (
    <FormScreen
      title={question ? 'Edit question' : 'New question'}
      form={form}
      onSubmit={saveQuestion}
      successMessage="Question saved"
    >
      <TextField
        name="text"
        label="Your question"
        placeholder="No question is too small or too odd"
        maxLength={MAX_QUESTION_LENGTH}
        multiline
      />
      <ChoiceField name="forWhom" label="For" labels={RECIPIENT_LABELS} />
      <Footnote>{VISIBILITY_NOTICE}</Footnote>
    </FormScreen>
  );
}
