import { AfroBack, AfroFront } from '@/components/illustrations/character/hair/Afro';
import { BobBack, BobFront } from '@/components/illustrations/character/hair/Bob';
import {
  BoxBraidsBack,
  BoxBraidsFront,
  BoxBraidsShoulders,
} from '@/components/illustrations/character/hair/BoxBraids';
import { BunBack, BunFront } from '@/components/illustrations/character/hair/Bun';
import { CurlyBack, CurlyFront } from '@/components/illustrations/character/hair/Curly';
import { HijabFront, HijabShoulders } from '@/components/illustrations/character/hair/Hijab';
import { LocsBack, LocsFront, LocsShoulders } from '@/components/illustrations/character/hair/Locs';
import { LongBack, LongFront } from '@/components/illustrations/character/hair/Long';
import {
  PlaitsBack,
  PlaitsFront,
  PlaitsShoulders,
} from '@/components/illustrations/character/hair/Plaits';
import { PonytailBack, PonytailFront } from '@/components/illustrations/character/hair/Ponytail';
import { PuffsBack, PuffsFront } from '@/components/illustrations/character/hair/Puffs';
import { ShortCropFront } from '@/components/illustrations/character/hair/ShortCrop';

/**
 * Layers by HAIR_STYLES id. Each component takes `palette`, an entry of HAIR_COLORS.
 *
 * - `BackHair` (optional) is drawn behind the outfit.
 * - `ShoulderHair` (optional) is drawn over the outfit and behind the face.
 * - `FrontHair` is drawn over the face. Set `areEarsCovered` if it overlaps the ears.
 * - `ornamentTransform` positions a clip, flower or bow on this hair shape.
 */
export const HAIR_LAYERS = {
  puffs: {
    BackHair: PuffsBack,
    FrontHair: PuffsFront,
    ornamentTransform: 'translate(135 76) rotate(40)',
  },
  long: {
    BackHair: LongBack,
    FrontHair: LongFront,
    ornamentTransform: 'translate(134 78) rotate(40)',
  },
  bob: {
    BackHair: BobBack,
    FrontHair: BobFront,
    ornamentTransform: 'translate(134 76) rotate(40)',
  },
  afro: {
    BackHair: AfroBack,
    FrontHair: AfroFront,
    ornamentTransform: 'translate(134 70) rotate(35)',
  },
  plaits: {
    BackHair: PlaitsBack,
    ShoulderHair: PlaitsShoulders,
    FrontHair: PlaitsFront,
    ornamentTransform: 'translate(131 78) rotate(40)',
  },
  hijab: {
    ShoulderHair: HijabShoulders,
    FrontHair: HijabFront,
    ornamentTransform: 'translate(135 77) rotate(40)',
    areEarsCovered: true,
  },
  'box-braids': {
    BackHair: BoxBraidsBack,
    ShoulderHair: BoxBraidsShoulders,
    FrontHair: BoxBraidsFront,
    ornamentTransform: 'translate(133 76) rotate(40)',
  },
  'short-crop': {
    FrontHair: ShortCropFront,
    ornamentTransform: 'translate(133 73) rotate(35)',
  },
  locs: {
    BackHair: LocsBack,
    ShoulderHair: LocsShoulders,
    FrontHair: LocsFront,
    ornamentTransform: 'translate(135 75) rotate(40)',
  },
  ponytail: {
    BackHair: PonytailBack,
    FrontHair: PonytailFront,
    ornamentTransform: 'translate(72 72) rotate(-40)',
  },
  curly: {
    BackHair: CurlyBack,
    FrontHair: CurlyFront,
    ornamentTransform: 'translate(137 75) rotate(40)',
  },
  bun: {
    BackHair: BunBack,
    FrontHair: BunFront,
    ornamentTransform: 'translate(131 76) rotate(40)',
  },
};
