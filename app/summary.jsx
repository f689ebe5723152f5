import { Screen } from '@/components/navigation/Screen';
import { SummaryBody } from '@/components/summary/SummaryBody';
import { QueryBoundary } from '@/components/ui/feedback/QueryBoundary';
import { useClinicianQuestions } from '@/hooks/questions/useQuestions';
import { useDayLogs } from '@/hooks/tracker/useDayLogs';
import { usePeriods } from '@/hooks/tracker/usePeriods';
import { useCurrentDate } from '@/hooks/useCurrentDate';
import { getSummaryRange } from '@/lib/summary/buildSummary';

export default function SummaryRoute() {
  const today = useCurrentDate();
  const queries = [usePeriods(), useDayLogs(getSummaryRange(today)), useClinicianQuestions()];

  return (
    <Screen title="Summary">
      <QueryBoundary queries={queries}>
        {(periods, dayLogs, questions) => (
          <SummaryBody periods={periods} dayLogs={dayLogs} questions={questions} today={today} />
        )}
      </QueryBoundary>
    </Screen>
  );
}
