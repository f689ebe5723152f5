import { HelpScreen } from '@/components/help/HelpScreen';
import { goBack } from '@/components/navigation/routeActions';
import { useSetting } from '@/hooks/settings/useSetting';

export default function HelpRoute() {
  const [countryCode, saveCountryCode] = useSetting('helpCountry');
  return (
    <HelpScreen
      countryCode={countryCode}
      onCountryChange={saveCountryCode}
      hasLinks
      onBack={goBack}
    />
  );
}
