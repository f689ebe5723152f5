import Share from 'lucide-react-native/icons/share';

import { Button } from '@/components/ui/buttons/Button';
import { showErrorToast } from '@/components/ui/feedback/toast';
import { useShareExport } from '@/hooks/data/useExport';
import { useAsyncAction } from '@/hooks/useAsyncAction';

/** Shows no success message, because the share sheet does not report whether the file was saved. */
export function ExportButton() {
  const shareExport = useShareExport();
  const [startExport, isExporting] = useAsyncAction(shareExport, {
    onError: () =>
      showErrorToast('Couldn’t export. Check the phone has free space, then try again.'),
  });

  return (
    <Button
      icon={Share}
      label={isExporting ? 'Making your file…' : 'Export my data'}
      isBusy={isExporting}
      onPress={startExport}
    />
  );
}
