import bodyHair from '@/content/quiz/body-hair.json';
import bodyImage from '@/content/quiz/body-image.json';
import breastDevelopment from '@/content/quiz/breast-development.json';
import discharge from '@/content/quiz/discharge.json';
import feelings from '@/content/quiz/feelings.json';
import firstPeriod from '@/content/quiz/first-period.json';
import food from '@/content/quiz/food.json';
import growth from '@/content/quiz/growth.json';
import hygiene from '@/content/quiz/hygiene.json';
import menstrualCycle from '@/content/quiz/menstrual-cycle.json';
import onlineSafety from '@/content/quiz/online-safety.json';
import periodPain from '@/content/quiz/period-pain.json';
import periodProducts from '@/content/quiz/period-products.json';
import personalBoundaries from '@/content/quiz/personal-boundaries.json';
import pubertyBasics from '@/content/quiz/puberty-basics.json';
import school from '@/content/quiz/school.json';
import skin from '@/content/quiz/skin.json';
import sleepAndExercise from '@/content/quiz/sleep-and-exercise.json';

export const QUIZ_QUESTIONS = [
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
].flat();
