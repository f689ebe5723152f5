import { ArchCanvas } from '@/components/illustrations/parts/ArchCanvas';
import { ArchiveScene } from '@/components/illustrations/scenes/ArchiveScene';
import { CalendarScene } from '@/components/illustrations/scenes/CalendarScene';
import { CarersScene } from '@/components/illustrations/scenes/CarersScene';
import { ChecklistScene } from '@/components/illustrations/scenes/ChecklistScene';
import { FavouritesScene } from '@/components/illustrations/scenes/FavouritesScene';
import { MoodsScene } from '@/components/illustrations/scenes/MoodsScene';
import { MoonScene } from '@/components/illustrations/scenes/MoonScene';
import { PadlockScene } from '@/components/illustrations/scenes/PadlockScene';
import { PathScene } from '@/components/illustrations/scenes/PathScene';
import { PlannerScene } from '@/components/illustrations/scenes/PlannerScene';
import { QuestionsScene } from '@/components/illustrations/scenes/QuestionsScene';
import { RepairScene } from '@/components/illustrations/scenes/RepairScene';
import { SearchScene } from '@/components/illustrations/scenes/SearchScene';
import { SignpostScene } from '@/components/illustrations/scenes/SignpostScene';
import { SunriseScene } from '@/components/illustrations/scenes/SunriseScene';
import { TrophyScene } from '@/components/illustrations/scenes/TrophyScene';

export const SCENES = {
  calendar: { defaultHue: 'purple', SceneComponent: CalendarScene },
  checklist: { defaultHue: 'green', SceneComponent: ChecklistScene },
  sunrise: { defaultHue: 'amber', SceneComponent: SunriseScene },
  moon: { defaultHue: 'blue', SceneComponent: MoonScene },
  questions: { defaultHue: 'orange', SceneComponent: QuestionsScene },
  planner: { defaultHue: 'amber', SceneComponent: PlannerScene },
  moods: { defaultHue: 'blue', SceneComponent: MoodsScene },
  favourites: { defaultHue: 'amber', SceneComponent: FavouritesScene },
  search: { defaultHue: 'blue', SceneComponent: SearchScene },
  signpost: { defaultHue: 'teal', SceneComponent: SignpostScene },
  repair: { defaultHue: 'amber', SceneComponent: RepairScene },
  trophy: { defaultHue: 'purple', SceneComponent: TrophyScene },
  padlock: { defaultHue: 'blue', SceneComponent: PadlockScene },
  path: { defaultHue: 'green', SceneComponent: PathScene },
  carers: { defaultHue: 'purple', SceneComponent: CarersScene },
  archive: { defaultHue: 'teal', SceneComponent: ArchiveScene },
};

/**
 * Decorative 8:5 illustration for an empty, error or finished state. `name` is a key of SCENES.
 * Pass `hue` to match the translucent arch to a hue surface behind it.
 */
export function Scene({ name, height, hue }) {
  const { defaultHue, SceneComponent } = SCENES[name];

  return (
    <ArchCanvas hue={hue ?? defaultHue} height={height}>
      <SceneComponent />
    </ArchCanvas>
  );
}
