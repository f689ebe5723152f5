import { openPeriodForm } from '@/components/navigation/routeActions';
import { showToast } from '@/components/ui/feedback/toast';
import { useConfirmation } from '@/context/ConfirmationContext';
import { useSubmitPeriod } from '@/hooks/tracker/useSubmitPeriod';
import { useAsyncAction } from '@/hooks/useAsyncAction';
import { useCurrentDate } from '@/hooks/useCurrentDate';
import { formatLongDate } from '@/lib/format';
import { findConflictingPeriod } from '@/lib/tracker/periods';
import { suggestPeriodForDayLog } from '@/lib/tracker/suggestions';

function buildPrompt(suggestedPeriod, dateText) {
  return suggestedPeriod.id
    ? {
        title: 'Part of the same period?',
        description: `${dateText} is close to a period you’ve already logged.`,
        confirmLabel: 'Add this day to it',
      }
    : {
        title: 'Did a period start?',
        description: `You logged some flow on ${dateText}, but no period.`,
        confirmLabel: 'Start a period that day',
      };
}

/** Returns a handler that offers to start or extend a period for a day log outside `periods`. */
export function usePeriodSuggestion(periods) {
  const today = useCurrentDate();
  const requestConfirmation = useConfirmation();
  const submitPeriod = useSubmitPeriod(periods);

  async function applySuggestion(suggestedPeriod) {
    if (findConflictingPeriod(suggestedPeriod, periods)) {
      // A start shortly before another period needs an end date, which only the user can supply.
      openPeriodForm({ startDate: suggestedPeriod.startDate });
    } else if (await submitPeriod(suggestedPeriod)) {
      showToast('Period saved');
    }
  }

  const [offerSuggestion] = useAsyncAction(async (dayLog) => {
    const suggestedPeriod = suggestPeriodForDayLog(dayLog, periods, today);
    if (suggestedPeriod === null) {
      return;
    }
    const prompt = buildPrompt(suggestedPeriod, formatLongDate(dayLog.date, today));
    if (await requestConfirmation({ ...prompt, cancelLabel: 'No, just keep the log' })) {
      await applySuggestion(suggestedPeriod);
    }
  });
  return offerSuggestion;
}
