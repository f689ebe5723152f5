import { View } from 'react-native';

import { Hatching } from '@/components/tracker/Hatching';
import { Touchable } from '@/components/ui/buttons/Touchable';
import { Text } from '@/components/ui/text/Text';
import { MAX_CONSTRAINED_FONT_SCALE } from '@/constants/theme';
import { mergeClassNames } from '@/lib/classNames';

function RangeBackground({ rangeKind, isRangeStart, isRangeEnd }) {
  return (
    <View
      className={mergeClassNames(
        'absolute left-0 right-0 top-0.5 h-10 overflow-hidden',
        rangeKind === 'logged' ? 'bg-purple' : 'bg-card',
        isRangeStart && 'left-1/2 -ml-5 rounded-l-[20px]',
        isRangeEnd && 'right-1/2 -mr-5 rounded-r-[20px]',
      )}
    >
      {rangeKind === 'predicted' && <Hatching stripeCount={6} height={40} opacity={0.35} />}
    </View>
  );
}

function getNumberColor({ rangeKind, isToday }) {
  if (rangeKind === 'logged') {
    return 'background';
  }
  return isToday ? 'primary' : 'foreground';
}

/** The `dayComponent` of MonthCalendar for a marking from `buildMonthMarkings`. */
export function TrackerDay({ date, marking, onPress }) {
  const { label, rangeKind, isToday, hasDayLog } = marking;
  const isLogged = rangeKind === 'logged';

  return (
    <Touchable
      aria-label={label}
      onPress={() => onPress(date)}
      className="h-11 min-w-0 items-center justify-center"
    >
      {rangeKind && <RangeBackground {...marking} />}
      {isToday && (
        <View
          className={mergeClassNames(
            'absolute rounded-full border-2',
            isLogged ? 'h-9 w-9 border-background' : 'h-10 w-10 border-primary',
          )}
        />
      )}
      <Text
        weight={isLogged || isToday ? 'bold' : 'medium'}
        color={getNumberColor(marking)}
        maxFontSizeMultiplier={MAX_CONSTRAINED_FONT_SCALE}
      >
        {date.day}
      </Text>
      {hasDayLog && (
        <View
          className={mergeClassNames(
            'absolute bottom-[7px] h-1 w-1 rounded-full',
            isLogged ? 'bg-background' : 'bg-foreground',
          )}
        />
      )}
    </Touchable>
  );
}
