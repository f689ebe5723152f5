import breasts from '@/content/checker/breasts.json';
import dischargeAndWee from '@/content/checker/discharge-and-wee.json';
import feelings from '@/content/checker/feelings.json';
import foodAndSleep from '@/content/checker/food-and-sleep.json';
import growingUp from '@/content/checker/growing-up.json';
import hairAndSkin from '@/content/checker/hair-and-skin.json';
import periodPain from '@/content/checker/period-pain.json';
import periodProducts from '@/content/checker/period-products.json';
import periods from '@/content/checker/periods.json';
import safety from '@/content/checker/safety.json';

export const CHECKER_ITEMS = [
  growingUp,
  breasts,
  hairAndSkin,
  dischargeAndWee,
  periods,
  periodPain,
  periodProducts,
  foodAndSleep,
  feelings,
  safety,
].flat();

export function findCheckerItem(checkerId) {
  return CHECKER_ITEMS.find((item) => item.id === checkerId);
}
