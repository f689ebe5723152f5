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

export const TOPIC_STYLES = {
  'growing-up': { icon: Sprout, hue: 'green' },
  breasts: { icon: Shirt, hue: 'amber' },
  'hair-and-skin': { icon: Sparkles, hue: 'teal' },
  'discharge-and-wee': { icon: Droplets, hue: 'blue' },
  periods: { icon: CalendarDays, hue: 'purple' },
  'period-pain': { icon: Flame, hue: 'purple' },
  'period-products': { icon: ShoppingBag, hue: 'purple' },
  'food-and-sleep': { icon: Apple, hue: 'green' },
  feelings: { icon: CloudSun, hue: 'blue' },
  safety: { icon: Shield, hue: 'teal' },
};
