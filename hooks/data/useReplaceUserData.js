import { useQueryClient } from '@tanstack/react-query';
import { useNavigationContainerRef } from 'expo-router';
import { StackActions } from 'expo-router/react-navigation';

import { hideToast } from '@/components/ui/feedback/toast';
import { useDatabase, useSetDatabase } from '@/context/DatabaseContext';
import { getSettings } from '@/db/repositories/settings';
import { useSettingsStore } from '@/stores/settingsStore';

/**
 * Returns an async function that commits `write(sql)`, which replaces every row, and then discards
 * the screens, toast, queries and settings of the old rows. It rejects only if nothing was committed.
 */
export function useReplaceUserData() {
  const database = useDatabase();
  const setDatabase = useSetDatabase();
  const queryClient = useQueryClient();
  const navigationRef = useNavigationContainerRef();

  // Only the current root route can be a target. If `onboarded` changes, RootStack's guards swap it.
  // `router.dismissTo` is queued, so it would run after that swap.
  function popToRootRoute() {
    navigationRef.dispatch(
      useSettingsStore.getState().onboarded
        ? StackActions.popTo('(tabs)', { screen: 'index' })
        : StackActions.popTo('onboarding'),
    );
  }

  return async function replaceUserData(write) {
    const { result: settings, nextDatabase } = await database.runFinalTransaction(async (sql) => {
      await write(sql);
      return getSettings(sql);
    });

    // React batches these updates, so the popped screens unmount without receiving `nextDatabase`.
    popToRootRoute();
    hideToast();
    queryClient.resetQueries();
    useSettingsStore.setState(settings);
    setDatabase(nextDatabase);
  };
}
