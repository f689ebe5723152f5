import ArchiveRestore from 'lucide-react-native/icons/archive-restore';

import { Button } from '@/components/ui/buttons/Button';
import { showErrorToast, showToast } from '@/components/ui/feedback/toast';
import { useConfirmation } from '@/context/ConfirmationContext';
import { useRestoreRecords } from '@/hooks/data/useRestore';
import { useAsyncAction } from '@/hooks/useAsyncAction';
import { useSettingsStore } from '@/stores/settingsStore';

const REPLACEMENT_CONFIRMATION = {
  title: 'Replace what’s in Alcove?',
  description: 'Anything you saved that isn’t in this file will be gone. You can’t undo this.',
  confirmLabel: 'Replace everything',
  isDestructive: true,
};

const ONBOARDING_CONFIRMATION = {
  title: 'Start with this file?',
  description:
    'Alcove will open with everything in it. If you had a PIN, set it again in Settings.',
  confirmLabel: 'Restore',
};

export function RestoreButton({ recordsByTable }) {
  const isOnboarded = useSettingsStore((settings) => settings.onboarded);
  const requestConfirmation = useConfirmation();
  const restoreRecords = useRestoreRecords();

  const [startRestore, isRestoring] = useAsyncAction(
    async () => {
      await restoreRecords(recordsByTable);
      showToast('Your things are back');
    },
    { onError: () => showErrorToast('Couldn’t restore, try again. Nothing has changed.') },
  );

  async function confirmAndRestore() {
    if (
      await requestConfirmation(isOnboarded ? REPLACEMENT_CONFIRMATION : ONBOARDING_CONFIRMATION)
    ) {
      await startRestore();
    }
  }

  return (
    <Button
      icon={ArchiveRestore}
      label={isRestoring ? 'Restoring…' : 'Restore this file'}
      isBusy={isRestoring}
      disabled={isRestoring}
      onPress={confirmAndRestore}
      className="flex-1"
    />
  );
}
