import { updateCharacter } from '@/db/repositories/character';
import { updateSettings } from '@/db/repositories/settings';
import { CHARACTER_KEY } from '@/hooks/character/useCharacter';
import { useDatabaseMutation } from '@/hooks/useDatabaseMutation';
import { useSettingsStore } from '@/stores/settingsStore';

const SETTINGS_CHANGES = { onboarded: true };

async function writeOnboarding(sql, character) {
  await updateCharacter(sql, character);
  await updateSettings(sql, SETTINGS_CHANGES);
}

/**
 * Returns an async function that commits `character` and `settings.onboarded` in one transaction.
 * The guard in RootStack then replaces the onboarding route with the tabs.
 */
export function useCompleteOnboarding() {
  const commitOnboarding = useDatabaseMutation(CHARACTER_KEY, writeOnboarding);

  return async function completeOnboarding(character) {
    await commitOnboarding(character);
    useSettingsStore.setState(SETTINGS_CHANGES);
  };
}
