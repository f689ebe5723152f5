import { create } from 'zustand';

import { DEFAULT_SETTINGS } from '@/constants/settings';

/** A synchronous copy of the committed `settings` row. Change it with `useUpdateSettings`. */
export const useSettingsStore = create(() => DEFAULT_SETTINGS);
