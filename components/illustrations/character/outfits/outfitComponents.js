import { DenimJacket } from '@/components/illustrations/character/outfits/DenimJacket';
import { Dungarees } from '@/components/illustrations/character/outfits/Dungarees';
import { FootballShirt } from '@/components/illustrations/character/outfits/FootballShirt';
import { Hoodie } from '@/components/illustrations/character/outfits/Hoodie';
import { Kurta } from '@/components/illustrations/character/outfits/Kurta';
import { PufferCoat } from '@/components/illustrations/character/outfits/PufferCoat';
import { SchoolBlazer } from '@/components/illustrations/character/outfits/SchoolBlazer';
import { SpottyDress } from '@/components/illustrations/character/outfits/SpottyDress';
import { StripedTop } from '@/components/illustrations/character/outfits/StripedTop';
import { WoollyJumper } from '@/components/illustrations/character/outfits/WoollyJumper';

/**
 * Components by OUTFITS id. `palette` is the OUTFITS entry. Each component also draws the neck in
 * `neckColor`, because its z-order depends on the collar.
 */
export const OUTFIT_COMPONENTS = {
  hoodie: Hoodie,
  'striped-top': StripedTop,
  dungarees: Dungarees,
  'school-blazer': SchoolBlazer,
  'football-shirt': FootballShirt,
  'denim-jacket': DenimJacket,
  'woolly-jumper': WoollyJumper,
  'spotty-dress': SpottyDress,
  kurta: Kurta,
  'puffer-coat': PufferCoat,
};
