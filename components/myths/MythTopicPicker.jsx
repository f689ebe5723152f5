import { useState } from 'react';

import { CoverPanel } from '@/components/learn/CoverPanel';
import { HeaderButton } from '@/components/navigation/HeaderButton';
import { BottomSheet } from '@/components/ui/overlays/BottomSheet';
import { RadioRow } from '@/components/ui/rows/RadioRow';
import { RowGroup } from '@/components/ui/rows/RowGroup';
import { RowLabel } from '@/components/ui/rows/RowLabel';
import { GUIDES } from '@/content/guides';
import MYTHS from '@/content/myths.json';
import { formatCount } from '@/lib/format';

function countMyths(guide) {
  return MYTHS.filter((myth) => myth.guideId === guide.id).length;
}

const GUIDES_WITH_MYTHS = GUIDES.filter((guide) => countMyths(guide) > 0);

function TopicRow({ guide, isSelected, onPress }) {
  return (
    <RadioRow isSelected={isSelected} onPress={onPress} className="py-2 pl-2">
      <CoverPanel guideId={guide.id} coverHeight={44} className="h-12 w-14 rounded-lg" />
      <RowLabel title={guide.title} subtitle={formatCount(countMyths(guide), 'myth')} />
    </RadioRow>
  );
}

/** A header button that opens a sheet of guides, and calls `onSelect` with the chosen guide's id. */
export function MythTopicPicker({ selectedGuideId, onSelect }) {
  const [isOpen, setIsOpen] = useState(false);

  function selectGuide(guideId) {
    setIsOpen(false);
    onSelect(guideId);
  }

  return (
    <>
      <HeaderButton label="Topics" onPress={() => setIsOpen(true)} />
      {isOpen && (
        <BottomSheet title="Jump to a topic" onClose={() => setIsOpen(false)}>
          <RowGroup role="radiogroup" aria-label="Topics">
            {GUIDES_WITH_MYTHS.map((guide) => (
              <TopicRow
                key={guide.id}
                guide={guide}
                isSelected={guide.id === selectedGuideId}
                onPress={() => selectGuide(guide.id)}
              />
            ))}
          </RowGroup>
        </BottomSheet>
      )}
    </>
  );
}
