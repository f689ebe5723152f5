import Info from 'lucide-react-native/icons/info';
import { useState } from 'react';

import { EstimateExplanationSheet } from '@/components/tracker/EstimateExplanationSheet';
import { MissedLogButton } from '@/components/tracker/MissedLogButton';
import { IconButton } from '@/components/ui/buttons/IconButton';
import { Card } from '@/components/ui/cards/Card';
import { Heading } from '@/components/ui/text/Heading';
import { Text } from '@/components/ui/text/Text';
import { LATE_MESSAGE } from '@/constants/tracker';
import { getEstimateStatus, getEstimateWindow, WINDOW_MARGIN_DAYS } from '@/lib/cycle';
import { formatDateRange, formatLongDate } from '@/lib/format';

/** `latestCycle` is the history entry of the latest completed cycle. */
export function EstimateCard({ estimate, irregularRange, latestCycle, today }) {
  const [isExplanationOpen, setIsExplanationOpen] = useState(false);

  return (
    <Card hue="purple" className="gap-0.5">
      <Heading color="purple" className="pr-8">
        Next period · approximate
      </Heading>
      <Text variant="title">Around {formatLongDate(estimate.startDate, today)}</Text>
      <Text variant="caption" color="muted-foreground">
        {formatDateRange(getEstimateWindow(estimate), today)}, give or take {WINDOW_MARGIN_DAYS}{' '}
        days
      </Text>
      {getEstimateStatus(estimate, today) === 'late' && (
        <Text weight="medium" className="mt-2">
          {LATE_MESSAGE}
        </Text>
      )}
      {irregularRange && (
        <Text className="mt-2">
          Your cycles have been {irregularRange.minDays} to {irregularRange.maxDays} days long. This
          estimate may be further out.
        </Text>
      )}
      {latestCycle.isMissedLogLikely && <MissedLogButton entry={latestCycle} />}
      <IconButton
        label="How the estimate works"
        icon={Info}
        color="purple"
        size={18}
        onPress={() => setIsExplanationOpen(true)}
        className="absolute right-1 top-1"
      />
      {isExplanationOpen && (
        <EstimateExplanationSheet
          estimate={estimate}
          today={today}
          onClose={() => setIsExplanationOpen(false)}
        />
      )}
    </Card>
  );
}
