import { useState } from 'react';

import { HelpScreen } from '@/components/help/HelpScreen';
import { useHardwareBack } from '@/hooks/useHardwareBack';

/** Get help for the lock and fatal error screens. It uses no router, database or browser. */
export function StandaloneHelpScreen({ onBack }) {
  const [countryCode, setCountryCode] = useState(null);
  useHardwareBack(onBack);
  return (
    <HelpScreen
      countryCode={countryCode}
      onCountryChange={setCountryCode}
      hasLinks={false}
      onBack={onBack}
    />
  );
}
