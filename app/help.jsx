import { HelpView } from '@/components/help/HelpView';
import { goBack } from '@/components/navigation/routeActions';
import { useSetting } from '@/hooks/settings/useSetting';

export default function HelpRoute() {
  const [countryCode, saveCountryCode] = useSetting('helpCountry');
  return (
    <HelpView
      countryCode={countryCode}
      onCountryChange={saveCountryCode}
      hasLinks
      onBack={goBack}
    />
  );
}
