import ArrowLeft from 'lucide-react-native/icons/arrow-left';
import ArrowRight from 'lucide-react-native/icons/arrow-right';
import { useRef, useState } from 'react';

import { GuideRow } from '@/components/learn/GuideRow';
import { MythCard } from '@/components/myths/MythCard';
import { MythTopicPicker } from '@/components/myths/MythTopicPicker';
import { Screen } from '@/components/navigation/Screen';
import { ScreenFooter } from '@/components/navigation/ScreenFooter';
import { Button } from '@/components/ui/buttons/Button';
import { IconButton } from '@/components/ui/buttons/IconButton';
import { ScrollBody } from '@/components/ui/layout/ScrollBody';
import { Footnote } from '@/components/ui/text/Footnote';
import { Text } from '@/components/ui/text/Text';
import { EDUCATION_NOTICE } from '@/constants/notices';
import MYTHS from '@/content/myths.json';
import { wrapIndex } from '@/lib/cardDeck';

const ARROW_BUTTON_CLASS_NAME = 'w-12 rounded-xl bg-card';

function DeckControls({ isFlipped, onFlip, onMove }) {
  return (
    <ScreenFooter>
      <IconButton
        label="Previous myth"
        icon={ArrowLeft}
        className={ARROW_BUTTON_CLASS_NAME}
        onPress={() => onMove(-1)}
      />
      <Button
        label={isFlipped ? 'See the myth' : 'See the fact'}
        className="flex-1"
        onPress={onFlip}
      />
      <IconButton
        label="Next myth"
        icon={ArrowRight}
        className={ARROW_BUTTON_CLASS_NAME}
        onPress={() => onMove(1)}
      />
    </ScreenFooter>
  );
}

export function MythDeckScreen({ initialIndex }) {
  const [{ index, isFlipped }, setCardState] = useState({ index: initialIndex, isFlipped: false });
  const scrollViewRef = useRef(null);
  const entry = MYTHS[index];

  function showCard(cardState) {
    setCardState(cardState);
    // The badge that distinguishes a myth from a fact must not stay scrolled out of view.
    scrollViewRef.current?.scrollTo({ y: 0, animated: false });
  }

  function flipCard() {
    showCard({ index, isFlipped: !isFlipped });
  }

  function moveByOffset(offset) {
    showCard({ index: wrapIndex(index + offset, MYTHS.length), isFlipped: false });
  }

  function moveToGuide(guideId) {
    showCard({ index: MYTHS.findIndex((myth) => myth.guideId === guideId), isFlipped: false });
  }

  return (
    <Screen
      title="Myth busters"
      headerRight={<MythTopicPicker selectedGuideId={entry.guideId} onSelect={moveToGuide} />}
    >
      <ScrollBody ref={scrollViewRef}>
        <Text variant="caption" weight="semibold" color="muted-foreground" className="text-center">
          {index + 1} of {MYTHS.length}
        </Text>
        <MythCard entry={entry} isFlipped={isFlipped} onFlip={flipCard} onSwipe={moveByOffset} />
        <GuideRow guideId={entry.guideId} caption="Read more in" />
        <Footnote>{EDUCATION_NOTICE}</Footnote>
      </ScrollBody>
      <DeckControls isFlipped={isFlipped} onFlip={flipCard} onMove={moveByOffset} />
    </Screen>
  );
}
