import { EmergencyBox } from '@/components/help/EmergencyBox';
import { ServiceList } from '@/components/help/ServiceList';
import { Screen } from '@/components/navigation/Screen';
import { CountrySetting } from '@/components/settings/CountrySetting';
import { ScrollBody } from '@/components/ui/layout/ScrollBody';
import { Section } from '@/components/ui/layout/Section';
import { Footnote } from '@/components/ui/text/Footnote';
import { useHelpCountry } from '@/hooks/help/useHelpCountry';
import { INTERNATIONAL_SERVICES, listCarerServices, listChildServices } from '@/lib/support';

function ServiceSection({ title, services }) {
  if (services.length === 0) {
    return null;
  }
  return (
    <Section title={title}>
      <ServiceList services={services} />
    </Section>
  );
}

export default function SupportLinksRoute() {
  const country = useHelpCountry();
  return (
    <Screen title="Support links">
      <ScrollBody>
        <Section title="If a child is in danger or very ill">
          <EmergencyBox advice="Call now. Don’t wait for a helpline." />
        </Section>
        <CountrySetting />
        <ServiceSection title="For parents and carers" services={listCarerServices(country)} />
        <ServiceSection title="For children and families" services={listChildServices(country)} />
        <ServiceSection title="Anywhere in the world" services={INTERNATIONAL_SERVICES} />
        <Footnote>
          These services are not part of Alcove. Their websites need the internet and have their own
          privacy rules.
        </Footnote>
      </ScrollBody>
    </Screen>
  );
}
