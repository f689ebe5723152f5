import { useState } from 'react';

import { CoverPanel } from '@/components/learn/CoverPanel';
import { HeaderButton } from '@/components/navigation/HeaderButton';
import { RadioSheet } from '@/components/ui/overlays/RadioSheet';
import { RowLabel } from '@/components/ui/rows/RowLabel';
import { GUIDES } from '@/content/guides';
import MYTHS from '@/content/myths.json';
import { formatCount } from '@/lib/format';

function countMyths(guide) {
  return MYTHS.filter((myth) => myth.guideId === guide.id).length;
}

function TopicLabel({ guide }) {
  return (
    <>
      <CoverPanel guideId={guide.id} coverHeight={44} className="h-12 w-14 rounded-lg" />
      <RowLabel title={guide.title} subtitle={formatCount(countMyths(guide), 'myth')} />
    </>
  );
}

const TOPIC_OPTIONS = GUIDES.filter((guide) => countMyths(guide) > 0).map((guide) => ({
  value: guide.id,
  content: <TopicLabel guide={guide} />,
}));

/** A header button that opens a sheet of guides, and calls `onSelect` with the chosen guide's id. */
export function MythTopicPicker({ selectedGuideId, onSelect }) {
  const [isSheetOpen, setIsSheetOpen] = useState(false);

  return (
    <>
      <HeaderButton label="Topics" onPress={() => setIsSheetOpen(true)} />
      {isSheetOpen && (
        <RadioSheet
          title="Jump to a topic"
          label="Topics"
          options={TOPIC_OPTIONS}
          selectedValue={selectedGuideId}
          rowClassName="py-2 pl-2"
          onSelect={onSelect}
          onClose={() => setIsSheetOpen(false)}
        />
      )}
    </>
  );
}
