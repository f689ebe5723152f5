import { useAdapters } from '@/context/AdaptersContext';
import { useSettingsStore } from '@/stores/settingsStore';

/** Returns a function that plays a haptic pulse if the haptics setting is on. */
export function useHapticPulse() {
  const { haptics } = useAdapters();
  const isEnabled = useSettingsStore((settings) => settings.haptics);

  return function playHapticPulse() {
    if (isEnabled) {
      haptics.playPulse().catch(console.error);
    }
  };
}
