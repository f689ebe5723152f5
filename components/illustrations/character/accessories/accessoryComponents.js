import { Bow } from '@/components/illustrations/character/accessories/Bow';
import { Earrings } from '@/components/illustrations/character/accessories/Earrings';
import { Flower } from '@/components/illustrations/character/accessories/Flower';
import { Glasses } from '@/components/illustrations/character/accessories/Glasses';
import { Headband } from '@/components/illustrations/character/accessories/Headband';
import { Headphones } from '@/components/illustrations/character/accessories/Headphones';
import { HearingAid } from '@/components/illustrations/character/accessories/HearingAid';
import { StarClip } from '@/components/illustrations/character/accessories/StarClip';
import { Sunglasses } from '@/components/illustrations/character/accessories/Sunglasses';

/**
 * Components by ACCESSORIES id. `ornamentTransform` and `areEarsCovered` come from HAIR_LAYERS.
 * Paths positioned by `ornamentTransform` are centred on the origin.
 */
export const ACCESSORY_COMPONENTS = {
  none: null,
  glasses: Glasses,
  sunglasses: Sunglasses,
  'hearing-aid': HearingAid,
  earrings: Earrings,
  headband: Headband,
  'star-clip': StarClip,
  flower: Flower,
  bow: Bow,
  headphones: Headphones,
};
