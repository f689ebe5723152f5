import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import { View } from 'react-native';
// The package root also loads moment and all of lodash, which add over 500 KB of bytecode.
import Calendar from 'react-native-calendars/src/calendar';

import { IconButton } from '@/components/ui/buttons/IconButton';
import { announceMessage } from '@/components/ui/feedback/announcements';
import { Heading } from '@/components/ui/text/Heading';
import { Text } from '@/components/ui/text/Text';
import { addMonthsToMonth } from '@/lib/dates';
import { formatIsoString } from '@/lib/format';
import { useSettingsStore } from '@/stores/settingsStore';

const WEEK_LAYOUTS = {
  monday: { firstDay: 1, initials: ['M', 'T', 'W', 'T', 'F', 'S', 'S'] },
  sunday: { firstDay: 0, initials: ['S', 'M', 'T', 'W', 'T', 'F', 'S'] },
};

// The library reads its theme only at mount, so this holds no colour and no text size.
const GRID_THEME = {
  'stylesheet.calendar.main': {
    container: {},
    monthView: {},
    week: { flexDirection: 'row' },
    dayContainer: { flex: 1 },
  },
};

function formatMonth(month) {
  return formatIsoString(month, 'MMMM yyyy');
}

// The library's header has no labels and does not scale its text, so MonthCalendar draws its own.
function EmptyHeader() {
  return null;
}

function MonthHeader({ month, accessory, onMonthChange }) {
  function changeMonth(monthOffset) {
    const nextMonth = addMonthsToMonth(month, monthOffset);
    announceMessage(formatMonth(nextMonth));
    onMonthChange(nextMonth);
  }

  return (
    <View className="flex-row items-center pl-3">
      <Heading variant="heading" className="flex-1">
        {formatMonth(month)}
      </Heading>
      {accessory}
      <IconButton label="Previous month" icon={ChevronLeft} onPress={() => changeMonth(-1)} />
      <IconButton label="Next month" icon={ChevronRight} onPress={() => changeMonth(1)} />
    </View>
  );
}

function WeekdayRow({ initials }) {
  return (
    <View aria-hidden className="flex-row pb-1">
      {initials.map((initial, index) => (
        <Text
          key={index}
          variant="footnote"
          weight="semibold"
          color="muted-foreground"
          className="flex-1 text-center"
        >
          {initial}
        </Text>
      ))}
    </View>
  );
}

/**
 * A controlled grid for `month`. `dayComponent` must be defined at module scope. It receives `date`,
 * `onPress` and, as `marking`, the entry of `markings` for its date.
 */
export function MonthCalendar({
  month,
  onMonthChange,
  markings,
  dayComponent,
  onDatePress,
  headerAccessory,
  minGridHeight,
}) {
  const { firstDay, initials } = WEEK_LAYOUTS[useSettingsStore((settings) => settings.weekStart)];

  return (
    <View>
      <MonthHeader month={month} accessory={headerAccessory} onMonthChange={onMonthChange} />
      <WeekdayRow initials={initials} />
      <Calendar
        key={month}
        current={`${month}-01`}
        firstDay={firstDay}
        hideExtraDays
        theme={GRID_THEME}
        style={{ minHeight: minGridHeight }}
        customHeader={EmptyHeader}
        markedDates={markings}
        dayComponent={dayComponent}
        onDayPress={({ dateString }) => onDatePress(dateString)}
      />
    </View>
  );
}
