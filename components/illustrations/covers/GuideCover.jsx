import { BodyHairCover } from '@/components/illustrations/covers/BodyHairCover';
import { BodyImageCover } from '@/components/illustrations/covers/BodyImageCover';
import { BreastDevelopmentCover } from '@/components/illustrations/covers/BreastDevelopmentCover';
import { DischargeCover } from '@/components/illustrations/covers/DischargeCover';
import { FeelingsCover } from '@/components/illustrations/covers/FeelingsCover';
import { FirstPeriodCover } from '@/components/illustrations/covers/FirstPeriodCover';
import { FoodCover } from '@/components/illustrations/covers/FoodCover';
import { GrowthCover } from '@/components/illustrations/covers/GrowthCover';
import { HygieneCover } from '@/components/illustrations/covers/HygieneCover';
import { MenstrualCycleCover } from '@/components/illustrations/covers/MenstrualCycleCover';
import { OnlineSafetyCover } from '@/components/illustrations/covers/OnlineSafetyCover';
import { PeriodPainCover } from '@/components/illustrations/covers/PeriodPainCover';
import { PeriodProductsCover } from '@/components/illustrations/covers/PeriodProductsCover';
import { PersonalBoundariesCover } from '@/components/illustrations/covers/PersonalBoundariesCover';
import { PubertyBasicsCover } from '@/components/illustrations/covers/PubertyBasicsCover';
import { SchoolCover } from '@/components/illustrations/covers/SchoolCover';
import { SkinCover } from '@/components/illustrations/covers/SkinCover';
import { SleepAndExerciseCover } from '@/components/illustrations/covers/SleepAndExerciseCover';
import { ArchCanvas } from '@/components/illustrations/parts/ArchCanvas';
import { GUIDE_HUES } from '@/constants/guides';

const COVER_COMPONENTS = {
  'puberty-basics': PubertyBasicsCover,
  'breast-development': BreastDevelopmentCover,
  'body-hair': BodyHairCover,
  skin: SkinCover,
  growth: GrowthCover,
  discharge: DischargeCover,
  'first-period': FirstPeriodCover,
  'menstrual-cycle': MenstrualCycleCover,
  'period-products': PeriodProductsCover,
  'period-pain': PeriodPainCover,
  hygiene: HygieneCover,
  food: FoodCover,
  'sleep-and-exercise': SleepAndExerciseCover,
  feelings: FeelingsCover,
  'body-image': BodyImageCover,
  school: SchoolCover,
  'personal-boundaries': PersonalBoundariesCover,
  'online-safety': OnlineSafetyCover,
};

/** Decorative 8:5 cover for `guideId`. It is transparent, so the caller paints the `hue` surface. */
export function GuideCover({ guideId, height, hue = GUIDE_HUES[guideId] }) {
  const CoverComponent = COVER_COMPONENTS[guideId];

  return (
    <ArchCanvas hue={hue} height={height}>
      <CoverComponent />
    </ArchCanvas>
  );
}
