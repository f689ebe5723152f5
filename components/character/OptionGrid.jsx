import { useWindowDimensions, View } from 'react-native';

import { CharacterPortrait } from '@/components/illustrations/character/CharacterPortrait';
import { Touchable } from '@/components/ui/buttons/Touchable';
import { Text } from '@/components/ui/text/Text';
import { CARD_GAP, MAX_CONSTRAINED_FONT_SCALE, SCREEN_PADDING } from '@/constants/theme';
import { useIsCompactLayout } from '@/hooks/useIsCompactLayout';
import { getAttributeLabels, listAttributeOptions } from '@/lib/character';
import { mergeClassNames } from '@/lib/classNames';

const PORTRAIT_WIDTH = 80;

function useTileWidth() {
  const { width: windowWidth } = useWindowDimensions();
  const columnCount = useIsCompactLayout() ? 2 : 3;
  const spacing = 2 * SCREEN_PADDING + (columnCount - 1) * CARD_GAP;
  return Math.floor((windowWidth - spacing) / columnCount);
}

function OptionTile({ label, appearance, width, isSelected, onPress }) {
  return (
    <Touchable
      role="radio"
      aria-checked={isSelected}
      onPress={onPress}
      className={mergeClassNames(
        'items-center gap-1 rounded-card border-2 bg-card pb-1.5 pt-2',
        isSelected ? 'border-primary' : 'border-card',
      )}
      style={{ width }}
    >
      <CharacterPortrait character={appearance} width={PORTRAIT_WIDTH} />
      <Text
        variant="caption"
        weight="semibold"
        color={isSelected ? 'primary' : 'foreground'}
        maxFontSizeMultiplier={MAX_CONSTRAINED_FONT_SCALE}
        className="text-center"
      >
        {label}
      </Text>
    </Touchable>
  );
}

/** Shows each option of `attribute` applied to `appearance`. `onSelect` receives the option's id. */
export function OptionGrid({ attribute, appearance, onSelect }) {
  const tileWidth = useTileWidth();
  return (
    <View
      role="radiogroup"
      aria-label={getAttributeLabels(appearance)[attribute]}
      className="flex-row flex-wrap gap-2.5"
    >
      {listAttributeOptions(attribute, appearance).map(({ id, label }) => (
        <OptionTile
          key={id}
          label={label}
          appearance={{ ...appearance, [attribute]: id }}
          width={tileWidth}
          isSelected={id === appearance[attribute]}
          onPress={() => onSelect(id)}
        />
      ))}
    </View>
  );
}
