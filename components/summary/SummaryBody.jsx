import Share from 'lucide-react-native/icons/share';
import { useState } from 'react';

import { SummaryDocument } from '@/components/summary/SummaryDocument';
import { Button } from '@/components/ui/Button';
import { Footnote } from '@/components/ui/Footnote';
import { RowGroup } from '@/components/ui/RowGroup';
import { ScrollBody } from '@/components/ui/ScrollBody';
import { SwitchRow } from '@/components/ui/SwitchRow';
import { showErrorToast } from '@/components/ui/toast';
import { useAdapters } from '@/context/AdaptersContext';
import { useAsyncAction } from '@/hooks/useAsyncAction';
import { buildSummary } from '@/lib/summary/buildSummary';
import { renderSummaryHtml } from '@/lib/summary/renderSummaryHtml';

export function SummaryBody({ periods, dayLogs, questions, today }) {
  const { files } = useAdapters();
  const [includesQuestions, setIncludesQuestions] = useState(true);
  const [includesNotes, setIncludesNotes] = useState(false);
  const summary = buildSummary({
    periods,
    dayLogs,
    questions: includesQuestions ? questions : [],
    includesNotes,
    today,
  });

  const [sharePdf, isSharing] = useAsyncAction(
    () =>
      files.sharePdfFile({
        fileName: `alcove-summary-${today}.pdf`,
        html: renderSummaryHtml(summary),
      }),
    { onError: () => showErrorToast('Couldn’t make the PDF, try again') },
  );

  return (
    <ScrollBody>
      <RowGroup>
        {questions.length > 0 && (
          <SwitchRow
            title="Include my questions"
            subtitle="The ones for a nurse or doctor"
            value={includesQuestions}
            onValueChange={setIncludesQuestions}
          />
        )}
        <SwitchRow
          title="Include my notes"
          subtitle="What you wrote in the Tracker"
          value={includesNotes}
          onValueChange={setIncludesNotes}
        />
      </RowGroup>
      <Button label="Share as a PDF" icon={Share} isBusy={isSharing} onPress={sharePdf} />
      <Footnote>Anyone with the PDF can read it. You can just show this screen instead.</Footnote>
      <SummaryDocument summary={summary} />
    </ScrollBody>
  );
}
