import { useState } from 'react';

import { CountryRow } from '@/components/help/CountryRow';
import { CountrySheet } from '@/components/help/CountrySheet';
import { useHelpCountry } from '@/hooks/help/useHelpCountry';
import { useSetting } from '@/hooks/settings/useSetting';

export function CountrySetting() {
  const [, saveCountryCode] = useSetting('helpCountry');
  const country = useHelpCountry();
  const [isSheetOpen, setIsSheetOpen] = useState(false);

  return (
    <>
      <CountryRow country={country} onPress={() => setIsSheetOpen(true)} />
      {isSheetOpen && (
        <CountrySheet
          selectedCode={country.code}
          onSelect={saveCountryCode}
          onClose={() => setIsSheetOpen(false)}
        />
      )}
    </>
  );
}
