import { z } from 'zod/v3';

import {
  ACCESSORIES,
  HAIR_COLORS,
  HAIR_STYLES,
  MAX_NICKNAME_LENGTH,
  OUTFITS,
  SKIN_TONES,
} from '@/constants/character';
import { createTextSchema } from '@/schemas/fields';

function createOptionIdSchema(options) {
  return z.enum(options.map((option) => option.id));
}

export const characterSchema = z.object({
  skinTone: createOptionIdSchema(SKIN_TONES),
  hairStyle: createOptionIdSchema(HAIR_STYLES),
  hairColour: createOptionIdSchema(HAIR_COLORS),
  outfit: createOptionIdSchema(OUTFITS),
  accessory: createOptionIdSchema(ACCESSORIES),
  nickname: createTextSchema(MAX_NICKNAME_LENGTH),
});
