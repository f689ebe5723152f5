import CirclePause from 'lucide-react-native/icons/circle-pause';
import Moon from 'lucide-react-native/icons/moon';
import Smartphone from 'lucide-react-native/icons/smartphone';
import Sun from 'lucide-react-native/icons/sun';
import Vibrate from 'lucide-react-native/icons/vibrate';

import { ChoiceSetting } from '@/components/settings/ChoiceSetting';
import { SwitchSetting } from '@/components/settings/SwitchSetting';
import { TextSizeControl } from '@/components/settings/TextSizeControl';
import { Section } from '@/components/ui/layout/Section';
import { RowGroup } from '@/components/ui/rows/RowGroup';
import { useSystemReduceMotion } from '@/hooks/useSystemReduceMotion';

const THEME_OPTIONS = [
  { value: 'system', label: 'Automatic', icon: Smartphone },
  { value: 'light', label: 'Light', icon: Sun },
  { value: 'dark', label: 'Dark', icon: Moon },
];

export function AppearanceSection() {
  const isMotionReducedBySystem = useSystemReduceMotion();
  return (
    <Section title="Look and feel">
      <TextSizeControl />
      <RowGroup>
        <ChoiceSetting name="theme" label="Theme" options={THEME_OPTIONS} />
        <SwitchSetting
          name="reduceMotion"
          icon={CirclePause}
          hue="green"
          title="Reduce motion"
          subtitle={
            isMotionReducedBySystem
              ? 'Already on in this phone’s settings'
              : 'Keep things still on screen'
          }
        />
        <SwitchSetting
          name="haptics"
          icon={Vibrate}
          hue="amber"
          title="Haptics"
          subtitle="A little buzz when you tap"
        />
      </RowGroup>
    </Section>
  );
}
