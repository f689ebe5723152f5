import { router } from 'expo-router';
import LifeBuoy from 'lucide-react-native/icons/life-buoy';
import { useState } from 'react';

import { SaveQuestionButton } from '@/components/checker/SaveQuestionButton';
import { Button } from '@/components/ui/Button';
import { EmptyState } from '@/components/ui/EmptyState';

/** Saves `query` without the question form, because a route parameter would put it in a URL. */
export function EmptySearchResults({ query }) {
  const [savedText, setSavedText] = useState(null);
  const text = query.trim();

  return (
    <EmptyState
      scene="search"
      title="Nothing found"
      message="Try other words. If you feel ill or unsafe, get help now."
    >
      <Button label="Get help" icon={LifeBuoy} onPress={() => router.navigate('/help')} />
      <SaveQuestionButton
        label="Save as a question"
        variant="secondary"
        text={text}
        isSaved={text === savedText}
        onSaved={() => setSavedText(text)}
      />
    </EmptyState>
  );
}
