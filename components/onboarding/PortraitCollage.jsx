import { View } from 'react-native';

import {
  CharacterPortrait,
  PORTRAIT_ASPECT_RATIO,
} from '@/components/illustrations/character/CharacterPortrait';
import { HUE_SHADES } from '@/components/illustrations/palette';
import { DEFAULT_CHARACTER } from '@/constants/character';
import { CARD_GAP } from '@/constants/theme';

const COLUMN_COUNT = 3;
const MIDDLE_COLUMN_OFFSET = 20;
const MIN_TWO_ROW_HEIGHT = 200;

const HUE_ROWS = [
  ['blue', 'amber', 'teal'],
  ['orange', 'purple', 'green'],
];
const CHARACTERS_BY_HUE = {
  blue: DEFAULT_CHARACTER,
  amber: {
    skinTone: 'light',
    hairStyle: 'long',
    hairColour: 'ginger',
    outfit: 'striped-top',
    accessory: 'none',
  },
  teal: {
    skinTone: 'golden',
    hairStyle: 'hijab',
    hairColour: 'black',
    outfit: 'denim-jacket',
    accessory: 'none',
  },
  orange: {
    skinTone: 'light-golden',
    hairStyle: 'bob',
    hairColour: 'black',
    outfit: 'dungarees',
    accessory: 'glasses',
  },
  purple: {
    skinTone: 'dark-brown',
    hairStyle: 'afro',
    hairColour: 'black',
    outfit: 'woolly-jumper',
    accessory: 'earrings',
  },
  green: {
    skinTone: 'light-brown',
    hairStyle: 'plaits',
    hairColour: 'dark-brown',
    outfit: 'football-shirt',
    accessory: 'hearing-aid',
  },
};

/** Decorative rows of portraits, as large as fits within `width` and `height`. */
export function PortraitCollage({ width, height }) {
  const rowCount = height >= MIN_TWO_ROW_HEIGHT ? 2 : 1;
  const columnWidth = (width - (COLUMN_COUNT - 1) * CARD_GAP) / COLUMN_COUNT;
  const rowHeight = (height - MIDDLE_COLUMN_OFFSET - (rowCount - 1) * CARD_GAP) / rowCount;
  const portraitWidth = Math.min(columnWidth, rowHeight * PORTRAIT_ASPECT_RATIO);

  return (
    <View className="items-center gap-2.5" style={{ paddingBottom: MIDDLE_COLUMN_OFFSET }}>
      {HUE_ROWS.slice(0, rowCount).map((hues) => (
        <View key={hues[0]} className="flex-row gap-2.5">
          {hues.map((hue, columnIndex) => (
            <View key={hue} style={{ top: columnIndex === 1 ? MIDDLE_COLUMN_OFFSET : 0 }}>
              <CharacterPortrait
                character={CHARACTERS_BY_HUE[hue]}
                width={portraitWidth}
                backgroundColor={HUE_SHADES[hue].pale}
              />
            </View>
          ))}
        </View>
      ))}
    </View>
  );
}
