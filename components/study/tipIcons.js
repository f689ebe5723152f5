import Apple from 'lucide-react-native/icons/apple';
import CalendarCheck from 'lucide-react-native/icons/calendar-check';
import CalendarRange from 'lucide-react-native/icons/calendar-range';
import ClipboardCheck from 'lucide-react-native/icons/clipboard-check';
import CupSoda from 'lucide-react-native/icons/cup-soda';
import Flag from 'lucide-react-native/icons/flag';
import Footprints from 'lucide-react-native/icons/footprints';
import Heart from 'lucide-react-native/icons/heart';
import LampDesk from 'lucide-react-native/icons/lamp-desk';
import Layers from 'lucide-react-native/icons/layers';
import LifeBuoy from 'lucide-react-native/icons/life-buoy';
import Lightbulb from 'lucide-react-native/icons/lightbulb';
import MessageCircle from 'lucide-react-native/icons/message-circle';
import Moon from 'lucide-react-native/icons/moon';
import Palette from 'lucide-react-native/icons/palette';
import PenLine from 'lucide-react-native/icons/pen-line';
import PersonStanding from 'lucide-react-native/icons/person-standing';
import Puzzle from 'lucide-react-native/icons/puzzle';
import RefreshCw from 'lucide-react-native/icons/refresh-cw';
import ScanEye from 'lucide-react-native/icons/scan-eye';
import Smartphone from 'lucide-react-native/icons/smartphone';
import StickyNote from 'lucide-react-native/icons/sticky-note';
import Target from 'lucide-react-native/icons/target';
import Users from 'lucide-react-native/icons/users';
import Wind from 'lucide-react-native/icons/wind';

const TIP_ICONS = {
  'start-tiny': Footprints,
  'one-thing-at-a-time': Target,
  'break-up-a-big-job': Puzzle,
  'park-your-phone': Smartphone,
  'take-a-real-break': CupSoda,
  'test-yourself': ClipboardCheck,
  'spread-it-out': CalendarRange,
  'teach-it-to-someone': Users,
  'make-question-cards': Layers,
  'draw-it': Palette,
  'use-your-own-words': PenLine,
  'find-your-spot': LampDesk,
  'eat-and-drink-first': Apple,
  'let-sleep-help': Moon,
  'write-down-due-dates': CalendarCheck,
  'read-the-question-twice': ScanEye,
  'when-you-are-stuck': LifeBuoy,
  'learn-from-a-wrong-answer': RefreshCw,
  'catch-stray-thoughts': StickyNote,
  'go-gently-on-period-days': Heart,
  'settle-test-nerves': Wind,
  'move-if-it-helps': PersonStanding,
  'speak-up-if-it-is-always-hard': MessageCircle,
  'choose-when-to-stop': Flag,
};

export function getTipIcon(tipId) {
  return TIP_ICONS[tipId] ?? Lightbulb;
}
