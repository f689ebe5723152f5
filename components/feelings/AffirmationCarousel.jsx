import { router } from 'expo-router';
import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import { FlatList, View } from 'react-native';

import { AffirmationCard } from '@/components/feelings/AffirmationCard';
import { Button } from '@/components/ui/buttons/Button';
import { IconButton } from '@/components/ui/buttons/IconButton';
import { announceMessage } from '@/components/ui/feedback/announcements';
import { Heading } from '@/components/ui/text/Heading';
import { useCarousel } from '@/hooks/feelings/useCarousel';
import { useIsCompactLayout } from '@/hooks/useIsCompactLayout';
import { mergeClassNames } from '@/lib/classNames';

// Fits three lines of text, so that the list keeps its height as cards mount and unmount.
const MIN_CARD_HEIGHT = 154;

function CarouselHeader({ activeIndex, totalCount, onIndexChange }) {
  const isCompactLayout = useIsCompactLayout();
  return (
    <View className="flex-row flex-wrap items-center justify-between gap-x-3">
      <Heading>Affirmations</Heading>
      <View className={mergeClassNames('flex-row items-center', isCompactLayout && 'w-full')}>
        <Button
          variant="link"
          label="Favourites"
          className="mr-auto pr-2"
          onPress={() => router.navigate('/feelings/favourites')}
        />
        <IconButton
          label="Previous affirmation"
          icon={ChevronLeft}
          disabled={activeIndex === 0}
          onPress={() => onIndexChange(activeIndex - 1)}
        />
        <IconButton
          label="Next affirmation"
          icon={ChevronRight}
          disabled={activeIndex === totalCount - 1}
          onPress={() => onIndexChange(activeIndex + 1)}
        />
      </View>
    </View>
  );
}

export function AffirmationCarousel({ affirmations, favouriteIds }) {
  const { activeIndex, scrollToIndex, itemStyle, listProps } = useCarousel();
  const totalCount = affirmations.length;

  function showAffirmation(index) {
    scrollToIndex(index);
    announceMessage(affirmations[index].text);
  }

  return (
    <View>
      <CarouselHeader
        activeIndex={activeIndex}
        totalCount={totalCount}
        onIndexChange={showAffirmation}
      />
      <FlatList
        {...listProps}
        data={affirmations}
        renderItem={({ item, index }) => (
          <AffirmationCard
            affirmation={item}
            index={index}
            totalCount={totalCount}
            isFavourite={favouriteIds.includes(item.id)}
            isActive={index === activeIndex}
            style={{ ...itemStyle, minHeight: MIN_CARD_HEIGHT }}
          />
        )}
      />
    </View>
  );
}
