import { Screen } from '@/components/navigation/Screen';
import { AppearanceSection } from '@/components/settings/AppearanceSection';
import { InformationSection } from '@/components/settings/InformationSection';
import { PrivacySection } from '@/components/settings/PrivacySection';
import { TrackerSection } from '@/components/settings/TrackerSection';
import { ScrollBody } from '@/components/ui/layout/ScrollBody';

export default function SettingsRoute() {
  return (
    <Screen title="Settings">
      <ScrollBody>
        <AppearanceSection />
        <TrackerSection />
        <PrivacySection />
        <InformationSection />
      </ScrollBody>
    </Screen>
  );
}
