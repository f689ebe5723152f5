import LifeBuoy from 'lucide-react-native/icons/life-buoy';
import { useState } from 'react';
import { View } from 'react-native';

import { CountryRow } from '@/components/help/CountryRow';
import { CountrySheet } from '@/components/help/CountrySheet';
import { DisclosureRow } from '@/components/help/DisclosureRow';
import { EmergencyBox } from '@/components/help/EmergencyBox';
import { HelplineList } from '@/components/help/HelplineList';
import { HelpTopics } from '@/components/help/HelpTopics';
import { ServiceList } from '@/components/help/ServiceList';
import { TeacherCard } from '@/components/help/TeacherCard';
import { BackButton } from '@/components/navigation/BackButton';
import { Screen } from '@/components/navigation/Screen';
import { Card } from '@/components/ui/cards/Card';
import { ScrollBody } from '@/components/ui/layout/ScrollBody';
import { Section } from '@/components/ui/layout/Section';
import { InlineOverlay } from '@/components/ui/overlays/InlineOverlay';
import { Footnote } from '@/components/ui/text/Footnote';
import { EDUCATION_NOTICE } from '@/constants/notices';
import { useHelpCountry } from '@/hooks/help/useHelpCountry';
import { listSecondaryServices } from '@/lib/support';

function SecondaryServices({ country, hasLinks }) {
  return (
    <Card className="p-0">
      <DisclosureRow
        icon={LifeBuoy}
        hue="green"
        title="More places to get help"
        contentClassName="border-t border-border"
      >
        <ServiceList services={listSecondaryServices(country)} hasLinks={hasLinks} />
      </DisclosureRow>
    </Card>
  );
}

/** The Get help screen. `countryCode` overrides the help country unless it is `null`. */
export function HelpScreen({ countryCode, onCountryChange, hasLinks, onBack }) {
  const country = useHelpCountry(countryCode);
  const [overlayName, setOverlayName] = useState(null);
  const closeOverlay = () => setOverlayName(null);

  return (
    <View className="flex-1">
      <View aria-hidden={overlayName !== null} collapsable={false} className="flex-1">
        <Screen title="Get help" headerLeft={<BackButton onPress={onBack} />}>
          <ScrollBody>
            <Section title="In danger, badly hurt or very ill?">
              <EmergencyBox countryCode={country.code} />
            </Section>
            <CountryRow country={country} onPress={() => setOverlayName('country')} />
            <HelpTopics onShowTeacherCard={() => setOverlayName('teacherCard')} />
            <HelplineList countryCode={country.code} hasLinks={hasLinks} />
            {country.services.length > 0 && (
              <SecondaryServices country={country} hasLinks={hasLinks} />
            )}
            <Footnote>{EDUCATION_NOTICE}</Footnote>
          </ScrollBody>
        </Screen>
      </View>
      {overlayName === 'country' && (
        <CountrySheet
          selectedCode={country.code}
          onSelect={onCountryChange}
          onClose={closeOverlay}
          container={InlineOverlay}
        />
      )}
      {overlayName === 'teacherCard' && <TeacherCard onClose={closeOverlay} />}
    </View>
  );
}
