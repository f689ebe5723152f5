import { useFormContext, useWatch } from 'react-hook-form';

import { APPEARANCE_ATTRIBUTES } from '@/constants/character';

/**
 * Returns `[appearance, updateAppearance]` for the enclosing character form. It does not watch
 * `nickname`, so that a keystroke does not render every portrait again.
 */
export function useAppearanceDraft() {
  const { setValue } = useFormContext();
  const optionIds = useWatch({ name: APPEARANCE_ATTRIBUTES });
  const appearance = Object.fromEntries(
    APPEARANCE_ATTRIBUTES.map((attribute, index) => [attribute, optionIds[index]]),
  );

  function updateAppearance(changes) {
    for (const [attribute, optionId] of Object.entries(changes)) {
      setValue(attribute, optionId, { shouldDirty: true });
    }
  }

  return [appearance, updateAppearance];
}
