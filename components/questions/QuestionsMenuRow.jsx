import { router } from 'expo-router';
import Inbox from 'lucide-react-native/icons/inbox';

import { MenuRow } from '@/components/ui/rows/MenuRow';
import { useUnaskedQuestionCount } from '@/hooks/questions/useQuestions';
import { formatCount } from '@/lib/format';

export function QuestionsMenuRow() {
  const { data: unaskedCount } = useUnaskedQuestionCount();
  return (
    <MenuRow
      icon={Inbox}
      hue="orange"
      title="Question box"
      subtitle={
        unaskedCount > 0
          ? `${formatCount(unaskedCount, 'question')} to ask`
          : 'Things to ask when you’re ready'
      }
      onPress={() => router.navigate('/questions')}
    />
  );
}
