import { useAdapters } from '@/context/AdaptersContext';
import { getSupportCountry } from '@/lib/support';
import { useSettingsStore } from '@/stores/settingsStore';

/** Returns the support country of `overrideCode`, else of the setting, else of the device's region. */
export function useHelpCountry(overrideCode) {
  const { locale } = useAdapters();
  const savedCode = useSettingsStore((settings) => settings.helpCountry);
  return getSupportCountry(overrideCode ?? savedCode ?? locale.getRegionCode());
}
