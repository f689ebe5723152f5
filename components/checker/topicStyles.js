import Apple from 'lucide-react-native/icons/apple';
import CalendarDays from 'lucide-react-native/icons/calendar-days';
import CloudSun from 'lucide-react-native/icons/cloud-sun';
import Droplets from 'lucide-react-native/icons/droplets';
import Flame from 'lucide-react-native/icons/flame';
import Shield from 'lucide-react-native/icons/shield';
import Shirt from 'lucide-react-native/icons/shirt';
import ShoppingBag from 'lucide-react-native/icons/shopping-bag';
import Sparkles from 'lucide-react-native/icons/sparkles';
import Sprout from 'lucide-react-native/icons/sprout';

/** Keyed by the `topic` of a checker item. `guideId` selects the cover of the topic's banner. */
export const TOPIC_STYLES = {
  'growing-up': { icon: Sprout, hue: 'green', guideId: 'growth' },
  breasts: { icon: Shirt, hue: 'amber', guideId: 'breast-development' },
  'hair-and-skin': { icon: Sparkles, hue: 'teal', guideId: 'body-hair' },
  'discharge-and-wee': { icon: Droplets, hue: 'blue', guideId: 'discharge' },
  periods: { icon: CalendarDays, hue: 'purple', guideId: 'first-period' },
  'period-pain': { icon: Flame, hue: 'purple', guideId: 'period-pain' },
  'period-products': { icon: ShoppingBag, hue: 'purple', guideId: 'period-products' },
  'food-and-sleep': { icon: Apple, hue: 'green', guideId: 'food' },
  feelings: { icon: CloudSun, hue: 'blue', guideId: 'feelings' },
  safety: { icon: Shield, hue: 'teal', guideId: 'personal-boundaries' },
};
