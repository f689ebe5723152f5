import { useId } from 'react';
import Svg, { ClipPath, Defs, G, Path } from 'react-native-svg';

import { ACCESSORY_COMPONENTS } from '@/components/illustrations/character/accessories/accessoryComponents';
import { Face } from '@/components/illustrations/character/Face';
import { HAIR_LAYERS } from '@/components/illustrations/character/hair/hairLayers';
import { OUTFIT_COMPONENTS } from '@/components/illustrations/character/outfits/outfitComponents';
import {
  ACCESSORIES,
  DEFAULT_CHARACTER,
  HAIR_COLORS,
  HAIR_STYLES,
  OUTFITS,
  SKIN_TONES,
} from '@/constants/character';

const VIEW_BOX_WIDTH = 200;
const VIEW_BOX_HEIGHT = 240;
const ARCH_PATH = 'M0 100a100 100 0 0 1 200 0v124q0 16-16 16H16q-16 0-16-16z';
const DEFAULT_BACKGROUND_COLOR = '#B9D4FF';

export const PORTRAIT_ASPECT_RATIO = VIEW_BOX_WIDTH / VIEW_BOX_HEIGHT;

function findOption(options, id, defaultId) {
  return (
    options.find((option) => option.id === id) ?? options.find((option) => option.id === defaultId)
  );
}

/**
 * Decorative portrait of `character`, `width` points wide with a 5:6 aspect ratio.
 * An unknown option id falls back to the corresponding id in DEFAULT_CHARACTER.
 */
export function CharacterPortrait({
  character,
  width,
  backgroundColor = DEFAULT_BACKGROUND_COLOR,
}) {
  // Clip path ids must be unique across mounted screens, and url() rejects some useId characters.
  const clipPathId = `arch-${useId().replace(/[^a-zA-Z0-9]/g, '')}`;

  const skinTone = findOption(SKIN_TONES, character.skinTone, DEFAULT_CHARACTER.skinTone);
  const hairStyle = findOption(HAIR_STYLES, character.hairStyle, DEFAULT_CHARACTER.hairStyle);
  const hairColor = findOption(HAIR_COLORS, character.hairColour, DEFAULT_CHARACTER.hairColour);
  const outfit = findOption(OUTFITS, character.outfit, DEFAULT_CHARACTER.outfit);
  const accessory = findOption(ACCESSORIES, character.accessory, DEFAULT_CHARACTER.accessory);

  const { BackHair, ShoulderHair, FrontHair, ornamentTransform, areEarsCovered } =
    HAIR_LAYERS[hairStyle.id];
  const Outfit = OUTFIT_COMPONENTS[outfit.id];
  const Accessory = ACCESSORY_COMPONENTS[accessory.id];

  return (
    <Svg
      width={width}
      height={width / PORTRAIT_ASPECT_RATIO}
      viewBox={`0 0 ${VIEW_BOX_WIDTH} ${VIEW_BOX_HEIGHT}`}
      aria-hidden
    >
      <Defs>
        <ClipPath id={clipPathId}>
          <Path d={ARCH_PATH} />
        </ClipPath>
      </Defs>
      <Path d={ARCH_PATH} fill={backgroundColor} />
      <G clipPath={`url(#${clipPathId})`}>
        {BackHair && <BackHair palette={hairColor} />}
        <Outfit palette={outfit} neckColor={skinTone.shadeColor} />
        {ShoulderHair && <ShoulderHair palette={hairColor} />}
        <Face palette={skinTone} />
        <FrontHair palette={hairColor} />
        {Accessory && (
          <Accessory ornamentTransform={ornamentTransform} areEarsCovered={areEarsCovered} />
        )}
      </G>
    </Svg>
  );
}
