import { router } from 'expo-router';
import Info from 'lucide-react-native/icons/info';
import Stethoscope from 'lucide-react-native/icons/stethoscope';

import { CountrySetting } from '@/components/settings/CountrySetting';
import { Section } from '@/components/ui/layout/Section';
import { MenuRow } from '@/components/ui/rows/MenuRow';
import { RowGroup } from '@/components/ui/rows/RowGroup';

export function InformationSection() {
  return (
    <Section title="Help and information">
      <RowGroup>
        <CountrySetting />
        <MenuRow
          icon={Stethoscope}
          hue="purple"
          title="Health notice"
          onPress={() => router.navigate('/settings/health-notice')}
        />
        <MenuRow
          icon={Info}
          hue="blue"
          title="About"
          onPress={() => router.navigate('/settings/about')}
        />
      </RowGroup>
    </Section>
  );
}
