import { useState } from 'react';

import { HelpView } from '@/components/help/HelpView';
import { useHardwareBack } from '@/hooks/useHardwareBack';

/** Get help for the lock and fatal error screens. It uses no router, database or browser. */
export function HelpScreen({ onBack }) {
  const [countryCode, setCountryCode] = useState(null);
  useHardwareBack(onBack);
  return (
    <HelpView
      countryCode={countryCode}
      onCountryChange={setCountryCode}
      hasLinks={false}
      onBack={onBack}
    />
  );
}
