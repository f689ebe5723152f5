import Share from 'lucide-react-native/icons/share';
import { View } from 'react-native';

import { Button } from '@/components/ui/buttons/Button';
import { showErrorToast } from '@/components/ui/feedback/toast';
import { Text } from '@/components/ui/text/Text';
import { useAdapters } from '@/context/AdaptersContext';
import { useAsyncAction } from '@/hooks/useAsyncAction';
import { renderSummaryHtml } from '@/lib/summary/renderSummaryHtml';

export function ShareSummaryButton({ summary, today }) {
  const { files } = useAdapters();
  const [sharePdf, isSharing] = useAsyncAction(
    () =>
      files.sharePdfFile({
        fileName: `alcove-summary-${today}.pdf`,
        html: renderSummaryHtml(summary),
      }),
    { onError: () => showErrorToast('Couldn’t make the PDF, try again') },
  );

  return (
    <View className="flex-1 gap-2">
      <Text variant="footnote" color="muted-foreground" className="text-center">
        Anyone with the PDF can read it.
      </Text>
      <Button label="Share as a PDF" icon={Share} isBusy={isSharing} onPress={sharePdf} />
    </View>
  );
}
