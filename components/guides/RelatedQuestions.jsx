import { useState } from 'react';

import { CheckerRow } from '@/components/checker/CheckerRow';
import { Button } from '@/components/ui/buttons/Button';
import { Section } from '@/components/ui/layout/Section';
import { CHECKER_ITEMS } from '@/content/checker';
import { formatCount } from '@/lib/format';

const COLLAPSED_ITEM_COUNT = 3;

export function RelatedQuestions({ guideId }) {
  const [isExpanded, setIsExpanded] = useState(false);
  const items = CHECKER_ITEMS.filter((item) => item.guideId === guideId);
  const visibleItems = isExpanded ? items : items.slice(0, COLLAPSED_ITEM_COUNT);
  const hiddenCount = items.length - visibleItems.length;

  return (
    <Section title="Questions people ask">
      {visibleItems.map((item) => (
        <CheckerRow key={item.id} item={item} hasIcon={false} />
      ))}
      {hiddenCount > 0 && (
        <Button
          variant="link"
          label={`Show ${formatCount(hiddenCount, 'more question')}`}
          onPress={() => setIsExpanded(true)}
        />
      )}
    </Section>
  );
}
