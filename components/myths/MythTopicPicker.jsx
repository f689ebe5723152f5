import { useState } from 'react';
import { View } from 'react-native';

import { HeaderButton } from '@/components/navigation/HeaderButton';
import { BottomSheet } from '@/components/ui/BottomSheet';
import { Chip } from '@/components/ui/Chip';
import { GUIDES } from '@/content/guides';
import MYTHS from '@/content/myths.json';

const GUIDES_WITH_MYTHS = GUIDES.filter(({ id }) => MYTHS.some((myth) => myth.guideId === id));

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
          <View role="radiogroup" aria-label="Topics" className="flex-row flex-wrap gap-2">
            {GUIDES_WITH_MYTHS.map(({ id, title }) => (
              <Chip
                key={id}
                role="radio"
                label={title}
                isSelected={id === selectedGuideId}
                onPress={() => selectGuide(id)}
              />
            ))}
          </View>
        </BottomSheet>
      )}
    </>
  );
}
