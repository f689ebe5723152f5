import bodyHair from '@/content/guides/body-hair.json';
import bodyImage from '@/content/guides/body-image.json';
import breastDevelopment from '@/content/guides/breast-development.json';
import discharge from '@/content/guides/discharge.json';
import feelings from '@/content/guides/feelings.json';
import firstPeriod from '@/content/guides/first-period.json';
import food from '@/content/guides/food.json';
import growth from '@/content/guides/growth.json';
import hygiene from '@/content/guides/hygiene.json';
import menstrualCycle from '@/content/guides/menstrual-cycle.json';
import onlineSafety from '@/content/guides/online-safety.json';
import periodPain from '@/content/guides/period-pain.json';
import periodProducts from '@/content/guides/period-products.json';
import personalBoundaries from '@/content/guides/personal-boundaries.json';
import pubertyBasics from '@/content/guides/puberty-basics.json';
import school from '@/content/guides/school.json';
import skin from '@/content/guides/skin.json';
import sleepAndExercise from '@/content/guides/sleep-and-exercise.json';

/** In reading order. */
export const GUIDES = [
  pubertyBasics,
  breastDevelopment,
  bodyHair,
  skin,
  growth,
  discharge,
  firstPeriod,
  menstrualCycle,
  periodProducts,
  periodPain,
  hygiene,
  food,
  sleepAndExercise,
  feelings,
  bodyImage,
  school,
  personalBoundaries,
  onlineSafety,
];

export function findGuide(guideId) {
  return GUIDES.find((guide) => guide.id === guideId);
}
