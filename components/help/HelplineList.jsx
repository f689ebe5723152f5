import { ServiceList } from '@/components/help/ServiceList';
import { Section } from '@/components/ui/layout/Section';
import { useHelpCountry } from '@/hooks/help/useHelpCountry';
import { listPrimaryServices } from '@/lib/support';

/** A titled list of a child's main helplines. `countryCode` overrides the help country. */
export function HelplineList({ countryCode, hasLinks }) {
  const country = useHelpCountry(countryCode);
  return (
    <Section
      title="Talk to someone now"
      caption={country.services.length > 0 ? country.name : 'Worldwide'}
    >
      <ServiceList services={listPrimaryServices(country)} hasLinks={hasLinks} />
    </Section>
  );
}
