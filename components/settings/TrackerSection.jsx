import House from 'lucide-react-native/icons/house';

import { ChoiceSetting } from '@/components/settings/ChoiceSetting';
import { SwitchSetting } from '@/components/settings/SwitchSetting';
import { Section } from '@/components/ui/layout/Section';
import { RowGroup } from '@/components/ui/rows/RowGroup';

const WEEK_START_OPTIONS = [
  { value: 'monday', label: 'Monday' },
  { value: 'sunday', label: 'Sunday' },
];

export function TrackerSection() {
  return (
    <Section title="Tracker">
      <RowGroup>
        <ChoiceSetting name="weekStart" label="Week starts on" options={WEEK_START_OPTIONS} />
        <SwitchSetting
          name="showEstimateOnHome"
          icon={House}
          hue="purple"
          title="Show period estimate on Home"
        />
      </RowGroup>
    </Section>
  );
}
