import { View } from 'react-native';

import { CheckInCard } from '@/components/feelings/CheckInCard';
import { ListBody } from '@/components/ui/layout/ListBody';
import { Heading } from '@/components/ui/text/Heading';
import { useCurrentDate } from '@/hooks/useCurrentDate';
import { formatFullDate } from '@/lib/format';

/** `checkIns` must be sorted by date. A heading precedes the first check-in of each date. */
export function CheckInList({ checkIns, onEndReached }) {
  const today = useCurrentDate();

  function renderCheckIn({ item: checkIn, index }) {
    const dateLabel = checkIn.date === today ? 'Today' : formatFullDate(checkIn.date, today);
    const isFirstOfDate = checkIn.date !== checkIns[index - 1]?.date;
    return (
      <View>
        {isFirstOfDate && <Heading className="py-2">{dateLabel}</Heading>}
        <CheckInCard checkIn={checkIn} dateLabel={dateLabel} />
      </View>
    );
  }

  return (
    <ListBody
      testID="check-in-list"
      data={checkIns}
      renderItem={renderCheckIn}
      onEndReached={onEndReached}
    />
  );
}
