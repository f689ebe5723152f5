import { router } from 'expo-router';
import Check from 'lucide-react-native/icons/check';
import Inbox from 'lucide-react-native/icons/inbox';

import { Button } from '@/components/ui/buttons/Button';
import { Callout } from '@/components/ui/cards/Callout';
import { announceMessage } from '@/components/ui/feedback/announcements';
import { Text } from '@/components/ui/text/Text';
import { VISIBILITY_NOTICE } from '@/constants/notices';
import { DEFAULT_RECIPIENT } from '@/constants/questions';
import { useAddQuestion } from '@/hooks/questions/useQuestions';
import { useAsyncAction } from '@/hooks/useAsyncAction';
import { questionSchema } from '@/schemas/question';

function SavedConfirmation() {
  return (
    <Callout
      hue="green"
      icon={Check}
      title="Question saved"
      action={{ label: 'Open question box', onPress: () => router.navigate('/questions') }}
    >
      <Text variant="caption">{VISIBILITY_NOTICE}</Text>
    </Callout>
  );
}

/** Saves `text` to the question box. While `isSaved` is true, a confirmation replaces the button. */
export function SaveQuestionButton({ text, sourceCheckerId, isSaved, onSaved, ...buttonProps }) {
  const addQuestion = useAddQuestion();
  const [saveQuestion, isSaving] = useAsyncAction(async () => {
    const question = questionSchema.parse({ text, forWhom: DEFAULT_RECIPIENT });
    await addQuestion({ ...question, sourceCheckerId });
    announceMessage('Question saved');
    onSaved?.();
  });

  if (isSaved) {
    return <SavedConfirmation />;
  }
  return <Button icon={Inbox} isBusy={isSaving} onPress={saveQuestion} {...buttonProps} />;
}
