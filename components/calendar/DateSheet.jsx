import { useState } from 'react';
import { View } from 'react-native';

import { MonthCalendar } from '@/components/calendar/MonthCalendar';
import { Touchable } from '@/components/ui/buttons/Touchable';
import { Card } from '@/components/ui/cards/Card';
import { BottomSheet } from '@/components/ui/overlays/BottomSheet';
import { Text } from '@/components/ui/text/Text';
import { MAX_CONSTRAINED_FONT_SCALE } from '@/constants/theme';
import { useCurrentDate } from '@/hooks/useCurrentDate';
import { mergeClassNames } from '@/lib/classNames';
import { getMonth, getMonthRange, listDatesInRange } from '@/lib/dates';
import { formatFullDate } from '@/lib/format';

// The sheet grows upwards, so a height that followed the month would move the month buttons.
const SIX_WEEK_GRID_HEIGHT = 6 * 44;

function SelectableDay({ date, marking: { label, isSelected, isToday }, onPress }) {
  return (
    <Touchable
      role="radio"
      aria-label={label}
      aria-checked={isSelected}
      onPress={() => onPress(date)}
      className="min-w-0 items-center justify-center"
    >
      <View
        className={mergeClassNames(
          'h-10 w-10 items-center justify-center rounded-full border-2 border-card bg-card',
          isToday && 'border-primary',
          isSelected && 'border-primary bg-primary',
        )}
      >
        <Text
          weight="medium"
          color={isSelected ? 'primary-foreground' : 'foreground'}
          maxFontSizeMultiplier={MAX_CONSTRAINED_FONT_SCALE}
        >
          {date.day}
        </Text>
      </View>
    </Touchable>
  );
}

function buildMarkings(month, selectedDate, today) {
  const entries = listDatesInRange(getMonthRange(month)).map((date) => {
    const isToday = date === today;
    const label = formatFullDate(date, today) + (isToday ? ', today' : '');
    return [date, { label, isToday, isSelected: date === selectedDate }];
  });
  return Object.fromEntries(entries);
}

/**
 * Every date is selectable, so that the caller can explain why it rejects one.
 * `children` are drawn above the calendar.
 */
export function DateSheet({ title, initialDate, selectedDate, onSelect, onClose, children }) {
  const today = useCurrentDate();
  const [month, setMonth] = useState(getMonth(initialDate));

  return (
    <BottomSheet title={title} onClose={onClose}>
      {children}
      <Card className="-mx-1 p-1">
        <MonthCalendar
          month={month}
          onMonthChange={setMonth}
          markings={buildMarkings(month, selectedDate, today)}
          dayComponent={SelectableDay}
          onDatePress={onSelect}
          minGridHeight={SIX_WEEK_GRID_HEIGHT}
        />
      </Card>
    </BottomSheet>
  );
}
