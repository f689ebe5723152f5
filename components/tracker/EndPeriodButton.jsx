import { useState } from 'react';

import { DateSheet } from '@/components/calendar/DateSheet';
import { Button } from '@/components/ui/buttons/Button';
import { ErrorMessage } from '@/components/ui/feedback/ErrorMessage';
import { showToast } from '@/components/ui/feedback/toast';
import { Text } from '@/components/ui/text/Text';
import { usePeriodUndo } from '@/hooks/tracker/usePeriodUndo';
import { useSubmitPeriod } from '@/hooks/tracker/useSubmitPeriod';
import { useAsyncAction } from '@/hooks/useAsyncAction';
import { getOpenPeriod, getPeriodDateRange } from '@/lib/tracker/periods';
import { createPeriodFormSchema } from '@/schemas/period';

/** A Button that asks for the end date of the open period. */
export function EndPeriodButton({ periods, today, ...buttonProps }) {
  const openPeriod = getOpenPeriod(periods);
  const submitPeriod = useSubmitPeriod(periods);
  const createUndoAction = usePeriodUndo(periods);
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const [errorMessage, setErrorMessage] = useState(null);

  function openSheet() {
    setErrorMessage(null);
    setIsSheetOpen(true);
  }

  const [endPeriod] = useAsyncAction(async (endDate) => {
    const { data, error } = createPeriodFormSchema(today).safeParse({
      startDate: openPeriod.startDate,
      endDate,
    });
    if (error) {
      setErrorMessage(error.issues[0].message);
      return;
    }
    setIsSheetOpen(false);
    if (await submitPeriod({ id: openPeriod.id, ...data })) {
      showToast('Period saved', createUndoAction(openPeriod.id));
    }
  });

  return (
    <>
      <Button onPress={openSheet} {...buttonProps} />
      {isSheetOpen && (
        <DateSheet
          title="When did it end?"
          initialDate={getPeriodDateRange(openPeriod, periods, today).endDate}
          onSelect={endPeriod}
          onClose={() => setIsSheetOpen(false)}
        >
          <Button label="It ended today" onPress={() => endPeriod(today)} />
          <Text color="muted-foreground">Or pick its last day. A best guess is fine.</Text>
          <ErrorMessage message={errorMessage} />
        </DateSheet>
      )}
    </>
  );
}
