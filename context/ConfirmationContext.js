import { createContext, use } from 'react';

export const ConfirmationContext = createContext(null);

/**
 * Returns `requestConfirmation({ title, description, confirmLabel, cancelLabel, isDestructive })`,
 * which shows a dialog and resolves to whether the user confirmed, or to `null` if it was dismissed.
 */
export function useConfirmation() {
  return use(ConfirmationContext);
}
