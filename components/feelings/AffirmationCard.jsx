import { View } from 'react-native';

import { FavouriteButton } from '@/components/feelings/FavouriteButton';
import { Card } from '@/components/ui/cards/Card';
import { Text } from '@/components/ui/text/Text';

const CARD_HUES = ['amber', 'purple', 'teal', 'orange', 'blue', 'green'];

/** An inactive card stays visible, but screen readers and keyboard focus skip it. */
export function AffirmationCard({
  affirmation,
  index,
  totalCount,
  isFavourite,
  isActive = true,
  style,
}) {
  const hue = CARD_HUES[index % CARD_HUES.length];
  return (
    <Card
      hue={hue}
      aria-hidden={!isActive}
      className="justify-between gap-1 px-5 pb-2 pt-5"
      style={style}
    >
      <Text variant="heading">{affirmation.text}</Text>
      <View className="-mr-2 flex-row items-center justify-between">
        <Text variant="caption" color={hue}>
          {index + 1} of {totalCount}
        </Text>
        <FavouriteButton
          affirmationId={affirmation.id}
          isFavourite={isFavourite}
          color={hue}
          tabIndex={isActive ? 0 : -1}
        />
      </View>
    </Card>
  );
}
