import { useState } from 'react';
import { Keyboard, useWindowDimensions, View } from 'react-native';

import { CharacterPreview } from '@/components/character/CharacterPreview';
import { NicknameField } from '@/components/character/NicknameField';
import { OptionGrid } from '@/components/character/OptionGrid';
import { ScreenToolbar } from '@/components/navigation/ScreenToolbar';
import { announceMessage } from '@/components/ui/feedback/announcements';
import { ChipBar } from '@/components/ui/inputs/ChipBar';
import { ChipGroup } from '@/components/ui/inputs/ChipGroup';
import { ScrollBody } from '@/components/ui/layout/ScrollBody';
import { useAppearanceDraft } from '@/hooks/character/useAppearanceDraft';
import { useIsCompactLayout } from '@/hooks/useIsCompactLayout';
import { createRandomAppearance, describeAppearance, getAttributeLabels } from '@/lib/character';

const MIN_HEIGHT_FOR_PINNED_PREVIEW = 640;

/** The scrolling body of a character form. It needs a FormProvider for `characterSchema`. */
export function CharacterBuilder() {
  const [appearance, updateAppearance] = useAppearanceDraft();
  const [attribute, setAttribute] = useState('skinTone');
  // In a compact layout, a scrolling row can end at the screen edge and look complete.
  const AttributeChips = useIsCompactLayout() ? ChipGroup : ChipBar;
  const isPreviewPinned = useWindowDimensions().height >= MIN_HEIGHT_FOR_PINNED_PREVIEW;

  function selectOption(optionId) {
    Keyboard.dismiss();
    updateAppearance({ [attribute]: optionId });
  }

  function shuffleAppearance() {
    const randomAppearance = createRandomAppearance(Math.random);
    updateAppearance(randomAppearance);
    announceMessage(describeAppearance(randomAppearance));
  }

  const preview = <CharacterPreview appearance={appearance} onShuffle={shuffleAppearance} />;

  return (
    <>
      {isPreviewPinned && <ScreenToolbar>{preview}</ScreenToolbar>}
      <ScrollBody>
        {!isPreviewPinned && preview}
        <NicknameField />
        <View className="py-1">
          <AttributeChips
            label="Part to change"
            labels={getAttributeLabels(appearance)}
            value={attribute}
            onChange={setAttribute}
          />
        </View>
        <OptionGrid attribute={attribute} appearance={appearance} onSelect={selectOption} />
      </ScrollBody>
    </>
  );
}
