import { useUpdateSettings } from '@/hooks/settings/useUpdateSettings';
import { useAsyncAction } from '@/hooks/useAsyncAction';
import { useSettingsStore } from '@/stores/settingsStore';

/** Returns `[value, saveValue]` for the setting `name`. A failed save shows a toast. */
export function useSetting(name) {
  const value = useSettingsStore((settings) => settings[name]);
  const updateSettings = useUpdateSettings();
  const [saveValue] = useAsyncAction((newValue) => updateSettings({ [name]: newValue }));
  return [value, saveValue];
}
