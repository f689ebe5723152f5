import LifeBuoy from 'lucide-react-native/icons/life-buoy';
import { useState } from 'react';

import { SaveQuestionButton } from '@/components/checker/SaveQuestionButton';
import { openHelp } from '@/components/navigation/routeActions';
import { Button } from '@/components/ui/buttons/Button';
import { EmptyState } from '@/components/ui/feedback/EmptyState';

/** The actions for a search that did not answer `query`. */
export function SearchFallback({ title, query }) {
  const [savedText, setSavedText] = useState(null);
  const text = query.trim();

  return (
    <EmptyState
      scene="search"
      title={title}
      message="Try a word like “spots” or “cramps”. If you feel ill or unsafe, don’t wait."
    >
      <Button label="Get help now" icon={LifeBuoy} onPress={openHelp} />
      {/* The question form is bypassed, because a route parameter would put the query in a URL. */}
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
